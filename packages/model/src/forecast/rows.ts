import type { Pair } from '@fmp/contract/primitives';
import type { PreMatch } from '../ratings/pre-match.ts';
import { emptyState, overallAverages } from '../ratings/state.ts';

/** One past match of a side. Lists of them run from the newest. */
export interface FormRow {
  scored: number;
  conceded: number;
}

export interface SideEdits {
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
const ROW_DECAY = 0.95;
/** Before any row is seen, a side is taken to have played this many average matches. */
const PRIOR_MATCHES = 12;

/**
 * The change in log goals that typed rows ask for: how far they stand from the stored ones, or
 * from the side's usual figure where none is stored, against all the evidence on that side.
 */
function shift(edits: SideEdits, column: keyof FormRow, usual: number, matches: number): number {
  const surplus = edits.typed.reduce(
    (sum, row, age) =>
      sum + ROW_DECAY ** age * (row[column] - (edits.stored[age]?.[column] ?? usual)),
    0,
  );
  const seen = Math.max(matches, edits.typed.length);
  const evidence = PRIOR_MATCHES + (1 - ROW_DECAY ** seen) / (1 - ROW_DECAY);
  // Linear for likely edits, and logarithmic for a run of 20-0 wins.
  return Math.asinh(surplus / (evidence * usual));
}

export function withEdits(preMatch: PreMatch, { home, away }: Edits): PreMatch {
  const { level, homeMatches, awayMatches } = preMatch;
  const edited = (rating: number, edits: SideEdits, column: keyof FormRow, matches: number) =>
    rating + shift(edits, column, Math.exp(level + rating), matches);
  return {
    ...preMatch,
    homeAttack: edited(preMatch.homeAttack, home, 'scored', homeMatches),
    homeLeak: edited(preMatch.homeLeak, home, 'conceded', homeMatches),
    awayAttack: edited(preMatch.awayAttack, away, 'scored', awayMatches),
    awayLeak: edited(preMatch.awayLeak, away, 'conceded', awayMatches),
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
