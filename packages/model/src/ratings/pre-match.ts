import type { Pair } from '@fmp/contract/primitives';
import { boundedRate } from '../scores/distribution.ts';

/** What the ratings knew of a match on the morning of its date, in log goals. */
export interface PreMatch {
  /** What each of two average sides would score on neutral ground. */
  level: number;
  homeEdge: number;
  homeAttack: number;
  /** Above 0 for a side that concedes more than the average one. */
  homeLeak: number;
  awayAttack: number;
  awayLeak: number;
  /** How many of the side's matches the ratings have learned from. */
  homeMatches: number;
  awayMatches: number;
}

const ENOUGH_MATCHES = 6;

/** Unbounded. The ratings learn against these, or they would run away behind a bound. */
export function goalRates(preMatch: PreMatch): Pair {
  const { level, homeEdge, homeAttack, homeLeak, awayAttack, awayLeak } = preMatch;
  return [
    Math.exp(level + homeEdge + homeAttack + awayLeak),
    Math.exp(level - homeEdge + awayAttack + homeLeak),
  ];
}

export function expectedGoals(preMatch: PreMatch): Pair {
  const [home, away] = goalRates(preMatch);
  return [boundedRate(home), boundedRate(away)];
}

/** Whether so little is known of a side that its forecast leans on the league. */
export function thinHistory(preMatch: PreMatch): { home: boolean; away: boolean } {
  return {
    home: preMatch.homeMatches < ENOUGH_MATCHES,
    away: preMatch.awayMatches < ENOUGH_MATCHES,
  };
}
