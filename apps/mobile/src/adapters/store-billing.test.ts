import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { StoreError } from '../ports/billing';
import { storeBilling } from './store-billing';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const phase = (formattedPrice, priceAmountMicros, billingPeriod) => ({
  formattedPrice,
  priceAmountMicros,
  billingPeriod,
});
const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const product = (platform, id, fields) => ({ platform, id, type: 'subs', ...fields });
const MONTH = phase('₺149,99', '149990000', 'P1M');
const PRODUCTS = {
  android: [
    product('android', 'vip_monthly', {
      subscriptionOffers: [offer('vip', phase('₺299,99', '299990000', 'P1M'))],
    }),
    product('android', 'premium_monthly', {
      displayPrice: 'Ücretsiz',
      subscriptionOffers: [
        offer('trial', phase('Ücretsiz', '0', 'P3D'), MONTH),
        offer('base', MONTH),
      ],
    }),
  ],
  ios: [
    product('ios', 'premium_monthly', {
      displayPrice: '4,99 €',
      subscriptionGroupIdIOS: 'plans',
      subscriptionOffers: [
        { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'day', value: 3 } },
      ],
    }),
  ],
};

const bought = (tier, purchaseState = 'purchased') => ({
  productId: `${tier}_monthly`,
  purchaseToken: `${tier}-token`,
  purchaseState,
});
const order = (tier, withTrial = false) => ({ tier, withTrial, userId: 'user' });

