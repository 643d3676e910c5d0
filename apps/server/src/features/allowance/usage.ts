import type { Queries, Row, Transaction } from '../../db/database.ts';
import { type UsageDay, usageDay } from './usage-day.ts';

export async function readToday(
  q: Queries,
  user: Pick<Row<'User'>, 'id' | 'timeZone'>,
  now: Date,
): Promise<UsageDay> {
  const latest = await q.orm.public.DailyUsage.where({ userId: user.id })
    .orderBy((day) => day.date.desc())
    .first();
  return usageDay(user, latest, now);
}

/** Stores a day that was read under the same user lock. */
export async function saveToday(tx: Transaction, day: UsageDay): Promise<void> {
  const { analysesUsed, videosWatched, infoMatchIds } = day;
  await tx.orm.public.DailyUsage.select('date').upsert({
    create: day,
    update: { analysesUsed, videosWatched, infoMatchIds },
  });
}
