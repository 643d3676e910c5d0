import { randomUUID } from 'node:crypto';
import { getAccount } from '@fmp/contract/account';
import { createAnalysis } from '@fmp/contract/analyses';
import { getMatch } from '@fmp/contract/match-detail';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateMatch } from '@fmp/dev/testing/update-match';
import { expect, test } from 'vitest';
import { announce } from '../../db/changes.ts';
import { updateRatings } from '../ratings/update-ratings.ts';
import { readLatestAnalysisIds } from './latest-analyses.ts';

const api = await backendForFile();

const LEADING = { status: 'live', minute: 57, nowHome: 1, nowAway: 0 };

async function store(sketch) {
  const [id] = await storeMatches(api.services, [
    { home: 'Yeşilırmak', away: 'Gölbaşı', kickoffAt: '2027-01-09T14:00Z', ...sketch },
  ]);
  await updateRatings(api.db);
  await api.services.changes.caughtUp();
  return id;
}
const open = (user, id) => user.call(getMatch, { params: { id } });
const analyse = (user, matchId) =>
  user.call(createAnalysis, { body: { idempotencyKey: randomUUID(), matchId } });

test('a match from a file has the statistics of its own row, and nothing made up', async () => {
  const id = await store({ ft: [2, 1], shotsHome: 14, shotsAway: 6 });

  const { events, lineups, statistics, pressure } = await open(await api.signIn(), id);

  expect({ events, lineups, statistics, pressure }).toEqual({
    events: [],
    lineups: { home: null, away: null },
    statistics: { shots: [14, 6] },
    pressure: [],
  });
});

test('an unknown match is not found', async () => {
  await expect(open(await api.signIn(), 'm_none')).rejects.toMatchObject({ status: 404 });
});

test('a poll has no body until an event arrives', async () => {
  const [user, id] = [await api.signIn(), await store(LEADING)];
  const poll = (headers) => user.send(getMatch, { params: { id }, headers });
  const unchanged = { 'if-none-match': (await poll()).headers.get('etag') };
  expect((await poll(unchanged)).status).toBe(304);

  const goal = { minute: 38, side: 'home', type: 'goal', detail: 'open', player: 'Ç. Öztürk' };
  await api.db.orm.public.MatchEvent.create({ matchId: id, position: 0, ...goal });
  await announce(api.db, 'matchFacts', [id]);
  await api.services.changes.caughtUp();

  expect(await (await poll(unchanged)).json()).toMatchObject({ events: [goal] });
});

test('live chances go, at no further cost, only to whoever analysed that match', async () => {
  const [id, otherId] = [await store(), await store(LEADING)];
  const [analyst, vip] = [await api.signIn({ credits: 2 }), await api.signIn({ plan: 'vip' })];
  const analysis = await analyse(analyst, id);
  expect(await open(analyst, id)).toMatchObject({ analysisId: analysis.id, chances: null });

  await updateMatch(api.services, id, LEADING);
  const { chances } = await open(analyst, id);

  expect(chances.kickOff).toEqual(
    analysis.forecasts[0].result.map((chance) => expect.closeTo(chance, 3)),
  );
  expect(chances.now[0]).toBeGreaterThan(chances.kickOff[0]);
  expect(await open(vip, id)).toMatchObject({ analysisId: null, chances: null });
  expect(await open(analyst, otherId)).toMatchObject({ analysisId: null, chances: null });
  expect(await analyst.call(getAccount)).toMatchObject({ credits: 1 });
});

test('the latest of several analyses is the one linked', async () => {
  const [user, id] = [await api.signIn({ plan: 'premium' }), await store(LEADING)];
  await analyse(user, id);
  api.clock.advance({ minutes: 1 });
  const latest = await analyse(user, id);

  expect(await open(user, id)).toMatchObject({ analysisId: latest.id });
});

test('a batch gives each pair of user and match its own analysis, in order', async () => {
  const matchIds = [await store(LEADING), await store(LEADING)];
  const users = [await api.signIn(), await api.signIn()];
  const analyses = [await analyse(users[0], matchIds[0]), await analyse(users[1], matchIds[1])];
  const accounts = await Promise.all(users.map((user) => user.call(getAccount)));
  const keys = accounts.flatMap(({ id }) => matchIds.map((matchId) => ({ matchId, userId: id })));

  expect(await readLatestAnalysisIds(api.db, keys)).toEqual([
    analyses[0].id,
    null,
    null,
    analyses[1].id,
  ]);
});
