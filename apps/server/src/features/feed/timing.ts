export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** When the current period began. All that shares a period falls due together, and so shares requests. */
export function startOf(period: number, now: number): number {
  return now - (now % period);
}

/** The latest of these hours from kick-off that has passed, or 0 before the first of them. */
export function lastCheckpoint(kickoff: number, hours: number[], now: number): number {
  return hours.map((hour) => kickoff + hour * HOUR).findLast((moment) => moment <= now) ?? 0;
}
