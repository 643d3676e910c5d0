import type { MarketEstimate } from '@fmp/contract/estimates';
import { MARKETS, type Outcome } from '@fmp/contract/markets';
import type { ScoreDistribution } from '../scores/distribution.ts';
import { priceMarkets } from './price.ts';

interface Leader {
  outcome: Outcome;
  probability: number;
}

/** The likeliest outcome, and of two alike the one listed first. */
export function leadingOutcome({ market, chances }: MarketEstimate): Leader {
  const probability = Math.max(...chances);
  return {
    outcome: MARKETS[market].outcomes[chances.indexOf(probability)] as Outcome,
    probability,
  };
}

/**
 * What goes on record for a match: the leading outcome of every line of every market. Of the Asian
 * handicap, that is only the most even half line, which cannot push.
 */
export function predict(distribution: ScoreDistribution): (MarketEstimate & Leader)[] {
  const all = priceMarkets(distribution).map((estimate) =>
    Object.assign(estimate, leadingOutcome(estimate)),
  );
  const mostEven = all
    .filter(({ market, line }) => market === 'asianHandicap' && Math.abs((line ?? 0) % 1) === 0.5)
    .reduce((best, next) => (next.probability < best.probability ? next : best));
  return all.filter((one) => one.market !== 'asianHandicap' || one === mostEven);
}
