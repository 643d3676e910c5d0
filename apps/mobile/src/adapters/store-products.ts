import { PAID_TIERS, PRODUCT_IDS } from '@fmp/contract/entitlements';
import { Duration } from 'luxon';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'react-native-iap';
import type { Product } from '../ports/billing';

interface StoreProduct extends Product {
  /** Google Play is told which offer to sell. The App Store decides by itself. */
  offerTokens?: { regular?: string | null; trial?: string | null };
}
type Terms = Omit<StoreProduct, 'tier'>;

function phasesOf(offer?: SubscriptionOffer): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

/** Google lists only the offers that this user can have. The base plan is the one with one phase. */
function googleTerms({ subscriptionOffers, displayPrice }: ProductSubscriptionAndroid): Terms {
  const regular = subscriptionOffers.find((offer) => phasesOf(offer).length === 1);
  const trial = subscriptionOffers.find((offer) => phasesOf(offer)[0]?.priceAmountMicros === '0');
  const [freePhase] = phasesOf(trial);
  return {
    price: phasesOf(regular)[0]?.formattedPrice ?? displayPrice,
    trialDays: freePhase && Duration.fromISO(freePhase.billingPeriod).as('days'),
    offerTokens: { regular: regular?.offerTokenAndroid, trial: trial?.offerTokenAndroid },
  };
}

async function appleTerms(product: ProductSubscriptionIOS): Promise<Terms> {
  const { displayPrice: price, subscriptionGroupIdIOS: group } = product;
  const period = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  )?.period;
  if (!period || period.unit === 'unknown' || !group) return { price };
  if (!(await isEligibleForIntroOfferIOS(group))) return { price };
  return { price, trialDays: Duration.fromObject({ [period.unit]: period.value }).as('days') };
}

export async function fetchStoreProducts(): Promise<StoreProduct[]> {
  const listed = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' });
  const products: StoreProduct[] = [];
  for (const tier of PAID_TIERS) {
    const product = listed?.find(({ id }) => id === PRODUCT_IDS[tier]);
    if (product?.type !== 'subs') continue;
    const terms = product.platform === 'ios' ? await appleTerms(product) : googleTerms(product);
    products.push({ tier, ...terms });
  }
  return products;
}
