import { notifyFromApple } from '@fmp/contract/entitlements';
import { createAppStoreStandIn } from '@fmp/dev/stand-ins/app-store';
import { createAppleSigner } from '@fmp/dev/stand-ins/apple-signer';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { dealingsWith, planOf, present } from '@fmp/dev/testing/subscribers';
import { decodeJwt } from 'jose';
import { expect, test, vi } from 'vitest';

const api = await backendForFile();
const apple = createAppStoreStandIn(api.services, 'Sandbox');
api.services.stores.apple = apple.adapter;
const impostor = createAppleSigner();
const { buy } = dealingsWith(apple, api);

test("a reviewer's sandbox purchase gives the plan, and is recorded as a test", async () => {
  const user = await api.signIn();
  const id = await buy(user, { tier: 'vip' });

  expect(await planOf(user)).toBe('vip');
  expect(await api.db.orm.public.Entitlement.where({ userId: user.id }).first()).toMatchObject({
    purchaseId: `Sandbox:${id}`,
    isTest: true,
  });
});

test.each([
  ['under another root', impostor, {}],
  ['for an environment that needs no signature', impostor, { environment: 'Xcode' }],
  ['for another app', apple, { bundleId: 'other.app' }],
])('a receipt signed %s is invalid', async (_, signer, changes) => {
  const user = await api.signIn();
  const genuine = await apple.receipt(await apple.sell({ tier: 'vip', userId: user.id }));
  const token = await signer.sign({ ...decodeJwt(genuine.token), ...changes });

  await expect(present(user, { store: 'apple', token })).rejects.toMatchObject({
    code: 'purchase_invalid',
  });
});

test.each([
  ['Apple', 204, apple],
  ['anybody else', 400, impostor],
])('a test notification signed by %s is answered %i', async (_, status, signer) => {
  const signedPayload = await signer.sign({
    notificationType: 'TEST',
    data: { environment: 'Sandbox', bundleId: 'example.standin' },
  });

  expect((await api.anonymous.send(notifyFromApple, { body: { signedPayload } })).status).toBe(
    status,
  );
});

test('a subscription follows the account that last paid for it on that Apple ID', async () => {
  const [first, second] = [await api.signIn(), await api.signIn()];
  const id = await buy(first, { tier: 'premium' });
  const current = await apple.adapter.read(`Sandbox:${id}`);
  vi.spyOn(apple.adapter, 'read').mockResolvedValueOnce({
    ...current,
    tier: 'vip',
    buyerId: second.id,
  });

  await present(second, await apple.receipt(id));

  expect([await planOf(first), await planOf(second)]).toEqual(['free', 'vip']);
});

test('a slow answer from before a refund does not undo it', async () => {
  const user = await api.signIn();
  const id = await buy(user, { tier: 'vip' });
  const before = await apple.adapter.read(`Sandbox:${id}`);
  vi.spyOn(apple.adapter, 'read').mockImplementationOnce(async () => {
    api.clock.advance({ seconds: 1 });
    await dealingsWith(apple, api).befall(id, 'refund');
    return before;
  });

  expect(await present(user, await apple.receipt(id))).toBe('ended');
  expect(await planOf(user)).toBe('free');
});
