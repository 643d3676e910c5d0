import { PLANS } from '@fmp/contract/plans';
import { listTracked, trackMatch, untrackMatch } from '@fmp/contract/tracking';
import { grantPlan } from '@fmp/dev/stand-ins/ready-accounts';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateMatch } from '@fmp/dev/testing/update-match';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { trackingJobs } from './jobs.ts';

const api = await backendForFile();

const live = { kickoffAt: '2027-01-09T15:00Z', status: 'live', minute: 10, nowHome: 0, nowAway: 0 };
const store = (count, sketch = live) =>
  storeMatches(
    api.services,
    Array.from({ length: count }, (_, n) => ({ home: `Home ${n}`, away: `Away ${n}`, ...sketch })),
  );
const track = (user, id) => user.call(trackMatch, { params: { id } });
const untrack = (user, id) => user.call(untrackMatch, { params: { id } });
const trackedBy = async (user) =>
  new Set((await user.call(listTracked)).matches.map(({ id }) => id));

async function follower(ids, plan = 'free') {
  const user = await api.signIn({ plan });
  for (const id of ids) {
    api.clock.advance({ seconds: 1 });
    await track(user, id);
  }
  return user;
}

async function runJobs() {
  for (const job of trackingJobs(api.services)) await job.run();
  await api.services.changes.caughtUp();
}

async function tableQueriesDuring(work) {
  const spy = vi.spyOn(pg.Client.prototype, 'query');
  await work();
  const texts = spy.mock.calls.map(([query]) => query.text ?? query);
  spy.mockRestore();
  return texts.filter((text) => /\bfrom\b/i.test(text)).length;
}

describe('the limit', () => {
  test.each(['free', 'trial', 'premium', 'vip'])(
    'of %s holds under simultaneous requests',
    async (plan) => {
      const [user, ids] = [await api.signIn({ plan }), await store(16)];
      const limit = PLANS[plan].trackedMatches;

      const outcomes = await Promise.allSettled(ids.map((id) => track(user, id)));

      expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
        Array(16 - limit).fill('tracking_limit'),
      );
      expect(await api.db.orm.public.TrackedMatch.where({ userId: user.id }).all()).toHaveLength(
        limit,
      );
    },
  );

  test('lets a tracked match be tracked again, and frees a place on removal', async () => {
    const [fourth, ...three] = await store(4);
    const user = await follower(three);

    await track(user, three[0]);
    await expect(track(user, fourth)).rejects.toMatchObject({ code: 'tracking_limit' });
    await Promise.all([untrack(user, three[0]), untrack(user, three[0])]);
    await track(user, fourth);

    expect(await trackedBy(user)).toEqual(new Set([fourth, three[1], three[2]]));
  });

  test('is not spent on a match that does not exist', async () => {
    await expect(track(await api.signIn(), 'm_none')).rejects.toMatchObject({ status: 404 });
  });
});

describe('when a plan runs out with no event', () => {
  async function lapsed() {
    const ids = await store(6);
    const user = await follower(ids, 'trial');
    expect((await trackedBy(user)).size).toBe(6);
    api.clock.advance({ days: 3 });
    return { user, ids };
  }

  test('the three newest stay, and removing one brings no older one back', async () => {
    const { user, ids } = await lapsed();

    expect(await trackedBy(user)).toEqual(new Set(ids.slice(3)));
    await untrack(user, ids[5]);
    expect(await trackedBy(user)).toEqual(new Set(ids.slice(3, 5)));
  });

  test.each([
    [30, 6],
    [61, 3],
  ])('a renewal %i minutes later finds %i of six', async (minutes, left) => {
    const { user } = await lapsed();

    api.clock.advance({ minutes });
    await runJobs();
    await grantPlan(api.services, user.id, 'premium');

    expect((await trackedBy(user)).size).toBe(left);
  });
});

test('a finished match leaves after 48 hours, and a postponed one stays', async () => {
  const kickoffAt = '2027-01-09T15:00Z';
  const [played] = await store(1, { kickoffAt, ht: [1, 0], ft: [2, 1] });
  const [cancelled] = await store(1, { kickoffAt, status: 'cancelled' });
  const [postponed] = await store(1, { kickoffAt, status: 'postponed' });
  const user = await follower([played, cancelled, postponed]);

  api.clock.set('2027-01-11T16:59Z');
  await runJobs();
  expect((await trackedBy(user)).size).toBe(3);
  api.clock.set('2027-01-11T17:00Z');
  await runJobs();
  expect(await trackedBy(user)).toEqual(new Set([postponed]));
});

describe('the poll', () => {
  test("has no body until one of the user's own matches changes", async () => {
    const [mine, other] = await store(2);
    const user = await follower([mine]);
    const headers = { 'if-none-match': (await user.send(listTracked)).headers.get('etag') };

    await updateMatch(api.services, other, { nowHome: 1 });
    expect((await user.send(listTracked, { headers })).status).toBe(304);
    await updateMatch(api.services, mine, { nowAway: 1 });
    expect(await (await user.send(listTracked, { headers })).json()).toMatchObject({
      leagues: [{ name: 'Test League' }],
      matches: [{ id: mine, score: { now: [0, 1] } }],
    });
  });

  test('needs no query while nothing changes, and one for everybody after goals', async () => {
    const ids = await store(3);
    const users = await Promise.all(Array.from({ length: 8 }, () => follower(ids)));
    const pollAll = () => Promise.all(users.map((user) => user.call(listTracked)));
    await pollAll();

    expect(await tableQueriesDuring(pollAll)).toBe(0);
    for (const id of ids) await updateMatch(api.services, id, { nowHome: 1 });
    expect(await tableQueriesDuring(pollAll)).toBe(1);
    const scores = (await pollAll()).flatMap(({ matches }) =>
      matches.map(({ score }) => score.now),
    );
    expect(scores).toEqual(Array.from({ length: 24 }, () => [1, 0]));
  });
});
