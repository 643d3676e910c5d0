import type { Report } from '@fmp/contract/info';
import type { Played } from '../insights/history.ts';
import { TRAIT_RULES } from '../insights/trends.ts';
import { sum, tally } from '../leagues/tally.ts';

function meanOfKnown(figures: (number | null)[]): number | null {
  const known = figures.filter((figure) => figure !== null);
  return known.length > 0 ? sum(known) / known.length : null;
}

export function reportOn(matches: Played[]): Report {
  return {
    ...tally(matches),
    cleanSheets: matches.filter(TRAIT_RULES.cleanSheet.holds).length,
    failedToScore: matches.filter(TRAIT_RULES.failedToScore.holds).length,
    xgFor: meanOfKnown(matches.map(({ xgFor }) => xgFor)),
    xgAgainst: meanOfKnown(matches.map(({ xgAgainst }) => xgAgainst)),
    shotsOnTarget: meanOfKnown(matches.map(({ shotsOnTarget }) => shotsOnTarget)),
  };
}
