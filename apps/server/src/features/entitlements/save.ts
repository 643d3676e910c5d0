import { givesAccess, type SubscriptionState } from '@fmp/contract/entitlements';
import { announce } from '../../db/changes.ts';
import type { Row } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Subscription } from '../../ports/store.ts';
import type { LockedUser } from '../account/locked-user.ts';
import { ownerOf } from './owner.ts';
import { NO_ACCESS, termsOf } from './terms.ts';

/** `checkedAt` is when the store was asked, not when it answered. */
type Check = Pick<Row<'Entitlement'>, 'store' | 'purchaseId' | 'checkedAt'>;

/** Stores a store's answer as the locked user's entitlement, unless a newer one is already there. */
export async function saveSubscription(
  { tx, user, now }: LockedUser,
  check: Check,
  subscription: Subscription,
): Promise<SubscriptionState> {
  const { Entitlement, User } = tx.orm.public;
  const { purchaseId } = check;
  const { replaces } = subscription;

  const trial = await Entitlement.where({ userId: user.id, source: 'trial' }).first();
  const isSameTrial = trial !== null && [purchaseId, replaces].includes(trial.purchaseId);
  const terms = termsOf(subscription, user.trialEndsAt === null || isSameTrial, now);
  const row = { ...check, ...terms, userId: user.id };

  // Of two accounts that claim a new purchase at once, the second waits here and is then refused.
  await Entitlement.createAndCount([row], { onConflict: 'skip' });
  if ((await ownerOf(tx, purchaseId, subscription)) !== user.id) {
    throw new ApiError('purchase_belongs_to_another');
  }

  const stored = (await Entitlement.where({ purchaseId }).forNoKeyUpdate().first()) ?? row;
  const isOvertaken = check.checkedAt < stored.checkedAt && stored.checkedAt <= now;
  if (isOvertaken || stored.state === 'replaced') return stored.state;
  await Entitlement.where({ purchaseId }).updateAndCount(row);
  if (stored.userId !== user.id) await announce(tx, 'user', [stored.userId]);

  if (terms.source === 'trial') {
    await User.where({ id: user.id }).updateAndCount({ trialEndsAt: terms.periodEndsAt });
  }
  if (replaces && givesAccess(terms.state)) {
    // Google may go on calling the old purchase active, so it is marked even if we never saw it.
    const over = {
      state: 'replaced',
      source: 'store',
      expiresAt: NO_ACCESS,
      nextCheckAt: null,
    } as const;
    const replaced = await Entitlement.upsert({
      create: { ...row, ...over, purchaseId: replaces },
      update: over,
    });
    if (replaced.userId !== user.id) await announce(tx, 'user', [replaced.userId]);
  }
  return terms.state;
}
