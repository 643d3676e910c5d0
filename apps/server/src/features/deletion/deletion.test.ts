import { randomUUID } from 'node:crypto';
import { getAccount } from '@fmp/contract/account';
import { createAnalysis } from '@fmp/contract/analyses';
import { refreshSession, signInWithGoogle } from '@fmp/contract/auth';
import { requestDeletion, requestDeletionOnWeb } from '@fmp/contract/deletion';
import { starLeague } from '@fmp/contract/leagues';
import { trackMatch } from '@fmp/contract/tracking';
import { grantPlan } from '@fmp/dev/stand-ins/ready-accounts';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { rowsMentioning } from '@fmp/dev/testing/rows-mentioning';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { dealingsWith, planOf, present } from '@fmp/dev/testing/subscribers';
import { sendCallback, watchVideo } from '@fmp/dev/testing/videos';
import { expect, test } from 'vitest';
import { updateRatings } from '../ratings/update-ratings.ts';
import { deletionJobs } from './jobs.ts';

const api = await backendForFile();
const [purge] = deletionJobs(api.services);

const leave = (user) => user.call(requestDeletion, { body: { confirmed: true } });
const tablesWith = async (text) => Object.keys(await rowsMentioning(api.databaseUrl, text));

async function leaveOnWeb(claims) {
  const idToken = await api.google.sign(claims);
  return api.anonymous.call(requestDeletionOnWeb, { body: { idToken, confirmed: true } });
}

async function purgeAfter(duration) {
  api.clock.advance(duration);
  await purge.run();
}

test('a request must be confirmed, and then signs the user out everywhere', async () => {
  const phone = await api.signIn({ googleSub: 'two devices' });
  const tablet = await api.signIn({ googleSub: 'two devices' });
  expect((await phone.send(requestDeletion, { body: {} })).status).toBe(400);
  await tablet.call(getAccount);

  await leave(phone);

  await expect(tablet.call(getAccount)).rejects.toMatchObject({ status: 401 });
  await expect(api.anonymous.call(refreshSession, { body: tablet.tokens })).rejects.toMatchObject({
    code: 'session_ended',
  });
});

test("seven days after the first request, no row of the user's is left", async () => {
  const [user, bystander] = [await api.signIn({ googleSub: 'leaver' }), await api.signIn()];
  const [matchId] = await storeMatches(api.services, [
    { home: 'A', away: 'B', kickoffAt: '2027-01-10T12:00Z' },
  ]);
  await updateRatings(api.db);
  await sendCallback(api, await watchVideo(api, user));
  const lateCallback = await watchVideo(api, user);
  await grantPlan(api.services, user.id, 'vip');
  await user.call(createAnalysis, { body: { idempotencyKey: randomUUID(), matchId } });
  await user.call(trackMatch, { params: { id: matchId } });
  await user.call(starLeague, {
    params: { id: idOf('l', 'Test League') },
    body: { starred: true },
  });

  await leave(user);
  await purgeAfter({ days: 7, seconds: -1 });
  expect((await tablesWith(user.id)).length).toBeGreaterThanOrEqual(8);
  await leaveOnWeb({ sub: 'leaver' });
  await purgeAfter({ seconds: 1 });

  expect((await sendCallback(api, lateCallback)).status).toBe(200);
  expect([...(await tablesWith(user.id)), ...(await tablesWith('leaver'))]).toEqual([]);
  expect((await bystander.call(getAccount)).credits).toBe(1);
});

test('signing in again can call it off, and brings no new credit', async () => {
  const user = await api.signIn({ googleSub: 'undecided', credits: 0 });
  await leave(user);
  const idToken = await api.google.sign({ sub: 'undecided' });
  const signIn = (cancelDeletion) =>
    api.anonymous.call(signInWithGoogle, {
      body: { idToken, adult: true, locale: 'en', timeZone: 'UTC', cancelDeletion },
    });

  await expect(signIn(false)).rejects.toMatchObject({ code: 'deletion_pending' });
  await signIn(true);
  await purgeAfter({ days: 8 });

  expect(await api.db.orm.public.User.first({ id: user.id })).toMatchObject({ credits: 0 });
});

test('a subscription that outlives its account can be restored on a new one', async () => {
  const { buy, befall } = dealingsWith(api.play, api);
  const user = await api.signIn();
  const id = await buy(user, { tier: 'vip' });
  await leave(user);
  await purgeAfter({ days: 7 });
  expect((await befall(id, 'renew')).status).toBe(204);

  const returned = await api.signIn();
  await present(returned, await api.play.receipt(id));

  expect(await planOf(returned)).toBe('vip');
});

test("the web request takes no other app's token, and creates no account", async () => {
  await expect(leaveOnWeb({ sub: 'stranger', aud: 'another-app' })).rejects.toMatchObject({
    code: 'sign_in_rejected',
  });
  await expect(leaveOnWeb({ sub: 'stranger' })).rejects.toMatchObject({ code: 'not_found' });
  expect(await tablesWith('stranger')).toEqual([]);
});
