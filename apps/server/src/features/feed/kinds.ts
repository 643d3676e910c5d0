import { MINUTE } from './timing.ts';

export interface Priority {
  /** The shares of the day's and the minute's requests that it leaves for more urgent work. */
  leaves?: { day: number; minute: number };
  /** Whether it also leaves the requests that today's in-play statistics will need. */
  reservesStatistics?: boolean;
  retryAfter: number;
}

const LIVE: Priority = { retryAfter: 0 };
const FIXTURES: Priority = { leaves: { day: 0, minute: 0.1 }, retryAfter: 5 * MINUTE };
const DETAILS: Priority = { leaves: { day: 0.05, minute: 0.2 }, retryAfter: MINUTE };
const MATCH_DAY: Priority = {
  leaves: { day: 0.1, minute: 0.3 },
  reservesStatistics: true,
  retryAfter: 15 * MINUTE,
};
const REFERENCE: Priority = {
  leaves: { day: 0.3, minute: 0.5 },
  reservesStatistics: true,
  retryAfter: 60 * MINUTE,
};

/** Every kind of data that is fetched, the most urgent first. */
export const KINDS = {
  live: LIVE,
  results: LIVE,
  leagues: FIXTURES,
  fixtures: FIXTURES,
  details: DETAILS,
  odds: MATCH_DAY,
  absences: MATCH_DAY,
  tables: MATCH_DAY,
  'past-seasons': MATCH_DAY,
  scorers: REFERENCE,
  stadiums: REFERENCE,
  squads: REFERENCE,
  'player-ratings': REFERENCE,
  transfers: REFERENCE,
  'past-details': REFERENCE,
};
export type Kind = keyof typeof KINDS;

export const KIND_NAMES = Object.keys(KINDS) as Kind[];
