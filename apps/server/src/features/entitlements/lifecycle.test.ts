import { getEntitlements } from '@fmp/contract/entitlements';
import { getRewardOffer } from '@fmp/contract/rewards';
import { trackMatch } from '@fmp/contract/tracking';
import { createAppStoreStandIn } from '@fmp/dev/stand-ins/app-store';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { checkRenewals, dealingsWith, planOf, present } from '@fmp/dev/testing/subscribers';
import { describe, expect, test } from 'vitest';
import { syncPurchase } from './sync.ts';

const api = await backendForFile();
const apple = createAppStoreStandIn(api.services);
api.services.stores.apple = apple.adapter;

const subscriptionOf = async (user) => (await user.call(getEntitlements)).subscription;

describe.each([
  ['Google Play', api.play],
  ['the App Store', apple],
])('with %s', (_, store) => {
  const { buy, befall } = dealingsWith(store, api);

  test('a trial becomes Premium, renews, moves up at once and down at its renewal', async () => {
    const user = await api.signIn();
    const trial = await buy(user, { tier: 'premium', withTrial: true });
    expect(await planOf(user)).toBe('trial');

    api.clock.advance({ days: 3 });
    await befall(trial, 'renew');
    expect(await planOf(user)).toBe('premium');
    api.clock.advance({ days: 30 });
    await befall(trial, 'renew');
    expect(await subscriptionOf(user)).toMatchObject({ periodEndsAt: '2027-03-13T15:10:00.000Z' });

    await buy(user, { tier: 'vip' });
    expect(await planOf(user)).toBe('vip');
    const downgrade = await buy(user, { tier: 'premium' });
    expect(await planOf(user)).toBe('vip');
    api.clock.advance({ days: 30 });
    await befall(downgrade, 'renew');
    expect(await planOf(user)).toBe('premium');
  });

  test('a cancelled plan lasts to the very end of what was paid for', async () => {
    const user = await api.signIn();
    await befall(await buy(user, { tier: 'vip' }), 'cancel');

    api.clock.advance({ days: 30, seconds: -1 });
    expect(await subscriptionOf(user)).toMatchObject({ tier: 'vip', state: 'cancelled' });
    expect(await planOf(user)).toBe('vip');
    api.clock.advance({ seconds: 1 });
    expect(await planOf(user)).toBe('free');
  });

  test('a plan stands in grace, stops on hold, returns when paid and ends when refunded', async () => {
    const user = await api.signIn();
    const id = await buy(user, { tier: 'premium' });
    api.clock.advance({ days: 30 });

    for (const [event, plan, state] of [
      ['grace', 'premium', 'grace'],
      ['hold', 'free', 'hold'],
      ['renew', 'premium', 'renewing'],
      ['refund', 'free', undefined],
    ]) {
      await befall(id, event);
      api.clock.advance({ days: 2 });
      expect([await planOf(user), (await subscriptionOf(user))?.state]).toEqual([plan, state]);
    }
  });

  test('notifications that repeat and come out of order leave the latest state', async () => {
    const user = await api.signIn();
    const id = await buy(user, { tier: 'vip' });
    const newestFirst = [];
    for (const event of ['grace', 'renew', 'refund']) {
      await store.apply(id, event);
      newestFirst.unshift(await store.notification(api.url, id));
    }

    for (const notification of newestFirst) {
      const replies = await Promise.all([fetch(notification.clone()), fetch(notification)]);
      expect(replies.map(({ status }) => status)).toEqual([204, 204]);
      expect(await planOf(user)).toBe('free');
    }
  });

  test('a purchase that the app never presented arrives by notification', async () => {
    const user = await api.signIn();

    await fetch(
      await store.notification(api.url, await store.sell({ tier: 'vip', userId: user.id })),
    );

    expect(await planOf(user)).toBe('vip');
  });

  test('the scheduled check finds a renewal and a refund that were never notified', async () => {
    const user = await api.signIn();
    const id = await buy(user, { tier: 'premium' });

    api.clock.advance({ days: 30 });
    await store.apply(id, 'renew');
    await checkRenewals(api);
    api.clock.advance({ days: 1 });
    expect(await planOf(user)).toBe('premium');
    await store.apply(id, 'refund');
    await checkRenewals(api);
    expect(await planOf(user)).toBe('free');
  });

  test('an old Premium receipt neither undoes an upgrade nor outlives its refund', async () => {
    const user = await api.signIn();
    const old = await store.receipt(await buy(user, { tier: 'premium' }));
    const vip = await buy(user, { tier: 'vip' });

    await present(user, old);
    expect(await planOf(user)).toBe('vip');
    await befall(vip, 'refund');
    await present(user, old);
    expect(await planOf(user)).toBe('free');
  });

  test("restoring another account's purchase says so, and changes neither", async () => {
    const [buyer, other] = [await api.signIn(), await api.signIn()];
    const receipt = await store.receipt(await buy(buyer, { tier: 'vip' }));

    await expect(present(other, receipt)).rejects.toMatchObject({
      code: 'purchase_belongs_to_another',
    });

    expect([await planOf(buyer), await planOf(other)]).toEqual(['vip', 'free']);
  });

  test('of several accounts that claim an unowned purchase at once, one gets it', async () => {
    const users = await Promise.all(Array.from({ length: 4 }, () => api.signIn()));
    const receipt = await store.receipt(await store.sell({ tier: 'vip' }));

    const claims = await Promise.allSettled(users.map((user) => present(user, receipt)));

    expect(claims.filter(({ reason }) => reason?.status === 409)).toHaveLength(3);
    expect((await Promise.all(users.map(planOf))).sort()).toEqual(['free', 'free', 'free', 'vip']);
  });

  test('an account has one trial: a second gives nothing until it is paid for', async () => {
    const user = await api.signIn();
    expect((await user.call(getEntitlements)).trialOffered).toBe(true);
    await befall(await buy(user, { tier: 'premium', withTrial: true }), 'lapse');
    expect((await user.call(getEntitlements)).trialOffered).toBe(false);

    const second = await buy(user, { tier: 'premium', withTrial: true });
    expect(await present(user, await store.receipt(second))).toBe('pending');
    expect(await planOf(user)).toBe('free');
    await befall(second, 'renew');
    expect(await planOf(user)).toBe('premium');
  });

  test('a lapse untracks the oldest matches beyond the Free limit', async () => {
    const user = await api.signIn();
    const id = await buy(user, { tier: 'premium' });
    const matchIds = await storeMatches(
      api.services,
      ['A', 'B', 'C', 'D', 'E'].map((home) => ({ home, away: id, kickoffAt: '2027-01-10T12:00Z' })),
    );
    for (const matchId of matchIds) {
      api.clock.advance({ seconds: 1 });
      await user.call(trackMatch, { params: { id: matchId } });
    }

    await befall(id, 'lapse');

    const kept = await api.db.orm.public.TrackedMatch.where({ userId: user.id }).all();
    expect(new Set(kept.map(({ matchId }) => matchId))).toEqual(new Set(matchIds.slice(2)));
  });
});

test('an upgrade from another account ends the replaced plan immediately', async () => {
  const [firstUser, secondUser] = [await api.signIn(), await api.signIn()];
  const replaces = await dealingsWith(api.play, api).buy(firstUser, { tier: 'premium' });
  expect(await planOf(firstUser)).toBe('premium');
  const purchaseId = await api.play.sell({ tier: 'vip', userId: secondUser.id });
  const upgrade = { ...(await api.play.adapter.read(purchaseId)), replaces };
  const stores = { google: { ...api.play.adapter, read: async () => upgrade } };

  await syncPurchase({ ...api.services, stores }, { store: 'google', purchaseId });

  // Unlike the account, the offer depends on the cached plan.
  expect((await firstUser.call(getRewardOffer)).hasVideos).toBe(true);
});
