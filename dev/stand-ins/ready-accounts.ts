import type { PlanId } from '@fmp/contract/plans';
import { changeUser, type UserServices } from '@fmp/server/features/account/locked-user';

const DAY_MS = 86_400_000;

/** Puts an account on a plan for one period from now, as if it had been bought. */
export function grantPlan(
  services: UserServices,
  userId: string,
  plan: Exclude<PlanId, 'free'>,
): Promise<void> {
  return changeUser(services, userId, async ({ tx, now }) => {
    const terms =
      plan === 'trial'
        ? ({ tier: 'premium', source: 'trial', expiresAt: new Date(+now + 3 * DAY_MS) } as const)
        : ({ tier: plan, source: 'store', expiresAt: new Date(+now + 30 * DAY_MS) } as const);
    await tx.orm.public.Entitlement.upsert({
      create: { purchaseId: `ready:${userId}`, userId, ...terms },
      update: terms,
    });
  });
}
