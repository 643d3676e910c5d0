import { tierOfProduct } from '@fmp/contract/entitlements';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Subscription } from '../../ports/store.ts';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

const STATES: Record<string, Subscription['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'hold',
  SUBSCRIPTION_STATE_PAUSED: 'hold',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

/** An item without an order is a deferred change of plan, and is not owned yet. */
function ownedUntil({ latestSuccessfulOrderId, expiryTime }: LineItem): number {
  return latestSuccessfulOrderId && expiryTime ? Date.parse(expiryTime) : 0;
}

export function toSubscription(purchase: Purchase): Subscription | null {
  const [item] = (purchase.lineItems ?? []).toSorted((a, b) => ownedUntil(b) - ownedUntil(a));
  const tier = tierOfProduct(item?.productId);
  if (!item || !tier) return null;

  // Subscribing again inside the Play Store names the buyer only through the expired purchase.
  const earlier = purchase.outOfAppPurchaseContext;
  const buyer = purchase.externalAccountIdentifiers ?? earlier?.expiredExternalAccountIdentifiers;
  const isReplaced = purchase.canceledStateContext?.replacementCancellation != null;
  return {
    tier,
    state: STATES[purchase.subscriptionState ?? ''] ?? (isReplaced ? 'replaced' : 'ended'),
    periodEndsAt: new Date(item.expiryTime ?? 0),
    isTrial: item.offerPhase?.freeTrial != null,
    isTest: purchase.testPurchase != null,
    buyerId: buyer?.obfuscatedExternalAccountId ?? undefined,
    replaces: purchase.linkedPurchaseToken ?? earlier?.expiredPurchaseToken ?? undefined,
  };
}
