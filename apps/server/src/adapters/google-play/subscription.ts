import { tierOfProduct } from '@fmp/contract/entitlements';
import { Instant } from '@fmp/contract/primitives';
import * as v from 'valibot';
import type { Subscription } from '../../ports/store.ts';

const OptionalString = v.nullish(v.string());
const OptionalObject = v.nullish(v.object({}));
const Buyer = v.nullish(v.object({ obfuscatedExternalAccountId: OptionalString }));

const LineItem = v.object({
  productId: OptionalString,
  expiryTime: v.nullish(Instant),
  latestSuccessfulOrderId: OptionalString,
  offerPhase: v.nullish(v.object({ freeTrial: OptionalObject })),
});
type LineItem = v.InferOutput<typeof LineItem>;

/** The fields of `SubscriptionPurchaseV2` that are read. Google's client validates none. */
export const Purchase = v.object({
  subscriptionState: v.string(),
  acknowledgementState: OptionalString,
  lineItems: v.array(LineItem),
  linkedPurchaseToken: OptionalString,
  externalAccountIdentifiers: Buyer,
  outOfAppPurchaseContext: v.nullish(
    v.object({ expiredPurchaseToken: OptionalString, expiredExternalAccountIdentifiers: Buyer }),
  ),
  canceledStateContext: v.nullish(v.object({ replacementCancellation: OptionalObject })),
  testPurchase: OptionalObject,
});
type Purchase = v.InferOutput<typeof Purchase>;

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
  const [item] = purchase.lineItems.toSorted((a, b) => ownedUntil(b) - ownedUntil(a));
  const tier = tierOfProduct(item?.productId);
  if (!item || !tier) return null;

  // Subscribing again inside the Play Store names the buyer only through the expired purchase.
  const earlier = purchase.outOfAppPurchaseContext;
  const buyer = purchase.externalAccountIdentifiers ?? earlier?.expiredExternalAccountIdentifiers;
  const isReplaced = purchase.canceledStateContext?.replacementCancellation != null;
  return {
    tier,
    state: STATES[purchase.subscriptionState] ?? (isReplaced ? 'replaced' : 'ended'),
    periodEndsAt: new Date(item.expiryTime ?? 0),
    isTrial: item.offerPhase?.freeTrial != null,
    isTest: purchase.testPurchase != null,
    buyerId: buyer?.obfuscatedExternalAccountId ?? undefined,
    replaces: purchase.linkedPurchaseToken ?? earlier?.expiredPurchaseToken ?? undefined,
  };
}
