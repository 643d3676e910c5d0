import type { PlayerRating, SquadPlayer, Stadium, Transfer } from '@fmp/contract/club-facts';
import type { Scorer, TableRow } from '@fmp/contract/league-facts';
import type { Absence, Lineups, MatchEvent, Statistics } from '@fmp/contract/match-facts';
import type { Odds } from '@fmp/contract/odds';
import type {
  LeagueRecord,
  MatchRecord,
  Source,
  TeamRecord,
} from '../features/ingest/match-record.ts';

export type Coverage =
  'events' | 'lineups' | 'statistics' | 'standings' | 'scorers' | 'players' | 'absences' | 'odds';

export interface FeedLeague extends LeagueRecord {
  cup: boolean;
  /** Oldest first. */
  seasons: { year: number; current: boolean; covers: Coverage[] }[];
}

export interface LeagueSeason {
  league: string;
  season: number;
}

/** A part that is left out was not sent, and must not erase what is stored. */
export interface FeedMatch extends MatchRecord {
  key: string;
  events?: MatchEvent[];
  lineups?: Lineups;
  /** Running totals. */
  statistics?: Statistics;
}

type WithTeamKey<Value> = Omit<Value, 'team' | 'side'> & { team: TeamRecord };

/** A provider of football data. Every id that goes in or comes out is the provider's own key. */
export interface Feed {
  source: Source;
  leagues(): Promise<FeedLeague[]>;
  fixtures(season: LeagueSeason): Promise<FeedMatch[]>;
  /** The matches in play in these leagues, with their events. A finished match just leaves. */
  live(leagues: string[]): Promise<FeedMatch[]>;
  /** These matches with their events, line-ups and statistics. */
  matches(keys: string[]): Promise<FeedMatch[]>;
  odds(match: string): Promise<Odds | undefined>;
  absences(match: string): Promise<WithTeamKey<Absence>[]>;
  standings(
    season: LeagueSeason,
  ): Promise<{ group: string | null; rows: WithTeamKey<TableRow>[] }[]>;
  scorers(season: LeagueSeason): Promise<WithTeamKey<Scorer>[]>;
  stadiums(season: LeagueSeason): Promise<WithTeamKey<Stadium>[]>;
  squad(team: string): Promise<SquadPlayer[]>;
  playerRatings(team: string, season: number): Promise<PlayerRating[]>;
  transfers(team: string): Promise<Transfer[]>;
}
