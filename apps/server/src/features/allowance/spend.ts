import { PLANS, type PlanId } from '@fmp/contract/plans';
import { ApiError } from '../../http/api-error.ts';
import type { LockedUser } from '../account/locked-user.ts';
import { readToday, saveToday } from './usage.ts';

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
  await tx.orm.public.User.where({ id: user.id }).updateAndCount({
    credits: user.credits - 1,
    firstFreeUsed: true,
  });
}
