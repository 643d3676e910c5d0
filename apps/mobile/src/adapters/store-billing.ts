import {
  givesAccess,
  PRODUCT_IDS,
  type SubscriptionState,
  tierOfProduct,
} from '@fmp/contract/entitlements';
import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  type RequestSubscriptionPropsByPlatforms,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import { type Billing, type Order, StoreError, type Verify } from '../ports/billing';
import { fetchStoreProducts } from './store-products';

interface Failure {
  code?: string;
  message: string;
}

function asStoreError({ message }: Failure): never {
  throw new StoreError(message);
}

async function heldPlans(): Promise<Purchase[]> {
  return (await getAvailablePurchases()).filter(({ productId }) => tierOfProduct(productId));
}

async function requestFor(
  { tier, userId, withTrial }: Order,
  current?: Purchase,
): Promise<RequestSubscriptionPropsByPlatforms> {
  const sku = PRODUCT_IDS[tier];
  const product = (await fetchStoreProducts()).find((listed) => listed.tier === tier);
  const offerToken = product?.offerTokens?.[withTrial ? 'trial' : 'regular'];
  return {
    apple: { sku, appAccountToken: userId },
    google: {
      skus: [sku],
      obfuscatedAccountId: userId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : undefined,
      // Unless it is told which plan to replace, Google Play bills for both.
      purchaseToken: current?.purchaseToken,
      subscriptionProductReplacementParams: current && {
        oldProductId: current.productId,
        replacementMode: tier === 'vip' ? 'charge-prorated-price' : 'deferred',
      },
    },
  };
}

/** Shows the store's sheet. Its outcome comes through the listeners, not from the request. */
async function checkOut(
  request: RequestSubscriptionPropsByPlatforms,
  isAnswer: (purchase: Purchase) => boolean,
): Promise<Purchase | 'pending' | null> {
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((purchase) => isAnswer(purchase) && resolve(purchase), {
          dedupeTransactionIOS: false,
        }),
        purchaseErrorListener(reject),
      );
      requestPurchase({ type: 'subs', request }).catch(reject);
    });
  } catch (error) {
    const { code } = error as Failure;
    if (code === ErrorCode.UserCancelled) return null;
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
    throw error;
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

export function storeBilling(androidPackageName: string): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  /** Connecting again costs nothing, and mends a connection that the store has dropped. */
  function inStore<Result>(work: () => Promise<Result>): Promise<Result> {
    return initConnection().then(work).catch(asStoreError);
  }

  async function complete(purchase: Purchase, verify: Verify): Promise<SubscriptionState> {
    const state = await verify({ store, token: purchase.purchaseToken ?? '' });
    if (purchase.purchaseState === 'purchased') {
      // The plan is already granted, and an unfinished purchase comes back at the next launch.
      await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
    }
    return state;
  }

  async function completeHeld(verify: Verify): Promise<SubscriptionState[]> {
    return Promise.all((await inStore(heldPlans)).map((purchase) => complete(purchase, verify)));
  }

  return {
    store,
    listProducts: () => inStore(fetchStoreProducts),

    async purchase(order, verify) {
      const sku = PRODUCT_IDS[order.tier];
      const held = (await inStore(heldPlans)).find(
        ({ purchaseState }) => purchaseState === 'purchased',
      );
      // This rejects if the plan is another account's, before anything is charged or replaced.
      const heldState = held && (await complete(held, verify));
      const current = heldState && givesAccess(heldState) ? held : undefined;
      if (heldState && current?.productId === sku) return heldState;

      // A downgrade waits for the renewal, so the store answers it with the present plan.
      const isDowngrade = current !== undefined && order.tier === 'premium';
      const outcome = await inStore(async () =>
        checkOut(
          await requestFor(order, current),
          ({ productId }) => isDowngrade || productId === sku,
        ),
      );
      return outcome === null || outcome === 'pending' ? outcome : complete(outcome, verify);
    },

    async restore(verify) {
      await inStore(() => restorePurchases());
      return completeHeld(verify);
    },

    recover(verify) {
      const listener = purchaseUpdatedListener((purchase) => {
        complete(purchase, verify).catch(() => {});
      });
      completeHeld(verify).catch(() => {});
      return () => listener.remove();
    },

    manage: (tier) =>
      inStore(() =>
        deepLinkToSubscriptions({
          skuAndroid: PRODUCT_IDS[tier],
          packageNameAndroid: androidPackageName,
        }),
      ),
  };
}
