import type { Clock } from '../ports/clock.ts';

/** Under a request's own limit, so that the caller hears which service is slow. */
export const OUTSIDE_TIMEOUT_MS = 4000;

/** How an adapter reaches its service. */
export interface Outside {
  fetch: typeof fetch;
  clock: Clock;
}