function phone(system, held = []) {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', system);
  const channel = (subscribe) => {
    const listeners = new Set();
    subscribe.mockImplementation((listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    return (event) => {
      for (const listener of listeners) listener(event);
    };
  };
  const deliver = channel(iap.purchaseUpdatedListener);
  const fail = channel(iap.purchaseErrorListener);
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue(PRODUCTS[system]);
  iap.getAvailablePurchases.mockResolvedValue(held);
  iap.finishTransaction.mockResolvedValue();
  return {
    billing: storeBilling('example.app'),
    verify: jest.fn().mockResolvedValue('renewing'),
    deliver,
    sheetGives: (...events) =>
      iap.requestPurchase.mockImplementation(async () => {
        for (const event of events) (event.code ? fail : deliver)(event);
      }),
  };
}

const requested = () => iap.requestPurchase.mock.lastCall[0].request;
const finished = () => iap.finishTransaction.mock.calls.map(([{ purchase }]) => purchase);
const settle = () => new Promise(setImmediate);

test("Google Play's price is the base plan's, not the trial's", async () => {
  expect(await phone('android').billing.listProducts()).toMatchObject([
    { tier: 'premium', price: '₺149,99', trialDays: 3 },
    { tier: 'vip', price: '₺299,99', trialDays: undefined },
  ]);
});

test.each([
  [true, 3],
  [false, undefined],
])("the App Store's trial follows eligibility (%s)", async (isEligible, trialDays) => {
  const { billing } = phone('ios');
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

  expect(await billing.listProducts()).toEqual([{ tier: 'premium', price: '4,99 €', trialDays }]);
});

test.each([
  [true, 'trial'],
  [false, 'base'],
])('an order names its buyer and its offer (trial: %s)', async (withTrial, offerToken) => {
  const { billing, verify, sheetGives } = phone('android');
  sheetGives(bought('premium'));

  expect(await billing.purchase(order('premium', withTrial), verify)).toBe('renewing');

  expect(requested()).toMatchObject({
    apple: { sku: 'premium_monthly', appAccountToken: 'user' },
    google: { obfuscatedAccountId: 'user', subscriptionOffers: [{ offerToken }] },
  });
  expect(verify).toHaveBeenCalledWith({ store: 'google', token: 'premium-token' });
  expect(finished()).toEqual([bought('premium')]);
});

test.each([
  ['premium', 'vip', 'charge-prorated-price'],
  ['vip', 'premium', 'deferred'],
])('moving from %s to %s replaces the old plan', async (from, to, replacementMode) => {
  const { billing, verify, sheetGives } = phone('android', [bought(from)]);
  sheetGives(bought('vip'));

  await billing.purchase(order(to), verify);

  expect(requested().google).toMatchObject({
    purchaseToken: `${from}-token`,
    subscriptionProductReplacementParams: { oldProductId: `${from}_monthly`, replacementMode },
  });
});

test('an old transaction that is delivered during an upgrade is not taken for it', async () => {
  const { billing, verify, sheetGives } = phone('ios', [bought('premium')]);
  sheetGives(bought('premium'), bought('vip'));

  await billing.purchase(order('vip'), verify);

  expect(verify).toHaveBeenLastCalledWith({ store: 'apple', token: 'vip-token' });
});

test("nothing is charged for a plan already held, or in place of another account's", async () => {
  const { billing, verify } = phone('android', [bought('premium')]);

  expect(await billing.purchase(order('premium'), verify)).toBe('renewing');
  verify.mockRejectedValue(new Error('belongs to another'));
  await expect(billing.purchase(order('vip'), verify)).rejects.toThrow('belongs to another');

  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

test.each([
  ['backing out', { code: iap.ErrorCode.UserCancelled }, null],
  ['asking for approval', { code: iap.ErrorCode.DeferredPayment }, 'pending'],
  ['paying later', bought('vip', 'pending'), 'pending'],
])('%s is no failure, and finishes nothing', async (_, event, outcome) => {
  const { billing, verify, sheetGives } = phone('android');
  verify.mockResolvedValue('pending');
  sheetGives(event);

  expect(await billing.purchase(order('vip'), verify)).toBe(outcome);
  expect(finished()).toEqual([]);
});

test("a refusal keeps the store's own words", async () => {
  const { billing, verify, sheetGives } = phone('android');
  sheetGives({ code: iap.ErrorCode.BillingUnavailable, message: 'Kart reddedildi' });

  await expect(billing.purchase(order('vip'), verify)).rejects.toStrictEqual(
    new StoreError('Kart reddedildi'),
  );
});

test('a purchase that the server has not accepted stays unfinished until the next launch', async () => {
  const { billing, verify, sheetGives } = phone('android');
  sheetGives(bought('vip'));
  verify.mockRejectedValueOnce(new Error('offline'));
  await expect(billing.purchase(order('vip'), verify)).rejects.toThrow('offline');
  expect(finished()).toEqual([]);

  const relaunched = phone('android', [bought('vip')]);
  relaunched.billing.recover(relaunched.verify);
  await settle();

  expect(finished()).toEqual([bought('vip')]);
});

test('a purchase that completes later is verified, until the user signs out', async () => {
  const { billing, verify, deliver } = phone('ios');
  const stop = billing.recover(verify);

  deliver(bought('premium'));
  stop();
  deliver(bought('vip'));
  await settle();

  expect(finished()).toEqual([bought('premium')]);
});

test('restoring syncs with the store, and verifies only our plans', async () => {
  const { billing, verify } = phone('ios', [bought('coins'), bought('vip')]);

  expect(await billing.restore(verify)).toEqual(['renewing']);
  expect(iap.restorePurchases).toHaveBeenCalled();
});

test('listProducts rejects with a StoreError when the store connection fails', async () => {
  const { billing } = phone('android');
  iap.initConnection.mockRejectedValue(new Error('Billing is unavailable'));

  await expect(billing.listProducts()).rejects.toStrictEqual(
    new StoreError('Billing is unavailable'),
  );
});

test('purchase rejects with a StoreError when requestPurchase itself rejects', async () => {
  const { billing, verify } = phone('android');
  iap.requestPurchase.mockRejectedValue(new Error('No activity'));

  await expect(billing.purchase(order('vip'), verify)).rejects.toStrictEqual(
    new StoreError('No activity'),
  );
});

test("manage opens the store's page for the subscription", async () => {
  await phone('android').billing.manage('vip');

  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'vip_monthly',
    packageNameAndroid: 'example.app',
  });
});
