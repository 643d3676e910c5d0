import type { PaidTier, Receipt, StoreId, SubscriptionState } from '@fmp/contract/entitlements';

export interface Product {
  tier: PaidTier;
  /** For a month, as the store words it in the user's currency. */
  price: string;
  /** Present when the store would give this user a free trial. */
  trialDays?: number;
}

export interface Order {
  tier: PaidTier;
  userId: string;
  withTrial: boolean;
}

/** Has our server check a receipt. A purchase is completed only after this has resolved. */
export type Verify = (receipt: Receipt) => Promise<SubscriptionState>;

/** A refusal or failure in the store's own words. */
export class StoreError extends Error {}

export interface Billing {
  store: StoreId;
  listProducts(): Promise<Product[]>;
  /** Buys a plan, in place of any current one. Gives null if the user backed out. */
  purchase(order: Order, verify: Verify): Promise<SubscriptionState | null>;
  /** Verifies what the phone's store account holds. The store may ask for its password. */
  restore(verify: Verify): Promise<SubscriptionState[]>;
  /** Quietly verifies purchases that were cut short or complete later, until it is stopped. */
  recover(verify: Verify): () => void;
  /** Opens the store's own page, where a subscription is changed or cancelled. */
  manage(tier: PaidTier): Promise<void>;
}
