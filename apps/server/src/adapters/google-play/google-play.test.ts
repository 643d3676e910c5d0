import { notifyFromGoogle } from '@fmp/contract/entitlements';
import { PACKAGE_NAME, PUSH } from '@fmp/dev/stand-ins/google-play';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { checkRenewals, dealingsWith, planOf, present } from '@fmp/dev/testing/subscribers';
import { expect, test } from 'vitest';
import { toSubscription } from './subscription.ts';

const api = await backendForFile();
const { play } = api;
const { buy, befall } = dealingsWith(play, api);

const isAcknowledged = async (id) => (await play.find(id)).isAcknowledged;

async function push(notification, claims) {
  const token = await api.google.sign({
    sub: 'pub-sub',
    aud: PUSH.audience,
    email: PUSH.email,
    email_verified: true,
    ...claims,
  });
  const data = btoa(JSON.stringify({ packageName: PACKAGE_NAME, ...notification }));
  const reply = await api.anonymous.send(notifyFromGoogle, {
    body: { message: { data } },
    headers: { authorization: `Bearer ${token}` },
  });
  return reply.status;
}

test('a pending payment gives nothing and is not acknowledged until it is made', async () => {
  const user = await api.signIn();
  const id = await buy(user, { tier: 'vip', isPending: true });
  expect([await planOf(user), await isAcknowledged(id)]).toEqual(['free', false]);

  await befall(id, 'renew');

  expect([await planOf(user), await isAcknowledged(id)]).toEqual(['vip', true]);
});

test('an acknowledgement that fails keeps the plan, and is made good minutes later', async () => {
  const user = await api.signIn();
  play.trouble = (request, response, next) =>
    request.path.endsWith(':acknowledge') ? response.sendStatus(503) : next();
  const id = await buy(user, { tier: 'premium' });
  play.trouble = undefined;
  expect([await planOf(user), await isAcknowledged(id)]).toEqual(['premium', false]);

  api.clock.advance({ minutes: 5 });
  await checkRenewals(api);

  expect(await isAcknowledged(id)).toBe(true);
});

test('the old plan stands while an upgrade is pending, and never returns once it is paid', async () => {
  const user = await api.signIn();
  const old = await buy(user, { tier: 'premium' });
  const upgrade = await buy(user, { tier: 'vip', isPending: true });
  expect(await planOf(user)).toBe('premium');

  await befall(upgrade, 'renew');
  await befall(upgrade, 'refund');

  expect((await play.find(old)).status).toBe('active');
  expect(await present(user, await play.receipt(old))).toBe('replaced');
  expect(await planOf(user)).toBe('free');
});

test("an upgrade leaves no gap when the old plan's end is notified first", async () => {
  const user = await api.signIn();
  const old = await buy(user, { tier: 'premium' });
  const upgrade = await play.sell({ tier: 'vip', userId: user.id });

  await fetch(await play.notification(api.url, old));
  expect(await planOf(user)).toBe('premium');
  await fetch(await play.notification(api.url, upgrade));
  expect(await planOf(user)).toBe('vip');
});

test('a voided purchase ends only if Google also revoked it', async () => {
  const user = await api.signIn();
  const purchaseToken = await buy(user, { tier: 'vip' });

  await push({ voidedPurchaseNotification: { purchaseToken } });
  expect(await planOf(user)).toBe('vip');
  await play.apply(purchaseToken, 'refund');
  await push({ voidedPurchaseNotification: { purchaseToken } });
  expect(await planOf(user)).toBe('free');
});

test.each([
  [{}, 204],
  [{ aud: 'https://elsewhere.example' }, 400],
  [{ email: 'stranger@example.com' }, 400],
  [{ email_verified: false }, 400],
])('a test push whose token differs by %o is answered %i', async (claims, status) => {
  expect(await push({ testNotification: {} }, claims)).toBe(status);
});

test('a token that Google never issued is invalid', async () => {
  await expect(present(await api.signIn(), await play.receipt('made-up'))).rejects.toMatchObject({
    code: 'purchase_invalid',
  });
});

test('a subscription made again in the Play Store names its buyer through the expired one', () => {
  const subscription = toSubscription({
    lineItems: [{ productId: 'vip_monthly' }],
    outOfAppPurchaseContext: {
      expiredPurchaseToken: 'old',
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'user' },
    },
  });

  expect(subscription).toMatchObject({ buyerId: 'user', replaces: 'old' });
});

test('a product that is not one of our plans is no subscription', () => {
  expect(toSubscription({ lineItems: [{ productId: 'coins' }] })).toBeNull();
});
