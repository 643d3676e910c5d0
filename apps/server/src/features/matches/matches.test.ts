import { listMatches } from '@fmp/contract/matches';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from 'vitest';
import { feedFreshness } from './freshness.ts';

const api = await backendForFile();

const store = (...matches) =>
  storeMatches(
    api.services,
    matches.map((match) => ({ away: 'Visitors', ...match })),
  );
async function homeSides(user, query) {
  const { matches } = await user.call(listMatches, { query });
  return matches.map((match) => match.home.name);
}

test("a day runs between the user's own midnights", async () => {
  await store(
    { home: 'Evening', kickoffAt: '2026-03-14T18:29Z' },
    { home: 'Night', kickoffAt: '2026-03-14T19:00Z' },
  );
  const user = await api.signIn({ timeZone: 'Asia/Kolkata' });

  expect(await homeSides(user, { date: '2026-03-14' })).toEqual(['Evening']);
  expect(await homeSides(user, { date: '2026-03-15' })).toEqual(['Night']);
  expect(await homeSides(user, { date: '2026-03-14', timeZone: 'UTC' })).toEqual([
    'Evening',
    'Night',
  ]);
});

test("today also has yesterday's match in play, and tomorrow's that is soon", async () => {
  await store(
    { home: 'Over', kickoffAt: '2027-01-19T22:00Z', ft: [1, 0] },
    { home: 'Running', kickoffAt: '2027-01-19T23:30Z', status: 'live' },
    { home: 'Soon', kickoffAt: '2027-01-21T00:15Z' },
    { home: 'Later', kickoffAt: '2027-01-21T02:00Z' },
  );
  const user = await api.signIn();

  api.clock.set('2027-01-20T00:10Z');
  expect(await homeSides(user, { date: '2027-01-20' })).toEqual(['Running']);
  api.clock.set('2027-01-20T23:30Z');
  expect(await homeSides(user, { date: '2027-01-20' })).toEqual(['Running', 'Soon']);
});

test('a poll has no body until a match changes', async () => {
  const user = await api.signIn();
  const query = { date: '2026-05-02' };
  const first = await user.send(listMatches, { query });
  const poll = () =>
    user.send(listMatches, { query, headers: { 'if-none-match': first.headers.get('etag') } });

  expect((await poll()).status).toBe(304);
  await store({ home: 'Gölbaşı', kickoffAt: '2026-05-02T12:00Z', ht: [0, 1], ft: [2, 1] });
  const { matches } = await (await poll()).json();
  expect(matches).toMatchObject([{ home: { name: 'Gölbaşı' }, score: { ht: [0, 1], ft: [2, 1] } }]);
});

test('an overdue feed is reported with the time of its last answer', async () => {
  const user = await api.signIn();
  const answeredAt = api.clock.now().toISOString();
  await feedFreshness.write(api.db, { answeredAt, staleAfter: '2027-01-09T15:12:00.000Z' });
  await api.services.changes.caughtUp();
  const read = () => user.call(listMatches, { query: { date: '2027-01-09' } });

  expect((await read()).staleSince).toBeNull();
  api.clock.advance({ minutes: 3 });
  expect((await read()).staleSince).toBe(answeredAt);
});

test.each(['2026-02-30', '26-01-01', '9999-01-01', ''])(
  'the date "%s" is refused',
  async (date) => {
    const user = await api.signIn();

    await expect(homeSides(user, { date })).rejects.toMatchObject({
      status: 400,
      field: 'query.date',
    });
  },
);
