import type { Account } from '@fmp/contract/account';
import type { Queries } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import { usageDay } from '../allowance/usage-day.ts';
import { currentPlan } from './plan.ts';

export async function readAccount(q: Queries, id: string, now: Date): Promise<Account> {
  const user = found(
    await q.orm.public.User.select('id', 'locale', 'timeZone', 'credits')
      .include('entitlements', (entitlements) => entitlements.select('tier', 'source', 'expiresAt'))
      .include('days', (days) => days.orderBy((day) => day.date.desc()).limit(1))
      .first({ id }),
  );
  const plan = currentPlan(user.entitlements, now);
  const { analysesUsed, videosWatched, infoMatchIds, endsAt } = usageDay(user, user.days[0], now);
  return {
    id,
    locale: user.locale,
    timeZone: user.timeZone,
    plan: plan.id,
    planEndsAt: plan.endsAt?.toISOString() ?? null,
    credits: user.credits,
    today: {
      analysesUsed,
      videosWatched,
      infoMatchIds: [...infoMatchIds],
      resetsAt: endsAt.toISOString(),
    },
  };
}
