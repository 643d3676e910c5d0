import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { ResultChances } from './estimates.ts';
import { Lineups, MatchEvent, Pressure, Statistics } from './match-facts.ts';
import { League, Match } from './matches.ts';
import { IdParams, Instant, type Pair, Side } from './primitives.ts';

const ChancePoint = v.object({
  minute: v.number(),
  chances: ResultChances,
  /** What has just moved them. */
  cause: v.optional(v.object({ type: v.picklist(['goal', 'redCard']), side: Side })),
});
export type ChancePoint = v.InferOutput<typeof ChancePoint>;

/** Home, draw and away after 90 minutes, from the Statistical engine's own forecast. */
const LiveChances = v.object({
  kickOff: ResultChances,
  /** Null once the 90 minutes are over. */
  now: v.nullable(ResultChances),
  /** From kick-off on. Empty unless the minute of every goal is known. */
  path: v.array(ChancePoint),
});
export type LiveChances = v.InferOutput<typeof LiveChances>;

const MatchDetail = v.object({
  match: Match,
  league: League,
  events: v.array(MatchEvent),
  lineups: Lineups,
  statistics: Statistics,
  pressure: Pressure,
  /** The caller's latest analysis of this match. */
  analysisId: v.nullable(v.string()),
  /** From kick-off on, and only for a caller who has an analysis. */
  chances: v.nullable(LiveChances),
  /** While the feed is out: when it last answered. */
  staleSince: v.nullable(Instant),
});
export type MatchDetail = v.InferOutput<typeof MatchDetail>;

export const getMatch = endpoint({
  method: 'get',
  path: '/matches/:id',
  summary: 'A match with its events, line-ups, statistics, pressure and live chances',
  access: 'user',
  params: IdParams,
  response: MatchDetail,
  conditional: true,
  errors: ['not_found'],
});

export function isGoal({ type }: MatchEvent): boolean {
  return type === 'goal';
}

export function isSendingOff({ type, detail }: MatchEvent): boolean {
  return type === 'card' && detail !== 'yellow';
}

export function countBySide(events: MatchEvent[]): Pair {
  const home = events.filter(({ side }) => side === 'home').length;
  return [home, events.length - home];
}

/** Events can lag behind the score, and some leagues have none. */
export function addUpTo(events: MatchEvent[], score: Pair | undefined): boolean {
  return countBySide(events.filter(isGoal)).every((goals, side) => goals === score?.[side]);
}
