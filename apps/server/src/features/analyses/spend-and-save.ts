import { PLANS } from '@fmp/contract/plans';
import type { Database, Row } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller, Deadline } from '../../http/route.ts';
import { readToday } from '../allowance/usage.ts';

const UNIQUE_VIOLATION = '23505';

const PARAMS = {
  userId: 'pg/uuid@1',
  timeZone: 'pg/text@1',
  expiresAt: 'pg/timestamptz-date@1',
  dailyAnalyses: 'pg/int4@1',
  /** An array of DailyUsage rows: the current one, or none for a plan without an allowance. */
  usageDaysJson: 'pg/text@1',
  analysisJson: 'pg/text@1',
} as const;

/**
 * One statement is atomic and takes one round trip, where a transaction takes at least six.
 *
 * It takes the same two locks as `withUserLock`. Waiters must queue on the advisory lock: one that
 * waited on the row would hold a tuple lock that `spent_credit` can need, and deadlock with it.
 *
 * `payer` is evaluated after the wait. It is empty if the request has timed out, or if the usage day
 * was derived from an outdated time zone.
 */
const runSpendAndSave = definePreparedQuery((q) =>
  q.prepare(PARAMS, (params) =>
    q.raw.sql`
      with advisory_lock as materialized (
        select pg_advisory_xact_lock(hashtextextended(${params.userId}::text, 0))
      ), locked_user as materialized (
        select id, "timeZone" from "User", advisory_lock
        where id = ${params.userId} for no key update of "User"
      ), payer as materialized (
        select id from locked_user
        where clock_timestamp() < ${params.expiresAt} and "timeZone" = ${params.timeZone}
      ), spent_allowance as (
        insert into "DailyUsage" as stored
          ("userId", date, "timeZone", "endsAt", "analysesUsed", "videosWatched", "infoMatchIds")
        select payer.id, today.date, today."timeZone", today."endsAt", 1, 0, '{}'
        from payer, json_populate_recordset(null::"DailyUsage", ${params.usageDaysJson}::json) today
        on conflict ("userId", date) do update set "analysesUsed" = stored."analysesUsed" + 1
          where stored."analysesUsed" < ${params.dailyAnalyses}
        returning 1
      ), spent_credit as (
        update "User" set credits = credits - 1, "firstFreeUsed" = true
        where id = (select id from payer) and credits > 0
          and not exists (select from spent_allowance)
        returning 1
      ), saved as (
        insert into "Analysis"
        select * from json_populate_record(null::"Analysis", ${params.analysisJson}::json)
        where exists (select from spent_allowance) or exists (select from spent_credit)
        returning 1
      )
      select "timeZone", exists (select from payer) as attempted, exists (select from saved) as saved
      from locked_user`
      .returnsRow({ timeZone: 'pg/text@1', attempted: 'pg/bool@1', saved: 'pg/bool@1' })
      .build(),
  ),
);

/**
 * Stores `analysis` and pays for it, from the plan's daily allowance first and then from credits.
 * Throws an ApiError and changes nothing if the caller cannot pay or `analysis.id` already exists.
 */
export async function spendAndSave(
  db: Database,
  { userId, timeZone, plan }: Caller,
  analysis: Row<'Analysis'>,
  { expiresAt }: Pick<Deadline, 'expiresAt'>,
): Promise<void> {
  const { dailyAnalyses } = PLANS[plan];
  const hasAllowance = dailyAnalyses > 0;
  const usageDays = hasAllowance
    ? [await readToday(db, { id: userId, timeZone }, analysis.createdAt)]
    : [];

  const [result] = await runSpendAndSave(db, {
    userId,
    timeZone,
    expiresAt,
    dailyAnalyses,
    usageDaysJson: JSON.stringify(usageDays),
    analysisJson: JSON.stringify(analysis),
  }).catch((error: Error & { sqlState?: string }) => {
    throw error.sqlState === UNIQUE_VIOLATION ? new ApiError('key_reused') : error;
  });

  if (!result) throw new ApiError('unauthorized');
  if (result.timeZone !== timeZone) {
    return spendAndSave(db, { userId, plan, timeZone: result.timeZone }, analysis, { expiresAt });
  }
  if (!result.attempted) {
    const cause = new Error(`The database clock is past expiresAt (${expiresAt.toISOString()})`);
    throw new ApiError('unavailable', { cause });
  }
  if (!result.saved) throw new ApiError(hasAllowance ? 'daily_limit' : 'no_credits');
}
