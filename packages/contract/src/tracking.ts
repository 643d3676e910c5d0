import { endpoint } from './endpoint.ts';
import { type Match, MatchList, type MatchStatus } from './matches.ts';
import { IdParams } from './primitives.ts';

/** Nothing more will happen in such a match. A postponed one is still to be played. */
export const FINISHED: readonly MatchStatus[] = ['ft', 'cancelled'];

export function isFinished({ status }: Match): boolean {
  return FINISHED.includes(status);
}

export const FINISHED_KEPT_HOURS = 48;

export const listTracked = endpoint({
  method: 'get',
  path: '/tracked',
  summary: "The caller's tracked matches, by kick-off",
  access: 'user',
  response: MatchList,
  conditional: true,
});

export const trackMatch = endpoint({
  method: 'put',
  path: '/tracked/:id',
  summary: "Track a match, within the plan's limit. Tracking it again changes nothing",
  access: 'user',
  params: IdParams,
  errors: ['not_found', 'tracking_limit'],
});

export const untrackMatch = endpoint({
  method: 'delete',
  path: '/tracked/:id',
  summary: 'Stop tracking a match',
  access: 'user',
  params: IdParams,
});
