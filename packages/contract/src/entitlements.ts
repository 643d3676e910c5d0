import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant } from './primitives.ts';

export const PAID_TIERS = ['premium', 'vip'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

/** The same in both stores. The trial is Premium's introductory offer. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  premium: 'premium_monthly',
  vip: 'vip_monthly',
};

export function tierOfProduct(productId: string | null | undefined): PaidTier | undefined {
  return PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId);
}

export const STORE_IDS = ['google', 'apple'] as const;
const StoreId = v.picklist(STORE_IDS);
export type StoreId = v.InferOutput<typeof StoreId>;

const SubscriptionState = v.picklist([
  'renewing',
  /** Paid up, with renewal switched off. */
  'cancelled',
  /** A renewal failed, and the plan stands while the store tries again. */
  'grace',
  /** Paused, or unpaid beyond any grace. It may come back. */
  'hold',
  /** The first payment has yet to be made. */
  'pending',
  /** Expired or refunded. */
  'ended',
  /** Ended for good by a change of plan. */
  'replaced',
]);
export type SubscriptionState = v.InferOutput<typeof SubscriptionState>;

export function givesAccess(state: SubscriptionState): boolean {
  return state === 'renewing' || state === 'cancelled' || state === 'grace';
}

/** Apple's carry three certificates in each of their nested parts. */
const StoreToken = v.pipe(
  v.string(),
  v.maxLength(60_000),
  v.regex(/^[\w-][\w.-]*$/, 'Expected a token'),
);

/** Google Play's purchase token, or the App Store's signed transaction. */
const Receipt = v.object({ store: StoreId, token: StoreToken });
export type Receipt = v.InferOutput<typeof Receipt>;

const Entitlements = v.object({
  /** The stores whose purchases this server can check. */
  stores: v.array(StoreId),
  /** The operator offers the trial, and the caller has not had it. */
  trialOffered: v.boolean(),
  subscription: v.nullable(
    v.object({
      store: StoreId,
      tier: v.picklist(PAID_TIERS),
      state: SubscriptionState,
      periodEndsAt: Instant,
    }),
  ),
});
export type Entitlements = v.InferOutput<typeof Entitlements>;

export const getEntitlements = endpoint({
  method: 'get',
  path: '/entitlements',
  summary: "The caller's subscription, and what they can buy",
  access: 'user',
  response: Entitlements,
});

export const verifyPurchase = endpoint({
  method: 'post',
  path: '/entitlements/verify',
  summary: "Check a purchase with its store, and bring the caller's plan into line with it",
  access: 'user',
  body: Receipt,
  response: v.object({ state: SubscriptionState }),
  errors: ['purchase_invalid', 'purchase_belongs_to_another', 'store_unavailable'],
});

export const notifyFromGoogle = endpoint({
  method: 'post',
  path: '/entitlements/notifications/google',
  summary: "Google Play's real-time notification, pushed by Pub/Sub with its own bearer token",
  access: 'public',
  body: v.object({ message: v.object({ data: v.optional(v.pipe(v.string(), v.base64()), '') }) }),
  errors: ['invalid_signature', 'store_unavailable'],
});

export const notifyFromApple = endpoint({
  method: 'post',
  path: '/entitlements/notifications/apple',
  summary: 'A signed App Store Server Notification, version 2',
  access: 'public',
  body: v.object({ signedPayload: StoreToken }),
  errors: ['invalid_signature', 'store_unavailable'],
});
