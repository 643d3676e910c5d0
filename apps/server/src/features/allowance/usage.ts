import type { Queries, Row, Transaction } from '../../db/database.ts';
import { definePreparedQuery, TEXT_LIST } from '../../db/prepared-query.ts';
import { type UsageDay, usageDay } from './usage-day.ts';

const queryLatestDay = definePreparedQuery((q) =>
  q.prepare({ userId: 'pg/uuid@1' }, ({ userId }) =>
    q.orm.public.DailyUsage.where({ userId })
      .orderBy((day) => day.date.desc())
      .prepared.first(),
  ),
);

const USAGE_DAY_PARAMS = {
  userId: 'pg/uuid@1',
  date: 'pg/date-string@1',
  timeZone: 'pg/text@1',
  endsAt: 'pg/timestamptz-date@1',
  analysesUsed: 'pg/int4@1',
  videosWatched: 'pg/int4@1',
  infoMatchIds: TEXT_LIST,
} as const;

const upsertDay = definePreparedQuery((q) =>
  q.prepare(USAGE_DAY_PARAMS, (day) =>
    q.raw.sql`
      insert into "DailyUsage"
        ("userId", date, "timeZone", "endsAt", "analysesUsed", "videosWatched", "infoMatchIds")
      values (${day.userId}, ${day.date}, ${day.timeZone}, ${day.endsAt}, ${day.analysesUsed},
        ${day.videosWatched}, ${day.infoMatchIds})
      on conflict ("userId", date) do update set
        "analysesUsed" = excluded."analysesUsed", "videosWatched" = excluded."videosWatched",
        "infoMatchIds" = excluded."infoMatchIds"
      returning date`
      .returnsRow({ date: 'pg/date-string@1' })
      .build(),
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
  await upsertDay(tx, day);
}
