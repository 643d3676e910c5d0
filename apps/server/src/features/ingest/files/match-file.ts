import type { LeagueRecord, MatchRecord, Source, TeamRecord } from '../match-record.ts';

export const MAX_NAME_LENGTH = 100;
/** Of goals, shots or cards for one side. */
export const MAX_COUNT = 99;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export interface ReadOptions {
  /** For text that is not UTF-8, UTF-16 or Windows-1252. */
  encoding?: string;
  dateOrder?: (typeof DATE_ORDERS)[number];
}

export interface MatchFile {
  source: Source;
  records: MatchRecord[];
  /** The file names no season, so `records` assume that one starts in July. */
  lacksSeasons?: boolean;
  /** Those that the file lists apart from its matches. */
  leagues?: (LeagueRecord & { season: number })[];
  teams?: TeamRecord[];
  /** What the operator should know about how the file was read. */
  notes: string[];
}
