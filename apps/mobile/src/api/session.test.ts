import { getAccount } from '@fmp/contract/account';
import { refreshSession } from '@fmp/contract/auth';
import { AxiosError } from 'axios';
import { createSession } from './session';

const userId = '2f1d7a52-52d5-4c0e-9d0b-5a0f0b7b6c11';
const expired = { userId, accessToken: 'old', refreshToken: 'first' };
const renewed = { userId, accessToken: 'new', refreshToken: 'second' };

const refusal = (code) =>
  Object.assign(new AxiosError(code), { response: { data: { error: { code } } } });

async function restoredSession(refresh, secret = JSON.stringify(expired)) {
  const store = {
    secret,
    read: async () => store.secret,
    write: async (next) => void (store.secret = next),
    clear: async () => void (store.secret = null),
  };
  const session = createSession(async (endpoint, _request, token) => {
    if (endpoint === refreshSession) return refresh(session);
    if (token !== 'new') throw refusal('unauthorized');
    return 'the account';
  }, store);
  await session.restore();
  return { session, store, call: () => session.call(getAccount, {}) };
}

test('parallel calls with an expired token share one silent refresh', async () => {
  const refresh = jest.fn(async () => renewed);
  const { store, call } = await restoredSession(refresh);

  expect(await Promise.all([call(), call(), call()])).toEqual(Array(3).fill('the account'));
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(JSON.parse(store.secret)).toEqual(renewed);
});

test.each([
  ['a 503', refusal('unavailable'), userId],
  ['a timeout', new AxiosError('timeout'), userId],
  ['a rejection', refusal('session_ended'), null],
])('a refresh that meets %s signs out only if the server said so', async (_, error, signedIn) => {
  const { session, store, call } = await restoredSession(() => Promise.reject(error));

  await expect(call()).rejects.toBeInstanceOf(AxiosError);
  expect(session.userId()).toBe(signedIn);
  expect(store.secret !== null).toBe(signedIn !== null);
});

test('a refresh that lands after sign-out does not sign the user back in', async () => {
  const { session, store, call } = await restoredSession(async (own) => {
    await own.signOut();
    return renewed;
  });

  await expect(call()).rejects.toThrow('unauthorized');
  expect([session.userId(), store.secret]).toEqual([null, null]);
});

test('a damaged key store entry counts as signed out', async () => {
  const { session } = await restoredSession(() => renewed, '{"userId":');

  expect(session.userId()).toBeNull();
});
