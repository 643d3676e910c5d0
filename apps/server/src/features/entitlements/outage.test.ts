import { updateAccount } from '@fmp/contract/account';
import { createAppStoreStandIn } from '@fmp/dev/stand-ins/app-store';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { checkRenewals, dealingsWith, planOf, present } from '@fmp/dev/testing/subscribers';
import { afterEach, describe, expect, test, vi } from 'vitest';

const api = await backendForFile();
const apple = createAppStoreStandIn(api.services);
api.services.stores.apple = apple.adapter;

const answering = (status, body) => (_request, response) => response.status(status).json(body);

describe.each([
  ['Google Play', api.play],
  ['the App Store', apple],
])('when %s is in trouble', (_, store) => {
  const { buy, befall } = dealingsWith(store, api);
  afterEach(() => {
    store.trouble = undefined;
  });

  test.each([401, 429, 500])(
    'its %i asks the app and the notifier to try again',
    async (status) => {
      const user = await api.signIn();
      const id = await store.sell({ tier: 'vip', userId: user.id });
      const receipt = await store.receipt(id);

      store.trouble = answering(status, {});
      await expect(present(user, receipt)).rejects.toMatchObject({ code: 'store_unavailable' });
      expect((await befall(id, 'renew')).status).toBe(503);
      store.trouble = undefined;

      expect(await present(user, receipt)).toBe('renewing');
    },
  );

  test('a plan that is due to renew stands for a day more, and returns with the store', async () => {
    const user = await api.signIn();
    const id = await buy(user, { tier: 'vip' });
    store.trouble = answering(503, {});
    api.clock.advance({ days: 30 });
    await store.apply(id, 'renew');

    for (const plan of ['vip', 'vip', 'free']) {
      await checkRenewals(api);
      expect(await planOf(user)).toBe(plan);
      api.clock.advance({ hours: 23 });
    }
    store.trouble = undefined;
    await checkRenewals(api);
    expect(await planOf(user)).toBe('vip');
  });

  test('denying a purchase that it once confirmed does not end the plan early', async () => {
    const user = await api.signIn();
    await befall(await buy(user, { tier: 'premium' }), 'cancel');
    store.trouble = answering(404, { errorCode: 4040010 });

    api.clock.advance({ days: 29 });
    await checkRenewals(api);
    expect(await planOf(user)).toBe('premium');
    api.clock.advance({ days: 1 });
    await checkRenewals(api);
    const row = await api.db.orm.public.Entitlement.where({ userId: user.id }).first();
    expect(row).toMatchObject({ state: 'ended', nextCheckAt: null });
  });

  test("hanging holds neither the user's lock nor the database's connections", async () => {
    const user = await api.signIn();
    const receipt = await store.receipt(await buy(user, { tier: 'premium' }));
    store.trouble = vi.fn();

    const waiting = Promise.allSettled(Array.from({ length: 12 }, () => present(user, receipt)));
    await vi.waitFor(() => expect(store.trouble).toHaveBeenCalledTimes(12), 30_000);
    const change = user.call(updateAccount, { body: { locale: 'tr' } });

    expect(await Promise.race([change, waiting])).toMatchObject({ locale: 'tr', plan: 'premium' });
    expect((await waiting).map(({ reason }) => reason.status)).toEqual(Array(12).fill(503));
  });
});
