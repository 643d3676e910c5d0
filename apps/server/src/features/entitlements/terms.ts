import { givesAccess } from '@fmp/contract/entitlements';
import type { Row } from '../../db/database.ts';
import type { Subscription } from '../../ports/store.ts';

type Entitlement = Row<'Entitlement'>;
type Period = Pick<Entitlement, 'state' | 'periodEndsAt'>;
type Terms = Omit<Entitlement, 'purchaseId' | 'store' | 'userId' | 'checkedAt'>;

const HOUR_MS = 3_600_000;
/** How long a plan outlasts its period in each state that has one, unless the store says more. */
const LEEWAY_MS: Partial<Record<Entitlement['state'], number>> = {
  // The store may be out of reach just when it takes the next payment.
  renewing: 24 * HOUR_MS,
  // News of the old plan's end can come before news of the new plan.
  replaced: HOUR_MS,
  cancelled: 0,
  grace: 0,
};
export const RETRY_MS: number = 5 * 60_000;
/** Finds a refund or a recovered payment whose notification never came. */
const ROUTINE_CHECK_MS = 24 * HOUR_MS;

/** Long past, so that no clock which is behind can bring a plan back. */
export const NO_ACCESS: Date = new Date(0);

function accessEnd({ state, periodEndsAt }: Period, now: Date): Date {
  const leeway = LEEWAY_MS[state];
  if (leeway === undefined) return NO_ACCESS;
  const end = state === 'replaced' ? Math.min(+periodEndsAt, +now) : +periodEndsAt;
  return new Date(end + leeway);
}

function nextCheck(subscription: Subscription, now: Date): Date | null {
  const { state, periodEndsAt, acknowledge } = subscription;
  if (state === 'ended' || state === 'replaced') return null;
  const untilEnd = +periodEndsAt - +now;
  // Either a renewal is overdue, or the acknowledgement that follows may fail.
  const isUnsettled = accessEnd(subscription, now) > now && (untilEnd <= 0 || acknowledge);
  if (isUnsettled) return new Date(+now + RETRY_MS);
  return new Date(+now + (untilEnd > 0 ? Math.min(untilEnd, ROUTINE_CHECK_MS) : ROUTINE_CHECK_MS));
}

/** What the store's word is worth to an account. */
export function termsOf(subscription: Subscription, mayHaveTrial: boolean, now: Date): Terms {
  const { tier, periodEndsAt, isTest } = subscription;
  const isTrial = subscription.isTrial && tier === 'premium' && givesAccess(subscription.state);
  // A second trial, from another store account, gives nothing until its first payment.
  const state = isTrial && !mayHaveTrial ? 'pending' : subscription.state;
  return {
    tier,
    source: isTrial && mayHaveTrial ? 'trial' : 'store',
    state,
    periodEndsAt,
    isTest,
    expiresAt: accessEnd({ state, periodEndsAt }, now),
    nextCheckAt: nextCheck(subscription, now),
  };
}
