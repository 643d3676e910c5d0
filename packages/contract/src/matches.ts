import * as v from 'valibot';
import { TimeZone } from './account.ts';
import { endpoint } from './endpoint.ts';
import { CalendarDate, Instant, Pair } from './primitives.ts';

export const League = v.object({
  id: v.string(),
  name: v.string(),
  /** ISO 3166 (`TR`, `GB-ENG`) or `world`. A place that has no code keeps its name. */
  country: v.string(),
  /** Invented for development. The app says so wherever it shows one. */
  sample: v.boolean(),
});
export type League = v.InferOutput<typeof League>;

export const Team = v.object({ id: v.string(), name: v.string() });
export type Team = v.InferOutput<typeof Team>;

export const MatchStatus = v.picklist(['scheduled', 'live', 'ht', 'ft', 'postponed', 'cancelled']);
export type MatchStatus = v.InferOutput<typeof MatchStatus>;

/** A score that is not known, or not there yet, is left out. */
export const Score = v.object({
  /** The running score. It counts extra time, and never a shoot-out. */
  now: v.optional(Pair),
  ht: v.optional(Pair),
  /** After 90 minutes and added time. Markets settle on this. */
  ft: v.optional(Pair),
  /** The whole score once extra time has been played. */
  et: v.optional(Pair),
  shootOut: v.optional(Pair),
});
export type Score = v.InferOutput<typeof Score>;

export const Match = v.object({
  id: v.string(),
  league: v.string(),
  home: Team,
  away: Team,
  kickoffAt: Instant,
  /** Present when only the date of kick-off is known. */
  timeUnknown: v.optional(v.literal(true)),
  status: MatchStatus,
  /** In play. It stops at 45 and at 90, where `added` takes over. */
  minute: v.optional(v.number()),
  added: v.optional(v.number()),
  score: Score,
  /** Rises with every change, so that a late reply can be told from a correction. */
  revision: v.number(),
});
export type Match = v.InferOutput<typeof Match>;

export const MatchList = v.object({
  leagues: v.array(League),
  matches: v.array(Match),
  /** While the feed is out: when it last answered. */
  staleSince: v.nullable(Instant),
});
export type MatchList = v.InferOutput<typeof MatchList>;

export const listMatches = endpoint({
  method: 'get',
  path: '/matches',
  summary: "A local day's matches. Today also has those in play or soon on the days beside it",
  access: 'user',
  query: v.object({
    date: CalendarDate,
    /** The account's own zone unless given. */
    timeZone: v.optional(TimeZone),
  }),
  response: MatchList,
  conditional: true,
});

export const SOON_MINUTES = 60;

export function isInPlay({ status }: Pick<Match, 'status'>): boolean {
  return status === 'live' || status === 'ht';
}

export function isSoon(match: Match, now: number): boolean {
  if (match.status !== 'scheduled' || match.timeUnknown) return false;
  const minutesAway = (Date.parse(match.kickoffAt) - now) / 60_000;
  return minutesAway >= 0 && minutesAway <= SOON_MINUTES;
}
