import type { Pair } from '@fmp/contract/primitives';
import type { PreMatch } from '../ratings/pre-match.ts';
import { emptyState, overallAverages } from '../ratings/state.ts';

/** One past match of a side. Lists of them run from the newest. */
export interface FormRow {
  scored: number;
  conceded: number;
}

interface SideEdits {
  /** The rows as they were prefilled. */
  stored: readonly FormRow[];
  /** The same rows as the user left them, then any older ones that the user added. */
  typed: readonly FormRow[];
}

export interface Edits {
  home: SideEdits;
  away: SideEdits;
}

/** Each row counts this much of the one after it. */
const ROW_DECAY = 0.94;
/** Before any row is seen, a side is taken to have played this many average matches. */
const PRIOR_MATCHES = 12;

/**
 * Moves a rating by how far the typed rows stand from the stored ones, or from the side's usual
 * figure where none is stored, against all the evidence on that side.
 */
function edited(
  rating: number,
  column: keyof FormRow,
  { stored, typed, matches, level }: SideEdits & { matches: number; level: number },
): number {
  const usual = Math.exp(level + rating);
  const surplus = typed.reduce(
    (sum, row, age) => sum + ROW_DECAY ** age * (row[column] - (stored[age]?.[column] ?? usual)),
    0,
  );
  const seen = Math.max(matches, typed.length);
  const evidence = PRIOR_MATCHES + (1 - ROW_DECAY ** seen) / (1 - ROW_DECAY);
  // Linear for likely edits, and logarithmic for a run of 20-0 wins.
  return rating + Math.asinh(surplus / (evidence * Math.exp(level)));
}

export function withEdits(preMatch: PreMatch, edits: Edits): PreMatch {
  const home = { ...edits.home, matches: preMatch.homeMatches, level: preMatch.level };
  const away = { ...edits.away, matches: preMatch.awayMatches, level: preMatch.level };
  return {
    ...preMatch,
    homeAttack: edited(preMatch.homeAttack, 'scored', home),
    homeLeak: edited(preMatch.homeLeak, 'conceded', home),
    awayAttack: edited(preMatch.awayAttack, 'scored', away),
    awayLeak: edited(preMatch.awayLeak, 'conceded', away),
  };
}

/** Rates a match typed in whole, shrunk toward the given home and away goals per match. */
export function typedPreMatch(
  rows: { home: readonly FormRow[]; away: readonly FormRow[] },
  [homeGoals, awayGoals]: Pair = overallAverages(emptyState()),
): PreMatch {
  const averageSides: PreMatch = {
    level: Math.log(homeGoals * awayGoals) / 2,
    homeEdge: Math.log(homeGoals / awayGoals) / 2,
    homeAttack: 0,
    homeLeak: 0,
    awayAttack: 0,
    awayLeak: 0,
    homeMatches: rows.home.length,
    awayMatches: rows.away.length,
  };
  return withEdits(averageSides, {
    home: { stored: [], typed: rows.home },
    away: { stored: [], typed: rows.away },
  });
}
