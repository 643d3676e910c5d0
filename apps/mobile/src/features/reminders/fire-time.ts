import type { Match } from '@fmp/contract/matches';

/** Systems drop a notification whose time has come by the moment that it is set. */
const AT_ONCE_MS = 5000;

/** When a new reminder would fire. Null if that time has passed. */
export function firstFireTime(match: Match, leadMinutes: number, now: number): number | null {
  const fireAt = Date.parse(match.kickoffAt) - leadMinutes * 60_000;
  return fireAt > now ? fireAt : null;
}

/** When a reminder that was set for `setFor` should fire as things stand. Null if it is of no more use. */
export function nextFireTime(
  match: Match,
  leadMinutes: number,
  now: number,
  setFor: number,
): number | null {
  const kickoff = Date.parse(match.kickoffAt);
  if (match.status !== 'scheduled' || match.timeUnknown || kickoff <= now) return null;
  // With too little time left for the full lead, a late reminder is better than none.
  return firstFireTime(match, leadMinutes, now) ?? (setFor < kickoff ? setFor : now + AT_ONCE_MS);
}
