import type { MatchStatus, Score } from '@fmp/contract/matches';
import type { Odds } from '@fmp/contract/odds';
import type { Pair } from '@fmp/contract/primitives';

/** Where records come from. A key means something only within its source. */
export interface Source {
  name: string;
  /** Where the two disagree, a feed beats a file. */
  kind: 'feed' | 'file';
  /** Invented data, which is never linked to anything real. */
  sample: boolean;
  /** A feed's reply that was read from a file, and so may be of any age. */
  saved?: true;
  /** Its keys are ids: those of stored records, or those that new ones should get. */
  keysAreIds?: true;
}

export interface TeamRecord {
  key: string;
  name: string;
  /** Only its id was given, so it must be stored already. */
  bare?: true;
}

export interface LeagueRecord extends TeamRecord {
  /** A code, as in the contract's `League`. */
  country: string;
}

/** A match as any source describes it. What the source does not know is left out. */
export interface MatchRecord {
  /** The source's permanent id, if it has ids. */
  key?: string;
  league: LeagueRecord;
  /** The year in which the season started. */
  season: number;
  home: TeamRecord;
  away: TeamRecord;
  kickoffAt: Date;
  timeKnown: boolean;
  /** The source's own date as YYYY-MM-DD, or kick-off's in UTC. */
  date: string;
  /** Left out when the source's code is unknown, which leaves a stored status alone. */
  status?: MatchStatus;
  minute?: number;
  added?: number;
  score: Score;
  neutral?: boolean;
  xg?: Pair;
  shots?: Pair;
  shotsOnTarget?: Pair;
  redCards?: Pair;
  /** The last reading before kick-off. */
  odds?: Odds;
}

/** A record that need not name its league and clubs. */
export interface KeyedMatch extends Omit<MatchRecord, 'league' | 'home' | 'away'> {
  league: { key: string };
  home: { key: string };
  away: { key: string };
}
