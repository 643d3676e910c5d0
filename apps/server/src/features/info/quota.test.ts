import { getAccount } from '@fmp/contract/account';
import { openInfo } from '@fmp/contract/info';
import { openInsights } from '@fmp/contract/insights';
import { getLeague } from '@fmp/contract/leagues';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from 'vitest';
import { countOpening } from './quota.ts';

const api = await backendForFile();
const ids = await storeMatches(
  api.services,
  Array.from({ length: 20 }, (_, n) => ({
    home: `Club ${n}`,
    away: `Guest ${n}`,
    kickoffAt: '2027-01-10T15:00Z',
  })),
);

const open = async (user, endpoint, id) => (await user.send(endpoint, { params: { id } })).status;
const openAll = (user, matchIds) => Promise.all(matchIds.map((id) => open(user, openInfo, id)));
const counted = async (user) => (await user.call(getAccount)).today.infoMatchIds;

test('after ten matches an eleventh is refused, while those ten and league tables stay open', async () => {
  const user = await api.signIn();
  await openAll(user, ids.slice(0, 10));

  await expect(user.call(openInsights, { params: { id: ids[10] } })).rejects.toMatchObject({
    code: 'info_limit',
  });
  expect(await open(user, openInfo, ids[0])).toBe(200);
  expect(await open(user, openInsights, ids[0])).toBe(200);
  expect(await open(user, getLeague, idOf('l', 'Test League'))).toBe(200);
  expect(await counted(user)).toHaveLength(10);
});

test('of twenty matches opened twice at once, exactly ten open, in both views', async () => {
  const user = await api.signIn();

  const statuses = await Promise.all(
    ids.map((id) => Promise.all([open(user, openInfo, id), open(user, openInsights, id)])),
  );

  const opened = await counted(user);
  expect(opened).toHaveLength(10);
  expect(statuses).toEqual(ids.map((id) => (opened.includes(id) ? [200, 200] : [403, 403])));
});

test("the count starts again at the user's own midnight", async () => {
  const user = await api.signIn({ timeZone: 'Europe/Istanbul' });
  await openAll(user, ids.slice(0, 10));

  api.clock.set('2027-01-09T20:59:59Z');
  expect(await open(user, openInfo, ids[10])).toBe(403);
  api.clock.set('2027-01-09T21:00:00Z');
  expect(await open(user, openInfo, ids[10])).toBe(200);
  expect(await counted(user)).toEqual([ids[10]]);
});

test('a load that fails or runs out of time costs nothing', async () => {
  const user = await api.signIn();

  expect(await open(user, openInfo, 'm_0')).toBe(404);
  expect(await open(user, openInsights, 'm_0')).toBe(404);
  await expect(
    countOpening(api.services, {
      caller: { userId: user.id, plan: 'free' },
      params: { id: ids[0] },
      deadline: AbortSignal.abort(new Error('too late')),
    }),
  ).rejects.toThrow('too late');
  expect(await counted(user)).toEqual([]);
});

test.each(['trial', 'premium', 'vip'])('%s has no limit', async (plan) => {
  expect(await openAll(await api.signIn({ plan }), ids.slice(0, 11))).toEqual(Array(11).fill(200));
});
