import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scoreDistribution } from '../scores/distribution.ts';
import { resultChances } from '../scores/grid.ts';
import { liveChances } from './live-chances.ts';

const rate = fc.integer({ min: 5, max: 800 }).map((n) => n / 100);
const rates = fc.tuple(rate, rate);
const state = fc.record({
  minute: fc.nat(90),
  added: fc.nat(15),
  score: fc.tuple(fc.nat(20), fc.nat(20)),
  redCards: fc.tuple(fc.nat(5), fc.nat(5)),
});
const at = (minute, rest) =>
  liveChances([1.5, 1.1], { minute, score: [0, 0], redCards: [0, 0], ...rest });

test('at kick-off it is the pre-match forecast, and a minute later it has hardly moved', () => {
  fc.assert(
    fc.property(rates, (goals) => {
      const before = resultChances(scoreDistribution(goals));
      const level = { score: [0, 0], redCards: [0, 0] };
      expect(liveChances(goals, { minute: 0, ...level })).toEqual(before);
      expect(liveChances(goals, { minute: 1, ...level })[1]).toBeCloseTo(before[1], 2);
    }),
    { seed: 5 },
  );
});

test('at the final whistle, and in extra time, it is the result', () => {
  expect(at(90, { finished: true, score: [2, 1] })).toEqual([1, 0, 0]);
  expect(at(90, { finished: true, score: [0, 3] })).toEqual([0, 0, 1]);
  expect(at(105, { score: [2, 2] })).toEqual([0, 1, 0]);
});

test('any state gives chances that add up, and neither a goal nor a rival red card hurts', () => {
  fc.assert(
    fc.property(rates, state, (goals, now) => {
      const chances = liveChances(goals, now);
      expect(chances.every((chance) => chance >= 0 && chance <= 1)).toBe(true);
      expect(chances[0] + chances[1] + chances[2]).toBeCloseTo(1, 12);
      const scored = { ...now, score: [now.score[0] + 1, now.score[1]] };
      const manUp = { ...now, redCards: [now.redCards[0], now.redCards[1] + 1] };
      expect(liveChances(goals, scored)[0]).toBeGreaterThan(chances[0] - 1e-6);
      expect(liveChances(goals, manUp)[0]).toBeGreaterThan(chances[0] - 1e-6);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('a lead grows safer with every minute, through added time and the break, but is never sure', () => {
  const clock = [[20], [44], [45], [45, 3], [45, 0, true], [46], [89], [90], [90, 2], [90, 9]];
  const wins = clock.map(
    ([minute, added, halfTime]) => at(minute, { added, halfTime, score: [1, 0] })[0],
  );
  expect(wins.every((win, index) => win < (wins[index + 1] ?? 1))).toBe(true);
});

test('an early red card costs more than a late one', () => {
  const cost = (minute) => at(minute)[0] - at(minute, { redCards: [1, 0] })[0];
  expect(cost(10)).toBeGreaterThan(0.2);
  expect(cost(85)).toBeGreaterThan(0);
  expect(cost(85)).toBeLessThan(cost(10) / 2);
});
