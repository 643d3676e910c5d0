import { givesAccess } from '@fmp/contract/entitlements';
import type { Row } from '../../db/database.ts';
import type { Subscription } from '../../ports/store.ts';

type Entitlement = Row<'Entitlement'>;
type Period = Pick<Entitlement, 'state' | 'periodEndsAt'>;
type Timing = Pick<Entitlement, 'expiresAt' | 'nextCheckAt'>;
type Terms = Period & Timing & Pick<Entitlement, 'tier' | 'source' | 'isTest'>;

const HOUR_MS = 3_600_000;
/** A plan that is due to renew outlasts its period by this, so that it has no gap at renewal. */
const LEEWAY_MS = HOUR_MS;
/** The leeway rolls on for up to this long while the store does not say how the renewal went. */
const MAX_OVERDUE_MS = 72 * HOUR_MS;
const SOONEST_CHECK_MS = 5 * 60_000;
/** Finds a refund or a recovered payment whose notification never came. */
const LATEST_CHECK_MS = 24 * HOUR_MS;

/** Long past, so that no clock which is behind can bring a plan back. */
export const NO_ACCESS: Date = new Date(0);

function accessEnd({ state, periodEndsAt }: Period, now: Date): Date {
  // News of the old plan's end can come before news of the new plan.
  if (state === 'replaced') return new Date(Math.min(+periodEndsAt, +now) + LEEWAY_MS);
  if (state !== 'renewing') return givesAccess(state) ? periodEndsAt : NO_ACCESS;
  const awaited = Math.max(+periodEndsAt, +now) + LEEWAY_MS;
  return new Date(Math.min(awaited, +periodEndsAt + MAX_OVERDUE_MS));
}

function nextCheck({ state, periodEndsAt }: Period, now: Date): Date | null {
  if (state === 'ended' || state === 'replaced') return null;
  const untilEnd = +periodEndsAt - +now;
  if (untilEnd > 0) return new Date(+now + Math.min(untilEnd, LATEST_CHECK_MS));
  return new Date(+now + (givesAccess(state) ? SOONEST_CHECK_MS : LATEST_CHECK_MS));
}

/** What the store's word is worth to an account. */
export function termsOf(subscription: Subscription, mayHaveTrial: boolean, now: Date): Terms {
  const { tier, periodEndsAt, isTest } = subscription;
  const isLive = givesAccess(subscription.state);
  const isTrial = isLive && subscription.isTrial && tier === 'premium';
  // A second trial, from another store account, gives nothing until its first payment.
  const state = isTrial && !mayHaveTrial ? 'pending' : subscription.state;
  // Coming back soon makes up for an acknowledgement that fails.
  const needsAcknowledging = isLive && subscription.acknowledge;
  return {
    tier,
    source: isTrial && mayHaveTrial ? 'trial' : 'store',
    state,
    periodEndsAt,
    isTest,
    expiresAt: accessEnd({ state, periodEndsAt }, now),
    nextCheckAt: needsAcknowledging
      ? new Date(+now + SOONEST_CHECK_MS)
      : nextCheck(subscription, now),
  };
}

/** While the store gives no answer, its last one stands. */
export function timingInOutage(last: Period, now: Date): Timing {
  return { expiresAt: accessEnd(last, now), nextCheckAt: new Date(+now + SOONEST_CHECK_MS) };
}
