import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RATE_RANGE, scoreDistribution } from './distribution.ts';
import { resultChances } from './grid.ts';
import { FIRST_HALF_SHARE, firstHalfScores } from './halves.ts';
import { topScorelines } from './scorelines.ts';

const rate = fc
  .integer({ min: 100 * RATE_RANGE.min, max: 100 * RATE_RANGE.max })
  .map((n) => n / 100);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test('any rates give chances that add up to 1 and average those rates', () => {
  fc.assert(
    fc.property(rate, rate, (home, away) => {
      const { cells, columns } = scoreDistribution([home, away]);
      expect(Math.min(...cells)).toBeGreaterThan(0);
      expect(sum(cells)).toBeCloseTo(1, 12);
      expect(sum(cells.map((p, cell) => p * Math.floor(cell / columns)))).toBeCloseTo(home, 4);
      expect(sum(cells.map((p, cell) => p * (cell % columns)))).toBeCloseTo(away, 4);
    }),
    { seed: 1, examples: [[RATE_RANGE.max, RATE_RANGE.max]] },
  );
});

test('draws are a little likelier than with independent sides', () => {
  const extra =
    resultChances(scoreDistribution([1.5, 1.1]))[1] -
    resultChances(scoreDistribution([1.5, 1.1], 0))[1];
  expect(extra).toBeGreaterThan(0.005);
  expect(extra).toBeLessThan(0.03);
});

test('independent sides are goalless at half-time as often as Poisson says', () => {
  const [goalless] = firstHalfScores(scoreDistribution([1.5, 1.1], 0)).cells;
  expect(goalless).toBeCloseTo(Math.exp(-2.6 * FIRST_HALF_SHARE), 7);
});

test('five scorelines are listed for each whistle, the likeliest first', () => {
  const listed = topScorelines(scoreDistribution([1.5, 1.1], 0));
  expect(listed.map(({ half, home, away }) => `${half} ${home}-${away}`).join()).toBe(
    'ht 0-0,ht 1-0,ht 0-1,ht 1-1,ht 2-0,ft 1-1,ft 1-0,ft 2-1,ft 2-0,ft 0-1',
  );
  expect(listed[5].probability).toBeCloseTo(1.5 * 1.1 * Math.exp(-2.6), 9);
});

test('a 6 in a scoreline holds every higher score too', () => {
  const top = topScorelines(scoreDistribution([8, 0.05], 0)).find(({ half }) => half === 'ft');
  expect(top).toMatchObject({ home: 6, away: 0 });
  expect(top.probability).toBeCloseTo(0.8088 * Math.exp(-0.05), 4);
});
