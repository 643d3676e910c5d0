import type { Odds } from '@fmp/contract/odds';
import type { Pair } from '@fmp/contract/primitives';

/** What a played match has to teach. Each signal is skipped where the data lacks it. */
export interface MatchResult {
  /** After 90 minutes plus added time. */
  goals: Pair;
  halfTime?: Pair;
  shots?: Pair;
  shotsOnTarget?: Pair;
  xg?: Pair;
  redCards?: Pair;
  /** The last reading before kick-off. */
  odds?: Odds;
}

/** Ids are opaque: they only tell one league or team from another. */
export interface Fixture {
  league: string;
  home: string;
  away: string;
  /** YYYY-MM-DD. */
  date: string;
  neutral: boolean;
  result?: MatchResult;
}
