import type { Row } from '../../db/database.ts';
import { addDays, dayBounds, localDate } from '../../time/local-day.ts';

export type UsageDay = Row<'DailyUsage'>;

const DAY_MS = 86_400_000;

/** The day that a user's limits count in now: their latest while it lasts, or else a fresh one. */
export function usageDay(
  { id, timeZone }: Pick<Row<'User'>, 'id' | 'timeZone'>,
  latest: UsageDay | null | undefined,
  now: Date,
): UsageDay {
  if (latest && latest.endsAt > now) return latest;

  let date = localDate(now, timeZone);
  if (latest && latest.timeZone !== timeZone) {
    // The first day in a new zone is a later date and a full day long, so moving gains nothing.
    const earliestEnd = latest.endsAt.getTime() + DAY_MS;
    while (date <= latest.date || dayBounds(date, timeZone).end.getTime() < earliestEnd) {
      date = addDays(date, 1);
    }
  }
  const endsAt = dayBounds(date, timeZone).end;
  return {
    userId: id,
    date,
    timeZone,
    endsAt,
    analysesUsed: 0,
    videosWatched: 0,
    infoMatchIds: [],
  };
}
