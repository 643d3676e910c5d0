import type { PlanId } from '@fmp/contract/plans';
import { changeUser, type UserServices } from '@fmp/server/features/account/locked-user';
import { readPlan } from '@fmp/server/features/account/plan';
import { findOrCreateUser } from '@fmp/server/features/auth/sign-in';
import { syncPurchase } from '@fmp/server/features/entitlements/sync';
import type { Services } from '@fmp/server/services';
import { type Ledger, MONTH_MS, TRIAL_MS } from './store-ledger.ts';

type PaidPlan = Exclude<PlanId, 'free'>;

/** Puts an account on a plan for one period from now, without any store. */
export function grantPlan(services: UserServices, userId: string, plan: PaidPlan): Promise<void> {
  return changeUser(services, userId, async ({ tx, now }) => {
    const expiresAt = new Date(+now + (plan === 'trial' ? TRIAL_MS : MONTH_MS));
    const terms = {
      tier: plan === 'trial' ? 'premium' : plan,
      source: plan === 'trial' ? 'trial' : 'store',
      store: 'google',
      state: 'cancelled',
      periodEndsAt: expiresAt,
      expiresAt,
      isTest: true,
      checkedAt: now,
    } as const;
    await tx.orm.public.Entitlement.upsert({
      create: { purchaseId: `ready:${userId}`, userId, ...terms },
      update: terms,
    });
  });
}

/** Makes the account that the sign-in stand-in offers, and buys it one period if it has no plan. */
export async function prepareAccount(
  services: Services,
  play: Ledger,
  { googleSub, plan }: { googleSub: string; plan: PaidPlan },
): Promise<void> {
  const { db } = services;
  const now = services.clock.now();
  const userId = await findOrCreateUser(db, { googleSub, locale: 'en', timeZone: 'UTC' }, now);
  if ((await readPlan(db, userId, now)).id !== 'free') return;

  await db.orm.public.User.where({ id: userId }).updateAndCount({ trialEndsAt: null });
  const withTrial = plan === 'trial';
  const purchaseId = await play.sell({ userId, tier: withTrial ? 'premium' : plan, withTrial });
  await play.apply(purchaseId, 'cancel');
  await syncPurchase(services, { store: 'google', purchaseId });
}
