import type { Queries, Row, Transaction } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { type UsageDay, usageDay } from './usage-day.ts';

const queryLatestDay = definePreparedQuery((q) =>
  q.prepare({ userId: 'pg/uuid@1' }, ({ userId }) =>
    q.orm.public.DailyUsage.where({ userId })
      .orderBy((day) => day.date.desc())
      .prepared.first(),
  ),
);

export async function readToday(
  q: Queries,
  user: Pick<Row<'User'>, 'id' | 'timeZone'>,
  now: Date,
): Promise<UsageDay> {
  const latest = await queryLatestDay(q, { userId: user.id });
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
