import { PLANS, type PlanId } from '@fmp/contract/plans';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { ApiError } from '../../http/api-error.ts';
import type { LockedUser } from '../account/locked-user.ts';
import { readToday, saveToday } from './usage.ts';

const spendCredit = definePreparedQuery((q) =>
  q.prepare({ id: 'pg/uuid@1' }, ({ id }) =>
    q.raw.sql`
      update "User" set credits = credits - 1, "firstFreeUsed" = true
      where id = ${id} returning credits`
      .returnsRow({ credits: 'pg/int4@1' })
      .build(),
  ),
);

/** Pays for one analysis: from the plan's daily allowance first, and then from credits. */
export async function spendAnalysis({ tx, user, now }: LockedUser, plan: PlanId): Promise<void> {
  const { dailyAnalyses } = PLANS[plan];
  if (dailyAnalyses > 0) {
    const today = await readToday(tx, user, now);
    if (today.analysesUsed < dailyAnalyses) {
      return saveToday(tx, { ...today, analysesUsed: today.analysesUsed + 1 });
    }
  }
  if (user.credits === 0) throw new ApiError(dailyAnalyses > 0 ? 'daily_limit' : 'no_credits');
  await spendCredit(tx, { id: user.id });
}
