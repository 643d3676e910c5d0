import { getAccount } from '@fmp/contract/account';
import { refreshSession, signInWithGoogle, signOut } from '@fmp/contract/auth';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { createClient } from '@fmp/dev/testing/client';
import { describe, expect, test } from 'vitest';

const api = await backendForFile();

const me = (token) => createClient(api.url, async () => token).call(getAccount);
const refresh = ({ refreshToken }) =>
  api.anonymous.call(refreshSession, { body: { refreshToken } });
const signInWith = (body) =>
  api.anonymous.call(signInWithGoogle, {
    body: { adult: true, locale: 'tr', timeZone: 'Europe/Istanbul', ...body },
  });

describe('signing in', () => {
  test('a new account gets one credit, and its 18+ confirmation is recorded', async () => {
    const tokens = await signInWith({ idToken: await api.google.sign({ sub: 'first' }) });

    expect(await me(tokens.accessToken)).toMatchObject({
      plan: 'free',
      credits: 1,
      locale: 'tr',
      today: { resetsAt: '2027-01-09T21:00:00.000Z' },
    });
    const user = await api.db.orm.public.User.first({ id: tokens.userId });
    expect(user.adultConfirmedAt).toEqual(api.clock.now());
  });

  test('simultaneous first sign-ins make one account with one credit', async () => {
    const users = await Promise.all(
      Array.from({ length: 8 }, () => api.signIn({ googleSub: 'twice' })),
    );

    expect(new Set(users.map((user) => user.id)).size).toBe(1);
    expect((await users[0].call(getAccount)).credits).toBe(1);
  });

  test.each([
    [{ adult: false }, 'body.adult'],
    [{ timeZone: 'Mars/Olympus' }, 'body.timeZone'],
  ])('%o is refused by field', async (fault, field) => {
    const idToken = await api.google.sign({ sub: 'refused' });

    await expect(signInWith({ idToken, ...fault })).rejects.toMatchObject({ status: 400, field });
    expect(await api.db.orm.public.User.where({ googleSub: 'refused' }).first()).toBeNull();
  });

  test("another app's token is rejected", async () => {
    const idToken = await api.google.sign({ sub: 'other', aud: 'another-app' });

    await expect(signInWith({ idToken })).rejects.toMatchObject({ code: 'sign_in_rejected' });
  });
});

describe('a session', () => {
  test('has an access token that lasts 15 minutes, and a refresh that renews it', async () => {
    const { tokens } = await api.signIn();
    await me(tokens.accessToken);
    api.clock.advance({ minutes: 15 });

    await expect(me(tokens.accessToken)).rejects.toMatchObject({ code: 'unauthorized' });
    expect((await me((await refresh(tokens)).accessToken)).id).toBe(tokens.userId);
  });

  test('does not take one kind of token for the other', async () => {
    const { tokens } = await api.signIn();

    await expect(me(tokens.refreshToken)).rejects.toMatchObject({ status: 401 });
    await expect(refresh({ refreshToken: tokens.accessToken })).rejects.toMatchObject({
      status: 401,
    });
  });

  test('ends after 90 idle days', async () => {
    const { tokens } = await api.signIn();
    api.clock.advance({ days: 90 });

    await expect(refresh(tokens)).rejects.toMatchObject({ code: 'session_ended' });
  });

  test("is evicted, if least recently used, by its user's 21st session", async () => {
    const devices = [];
    for (let count = 0; count < 21; count++) {
      devices.push(await api.signIn({ googleSub: 'many devices' }));
      api.clock.advance({ seconds: 1 });
    }

    await expect(devices[0].call(getAccount)).rejects.toMatchObject({ status: 401 });
    expect((await devices[1].call(getAccount)).id).toBe(devices[0].id);
  });

  test('survives two refreshes that race', async () => {
    const { tokens } = await api.signIn();
    const [first, second] = await Promise.all([refresh(tokens), refresh(tokens)]);

    expect(first.refreshToken).toBe(second.refreshToken);
    expect(first.refreshToken).not.toBe(tokens.refreshToken);
  });

  test('ends for both holders when a used refresh token comes back later', async () => {
    const { tokens } = await api.signIn();
    const renewed = await refresh(tokens);
    api.clock.advance({ minutes: 3 });

    await expect(refresh(tokens)).rejects.toMatchObject({ code: 'session_ended' });
    await expect(refresh(renewed)).rejects.toMatchObject({ code: 'session_ended' });
    await expect(me(renewed.accessToken)).rejects.toMatchObject({ status: 401 });
  });

  test("ends at once on sign-out, and leaves the user's other device alone", async () => {
    const phone = await api.signIn({ googleSub: 'two devices' });
    const tablet = await api.signIn({ googleSub: 'two devices' });
    await phone.call(getAccount);

    await api.anonymous.call(signOut, { body: { refreshToken: phone.tokens.refreshToken } });

    await expect(phone.call(getAccount)).rejects.toMatchObject({ status: 401 });
    expect((await tablet.call(getAccount)).id).toBe(phone.id);
  });
});
