import { givesAccess, type StoreId, type SubscriptionState } from '@fmp/contract/entitlements';
import type { Row } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getStackTraces } from '../../http/error-handler.ts';
import type { Store } from '../../ports/store.ts';
import type { Services } from '../../services.ts';
import { changeUser } from '../account/locked-user.ts';
import { trimToCurrentPlan } from '../tracking/tracked.ts';
import { ownerOf } from './owner.ts';
import { saveSubscription } from './save.ts';

export type StoreServices = Pick<Services, 'db' | 'changes' | 'clock' | 'log' | 'stores'>;

export function storeOf({ stores }: Pick<Services, 'stores'>, id: StoreId): Store {
  const store = stores[id];
  if (!store) throw new ApiError('store_unavailable', { detail: 'This store is not set up' });
  return store;
}

/**
 * Brings a purchase's entitlement into line with its store, and gives its state. Receipts,
 * notifications and the renewal check are all only prompts to do this, so their order cannot matter.
 * Null means that the store does not know the purchase, or that nobody owns or claims it.
 */
export async function syncPurchase(
  services: StoreServices,
  { store, purchaseId }: Pick<Row<'Entitlement'>, 'store' | 'purchaseId'>,
  claimantId?: string,
): Promise<SubscriptionState | null> {
  const { db, clock, log } = services;
  const check = { store, purchaseId, checkedAt: clock.now() };
  // The store is asked outside the transaction, so a slow one holds no lock or connection.
  const subscription = await storeOf(services, store).read(purchaseId);
  if (!subscription) return null;
  const userId = claimantId ?? (await ownerOf(db, purchaseId, subscription));
  if (!userId) return null;

  const state = await changeUser(services, userId, async (locked) => {
    const saved = await saveSubscription(locked, check, subscription);
    await trimToCurrentPlan(locked);
    return saved;
  });

  if (givesAccess(subscription.state)) {
    await subscription.acknowledge?.().catch((error: unknown) => {
      log.warn({ store, stacks: getStackTraces(error) }, 'purchase not acknowledged yet');
    });
  }
  return state;
}
