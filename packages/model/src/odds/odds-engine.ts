import { MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import type { Odds } from '@fmp/contract/odds';
import type { Pair } from '@fmp/contract/primitives';
import { priceMarket } from '../markets/price.ts';
import { winningOutcomes } from '../markets/rules.ts';
import { type ScoreDistribution, scoreDistribution } from '../scores/distribution.ts';
import { impliedRates } from './implied-rates.ts';
import { proportionalChances } from './margin.ts';

export interface OddsForecast {
  expectedGoals: Pair;
  distribution: ScoreDistribution;
}

const TOTAL_LINE = 2.5;
const BISECTIONS = 60;

const scoreAt = ({ columns }: ScoreDistribution, cell: number): Pair => [
  Math.floor(cell / columns),
  cell % columns,
];

/** Scales the scores under each outcome of a market so that it has exactly the wanted chance. */
function rescaled(
  distribution: ScoreDistribution,
  market: MarketId,
  line: number | null,
  wanted: number[],
): ScoreDistribution {
  const outcomes: readonly (Outcome | undefined)[] = MARKETS[market].outcomes;
  const { chances } = priceMarket(distribution, market, line);
  const cells = distribution.cells.map((chance, cell) => {
    const winners = winningOutcomes(market, line, { ft: scoreAt(distribution, cell) });
    const outcome = outcomes.indexOf(winners?.[0]);
    return (chance * (wanted[outcome] ?? 0)) / (chances[outcome] ?? 1);
  });
  return { ...distribution, cells };
}

/** Splits each result into over and under, moving all three odds of over by one common factor. */
function splitByTotal(fitted: ScoreDistribution, result: number[], over: number): number[] {
  const { chances } = priceMarket(fitted, 'resultAndTotal', TOTAL_LINE);
  const oversAt = (logFactor: number) =>
    result.map((chance, index) => {
      const underOdds = (chances[2 * index + 1] ?? 0) / (chances[2 * index] ?? 1);
      return chance / (1 + underOdds * Math.exp(-logFactor));
    });
  let [low, high] = [-30, 30];
  for (let step = 0; step < BISECTIONS; step++) {
    const middle = (low + high) / 2;
    if (oversAt(middle).reduce((sum, chance) => sum + chance) < over) low = middle;
    else high = middle;
  }
  return oversAt(low).flatMap((chance, index) => [chance, (result[index] ?? 0) - chance]);
}

function meanGoals(distribution: ScoreDistribution): Pair {
  const mean: Pair = [0, 0];
  distribution.cells.forEach((chance, cell) => {
    const [home, away] = scoreAt(distribution, cell);
    mean[0] += chance * home;
    mean[1] += chance * away;
  });
  return mean;
}

/** The distribution whose result chances, and over 2.5 if priced, are exactly the odds' own. */
export function forecastFromOdds(odds: Odds): OddsForecast {
  const result = proportionalChances(odds.result);
  const over = odds.total && proportionalChances(odds.total)[0];
  const fitted = scoreDistribution(impliedRates(result, over));
  const distribution =
    over === undefined
      ? rescaled(fitted, 'result', null, result)
      : rescaled(fitted, 'resultAndTotal', TOTAL_LINE, splitByTotal(fitted, result, over));
  return { expectedGoals: meanGoals(distribution), distribution };
}
