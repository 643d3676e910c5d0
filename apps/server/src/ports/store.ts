import type { PaidTier, SubscriptionState } from '@fmp/contract/entitlements';

/** A subscription as its store sees it now. */
export interface Subscription {
  tier: PaidTier;
  state: SubscriptionState;
  /** The end of the paid period, trial or grace. */
  periodEndsAt: Date;
  isTrial: boolean;
  isTest: boolean;
  /** The user id that the app gave the store when buying. */
  buyerId?: string;
  /** The purchase that this one takes over from. */
  replaces?: string;
  /** Present while the store is waiting to hear that the plan was delivered. */
  acknowledge?: () => Promise<void>;
}

/** Each call throws `store_unavailable` when the store cannot tell. */
export interface Store {
  /** The lasting id of the purchase behind a receipt, or null for a bad receipt. */
  purchaseOfReceipt(token: string): Promise<string | null>;
  /** Null for a genuine notification that is about no subscription. Throws for a forged one. */
  purchaseOfNotification(payload: string, authorization?: string): Promise<string | null>;
  /** Null when the store knows no such subscription to a product of ours. */
  read(purchaseId: string): Promise<Subscription | null>;
}
