import { MARKET_IDS, MARKETS } from '@fmp/contract/markets';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forecastFromOdds } from '../odds/odds-engine.ts';
import { scoreDistribution } from '../scores/distribution.ts';
import { FIRST_HALF_SHARE } from '../scores/halves.ts';
import { priceMarket, priceMarkets } from './price.ts';
import { winningOutcomes } from './rules.ts';

const choose = (n, k) => (k === 0 ? 1 : (choose(n - 1, k - 1) * n) / k);
const early = (k, n) => choose(n, k) * FIRST_HALF_SHARE ** k * (1 - FIRST_HALF_SHARE) ** (n - k);
const upTo = (last) => [...Array(last + 1).keys()];

/** Every pair of a half-time and a full-time score, with its chance. */
function everyMatch({ cells, columns }) {
  return cells.flatMap((chance, cell) => {
    const ft = [Math.floor(cell / columns), cell % columns];
    return upTo(ft[0]).flatMap((home) =>
      upTo(ft[1]).map((away) => ({
        score: { ht: [home, away], ft },
        chance: chance * early(home, ft[0]) * early(away, ft[1]),
      })),
    );
  });
}

function expectPricesToMatchSettlement(distribution) {
  const matches = everyMatch(distribution);
  for (const { market, line, chances } of priceMarkets(distribution)) {
    const won = Object.fromEntries(MARKETS[market].outcomes.map((outcome) => [outcome, 0]));
    for (const { score, chance } of matches) {
      for (const outcome of winningOutcomes(market, line, score)) won[outcome] += chance;
    }
    expect(chances).toEqual(Object.values(won).map((chance) => expect.closeTo(chance, 11)));
    expect(priceMarket(distribution, market, line).chances).toEqual(chances);
  }
}

test('each price is the chance of the scores that settle its outcome as won', () => {
  const rate = fc.integer({ min: 5, max: 400 }).map((n) => n / 100);
  fc.assert(
    fc.property(rate, rate, (home, away) =>
      expectPricesToMatchSettlement(scoreDistribution([home, away])),
    ),
    { seed: 2, numRuns: 8 },
  );
});

test('so it is after the Odds engine has rescaled the scores', () => {
  const { distribution } = forecastFromOdds({ result: [2.1, 2.9, 4.4], total: [1.7, 2.2] });
  expectPricesToMatchSettlement(distribution);
});

test('every line is priced and adds up, even when most scores lie beyond six goals', () => {
  const estimates = priceMarkets(scoreDistribution([8, 0.05]));
  expect(estimates.map(({ market, line }) => [market, line])).toEqual(
    MARKET_IDS.flatMap((market) => MARKETS[market].lines.map((line) => [market, line])),
  );
  for (const { market, chances } of estimates) {
    expect(chances.every((chance) => chance >= 0 && chance <= 1)).toBe(true);
    expect(chances.reduce((a, b) => a + b)).toBeCloseTo(/doubleChance/i.test(market) ? 2 : 1, 12);
  }
});

test("an Asian handicap is the home side's", () => {
  const price = (line) =>
    priceMarket(scoreDistribution([1.5, 1.1], 0), 'asianHandicap', line).chances.map(
      (chance) => +chance.toFixed(4),
    );
  expect(price(-0.5)).toEqual([0.4642, 0, 0, 0, 0.5358]);
  expect(price(0.5)).toEqual([0.7219, 0, 0, 0, 0.2781]);
  expect(price(-1)).toEqual([0.2319, 0, 0.2324, 0, 0.5358]);
});

test.each([
  ['asianHandicap', -0.25, [0, 0], [1, 1], ['halfLoss']],
  ['asianHandicap', -0.75, [0, 0], [1, 0], ['halfWin']],
  ['asianHandicap', 2, [0, 0], [0, 2], ['push']],
  ['handicapResult', -1, [0, 0], [2, 1], ['draw']],
  ['doubleChance', null, [0, 0], [0, 1], ['homeOrAway', 'drawOrAway']],
  ['resultAndTotal', 2.5, [0, 0], [2, 2], ['drawOver']],
  ['totalGoals', 3.5, [0, 0], [2, 1], ['under']],
  ['bothScore', null, [0, 0], [3, 0], ['no']],
  ['goalBand', null, [0, 0], [3, 2], ['4-5']],
  ['goalBand', null, [0, 0], [40, 2], ['6+']],
  ['homeGoals', 1.5, [0, 0], [2, 0], ['over']],
  ['awayGoals', 0.5, [0, 0], [2, 0], ['under']],
  ['firstHalfResult', null, [0, 1], [2, 1], ['away']],
  ['firstHalfGoals', 0.5, [0, 0], [2, 1], ['under']],
  ['firstHalfDoubleChance', null, [1, 1], [2, 1], ['homeOrDraw', 'drawOrAway']],
  ['secondHalfResult', null, [2, 0], [2, 1], ['away']],
  ['halfTimeFullTime', null, [0, 1], [2, 1], ['away/home']],
  ['homeScoresBothHalves', null, [2, 0], [2, 1], ['no']],
  ['homeScoresBothHalves', null, [1, 0], [2, 1], ['yes']],
])('%s %s with %j at half-time and %j at the end is %j', (market, line, ht, ft, winners) => {
  expect(winningOutcomes(market, line, { ht, ft })).toEqual(winners);
});

test('without a half-time score, only the markets of the halves wait', () => {
  const waiting = MARKET_IDS.filter(
    (market) => !winningOutcomes(market, MARKETS[market].lines[0], { ft: [2, 1] }),
  );
  expect(waiting).toEqual(MARKET_IDS.filter((market) => MARKETS[market].group === 'halves'));
});
