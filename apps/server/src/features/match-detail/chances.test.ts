import { countBySide, isGoal } from '@fmp/contract/match-detail';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chancesOf } from './chances.ts';

const goal = (minute, side) => ({ type: 'goal', detail: 'open', minute, side });
const card = (minute, side, detail = 'red') => ({ type: 'card', detail, minute, side });
const at = (minute, now) => ({ status: 'live', minute, score: { now } });
const chances = (match, events = [], statistics = {}) =>
  chancesOf({ match, events, statistics }, [1.5, 1.1]);

test.each([
  { status: 'scheduled', score: {} },
  { status: 'cancelled', score: { now: [1, 0] } },
  at(undefined, [1, 0]),
])('there are none for %j', (match) => {
  expect(chances(match)).toBeNull();
});

test('each goal and sending-off is a step in the right direction', () => {
  const events = [goal(20, 'home'), card(30, 'home', 'yellow'), card(50, 'home', 'secondYellow')];
  const { path } = chances(at(60, [1, 0]), events);

  const steps = path.flatMap(({ minute, cause, chances: [home] }, index) =>
    cause ? [[minute, cause.type, Math.sign(home - path[index - 1].chances[0])]] : [],
  );
  expect(steps).toEqual([
    [20, 'goal', 1],
    [50, 'redCard', -1],
  ]);
});

test('a goal of unknown minute moves the chances and draws no path', () => {
  const { now, path } = chances(at(60, [0, 1]));

  expect(now).toEqual(chances(at(60, [0, 1]), [goal(5, 'away')]).now);
  expect(path).toEqual([]);
});

test('without events, red cards come from the statistics', () => {
  expect(chances(at(60, [0, 0]), [], { redCards: [0, 1] }).now).toEqual(
    chances(at(60, [0, 0]), [card(5, 'away')]).now,
  );
});

test.each(['live', 'ft'])('a tie that is %s after extra time began ends as a draw', (status) => {
  const match = { status, minute: 110, score: { now: [2, 1], ft: [1, 1] } };
  const { now, path } = chances(match, [goal(10, 'home'), goal(90, 'away'), goal(100, 'home')]);

  expect(now).toBeNull();
  expect(path.at(-1)).toEqual({ minute: 90, chances: [0, 1, 0] });
});

test('any path runs forwards from the kick-off figures to the present ones, always summing to 1', () => {
  const event = fc
    .tuple(
      fc.constantFrom(goal, card),
      fc.integer({ min: 1, max: 90 }),
      fc.constantFrom('home', 'away'),
    )
    .map(([make, minute, side]) => make(minute, side));
  const near = (all) => all.map((chance) => expect.closeTo(chance, 3));

  fc.assert(
    fc.property(fc.array(event), fc.integer({ min: 1, max: 90 }), (events, minute) => {
      const { kickOff, now, path } = chances(
        at(minute, countBySide(events.filter(isGoal))),
        events,
      );
      const minutes = path.map((point) => point.minute);

      expect([path[0].chances, path.at(-1).chances]).toEqual([near(kickOff), near(now)]);
      expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
      for (const {
        chances: [home, draw, away],
      } of path)
        expect(home + draw + away).toBeCloseTo(1, 3);
    }),
    { seed: 5, numRuns: 50 },
  );
});
