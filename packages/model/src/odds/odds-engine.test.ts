import { completeOdds, type Odds } from '@fmp/contract/odds';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceMarket, priceMarkets } from '../markets/price.ts';
import { scoreDistribution } from '../scores/distribution.ts';
import { resultChances } from '../scores/grid.ts';
import { impliedRates } from './implied-rates.ts';
import { believable, powerChances, proportionalChances } from './margin.ts';
import { forecastFromOdds } from './odds-engine.ts';

const near = (numbers, digits) => numbers.map((number) => expect.closeTo(number, digits));

const prices = (count) =>
  fc
    .tuple(
      fc.array(fc.integer({ min: 1, max: 30 }), { minLength: count, maxLength: count }),
      fc.integer({ min: 95, max: 130 }),
    )
    .map(([roots, percent]) => {
      const total = roots.reduce((sum, root) => sum + root ** 3, 0);
      return roots.map((root) =>
        Math.min(100, Math.max(1.01, (100 * total) / root ** 3 / percent)),
      );
    });

const legalOdds = fc
  .tuple(prices(3), fc.oneof(prices(2), fc.constant([])))
  .map(([[home, draw, away], [over, under]]) => completeOdds({ home, draw, away, over, under }))
  .filter((odds) => 'result' in odds);

test('any legal odds are matched exactly, and price every other market', () => {
  const extremes: Odds[] = [
    { result: [1.01, 100, 100], total: [100, 1.01] },
    { result: [100, 100, 1.01], total: [1.01, 100] },
    { result: [100, 1.01, 100], total: [1.01, 100] },
    { result: [100, 1.01, 100] },
    { result: [2, 100, 2] },
  ];
  fc.assert(
    fc.property(legalOdds, (odds: Odds) => {
      const { distribution, expectedGoals } = forecastFromOdds(odds);
      expect(resultChances(distribution)).toEqual(near(proportionalChances(odds.result), 9));
      if (odds.total) {
        const { chances } = priceMarket(distribution, 'totalGoals', 2.5);
        expect(chances).toEqual(near(proportionalChances(odds.total), 9));
      }
      const all = priceMarkets(distribution).flatMap(({ chances }) => chances);
      expect(all.every((chance) => chance >= 0 && chance <= 1)).toBe(true);
      expect(expectedGoals.every((goals) => goals > 0 && goals < 12)).toBe(true);
    }),
    { seed: 3, numRuns: 400, examples: extremes.map((odds) => [odds]) },
  );
});

test('the margin is removed in proportion', () => {
  expect(proportionalChances([1.8, 3, 4.5])).toEqual(near([0.5, 0.3, 0.2], 12));
});

test('the ratings take more of the margin from a long shot', () => {
  const chances = powerChances([1.25, 6, 11]);
  expect(chances.reduce((a, b) => a + b)).toBeCloseTo(1, 12);
  expect(chances[2]).toBeLessThan(proportionalChances([1.25, 6, 11])[2] - 0.005);
  expect(Math.log(chances[0]) / Math.log(1.25)).toBeCloseTo(Math.log(chances[2]) / Math.log(11), 2);
});

test('goal rates are recovered from their own chances, with or without a total', () => {
  const rate = fc.integer({ min: 30, max: 400 }).map((n) => n / 100);
  fc.assert(
    fc.property(fc.tuple(rate, rate), (rates) => {
      const distribution = scoreDistribution(rates);
      const [over] = priceMarket(distribution, 'totalGoals', 2.5).chances;
      expect(impliedRates(resultChances(distribution), over)).toEqual(near(rates, 2));
      expect(impliedRates(resultChances(distribution))).toEqual(near(rates, 2));
    }),
    { seed: 4 },
  );
});

test('the ratings ignore a set of prices that cannot be real', () => {
  expect(believable({ result: [21, 3.4, 3.6], total: [1.9, 1.9] })).toBeUndefined();
  expect(believable({ result: [2.1, 3.4, 3.6], total: [19, 1.9] })).toEqual({
    result: [2.1, 3.4, 3.6],
  });
});
