import type { PlayerRating, SquadPlayer, Stadium, Transfer } from '@fmp/contract/club-facts';
import type { Scorer, TableRow } from '@fmp/contract/league-facts';
import type { Absence, Lineups, MatchEvent, Statistics } from '@fmp/contract/match-facts';
import type { Odds } from '@fmp/contract/odds';
import { ExplainedError } from '../explained-error.ts';
import type {
  LeagueRecord,
  MatchRecord,
  Source,
  TeamRecord,
} from '../features/ingest/match-record.ts';

export type Coverage =
  'events' | 'lineups' | 'statistics' | 'standings' | 'scorers' | 'players' | 'absences' | 'odds';

export interface FeedLeague extends LeagueRecord {
  /** In English, for the operator. */
  countryName?: string;
  cup: boolean;
  /** Oldest first. */
  seasons: { year: number; current: boolean; covers: Coverage[] }[];
}

interface LeagueSeason {
  league: string;
  season: number;
  /** A cup's matches may be played on neutral ground. */
  cup?: boolean;
}

/** A part that is left out was not sent, and must not erase what is stored. */
export interface FeedMatch extends MatchRecord {
  key: string;
  /** In play, but stopped by the referee for now. */
  halted?: boolean;
  events?: MatchEvent[];
  lineups?: Lineups;
  /** Running totals. */
  statistics?: Statistics;
}

export type WithTeamKey<Value> = Omit<Value, 'team' | 'side'> & { team: TeamRecord };

export interface FeedTable {
  group: string | null;
  rows: WithTeamKey<TableRow>[];
}

/** The requests that a plan allows, and how many of them are left. */
export interface Quota {
  dayLimit: number;
  dayLeft: number;
  minuteLimit: number;
  minuteLeft: number;
}

/**
 * `refused` concerns that one request. `limit` means that the quota is spent, and `unavailable`
 * that no request is likely to work for now.
 */
type Failure = 'refused' | 'limit' | 'unavailable';

export class FeedError extends ExplainedError {
  readonly failure: Failure;

  constructor(failure: Failure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

/** The most matches that one call of `Feed.matches` may name. */
export const MATCH_BATCH = 20;

/** A provider of football data. Every id that goes in or comes out is the provider's own key. */
export interface Feed {
  source: Source;
  /** As of the latest reply. A feed without limits leaves it out. */
  quota?(): Quota | undefined;
  leagues(): Promise<FeedLeague[]>;
  fixtures(season: LeagueSeason): Promise<FeedMatch[]>;
  /** The matches in play in these leagues, with their events. A finished match just leaves. */
  live(leagues: string[]): Promise<FeedMatch[]>;
  /** These matches with their events, line-ups and statistics. */
  matches(keys: string[]): Promise<FeedMatch[]>;
  odds(match: string): Promise<Odds | undefined>;
  absences(match: string): Promise<WithTeamKey<Absence>[]>;
  standings(season: LeagueSeason): Promise<FeedTable[]>;
  scorers(season: LeagueSeason): Promise<WithTeamKey<Scorer>[]>;
  stadiums(season: LeagueSeason): Promise<WithTeamKey<Stadium>[]>;
  squad(team: string): Promise<SquadPlayer[]>;
  playerRatings(team: string, season: number): Promise<PlayerRating[]>;
  transfers(team: string): Promise<Transfer[]>;
}
