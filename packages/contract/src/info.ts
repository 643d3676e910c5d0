import * as v from 'valibot';
import { PlayerRating, SquadPlayer, Stadium, Transfer } from './club-facts.ts';
import { endpoint } from './endpoint.ts';
import { Tally } from './insights.ts';
import { Standings } from './leagues.ts';
import { Absence } from './match-facts.ts';
import { League, Team } from './matches.ts';
import { Count, IdParams, Instant, Side } from './primitives.ts';

/** A club's season in the match's competition, up to kick-off. */
const Report = v.object({
  ...Tally.entries,
  cleanSheets: Count,
  failedToScore: Count,
  /** Averages over the matches that have the figure. */
  xgFor: v.nullable(v.number()),
  xgAgainst: v.nullable(v.number()),
  shotsOnTarget: v.nullable(v.number()),
});
export type Report = v.InferOutput<typeof Report>;

const RecentResult = v.object({
  matchId: v.string(),
  kickoffAt: Instant,
  side: Side,
  opponent: v.string(),
  scored: Count,
  conceded: Count,
});
export type RecentResult = v.InferOutput<typeof RecentResult>;

const ClubInfo = v.object({
  ...Team.entries,
  report: Report,
  /** In any competition, newest first. */
  recent: v.array(RecentResult),
  squad: v.array(SquadPlayer),
  ratings: v.array(PlayerRating),
  /** Of the year before the match. */
  transfers: v.array(Transfer),
  absences: v.array(Absence),
});
export type ClubInfo = v.InferOutput<typeof ClubInfo>;

const Info = v.object({
  league: League,
  standings: Standings,
  home: ClubInfo,
  away: ClubInfo,
  /** Only today's squads and ratings are kept, so a match of a past season has none. */
  pastSeason: v.boolean(),
  neutral: v.boolean(),
  /** The home side's present ground, unless the match is on a neutral one. */
  stadium: v.nullable(Stadium),
});
export type Info = v.InferOutput<typeof Info>;

export const openInfo = endpoint({
  method: 'post',
  path: '/matches/:id/info',
  summary: "A match's table, clubs and ground. Counts the match once in a Free user's day",
  access: 'user',
  params: IdParams,
  response: Info,
  errors: ['not_found', 'info_limit'],
});
