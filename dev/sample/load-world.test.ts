import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import { DAY, HOUR } from '@fmp/server/features/feed/timing';
import { saveMatches } from '@fmp/server/features/ingest/store/save-matches';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { startTestBackend } from '../testing/test-backend.ts';
import { TEST_NOW } from '../testing/test-clock.ts';
import { loadSampleWorld } from './load-world.ts';

const LOAD_TIMEOUT = 300_000;
const START = Date.parse(TEST_NOW);

const backend = await startTestBackend(inject('templateUrl'));
const batch = await connect(backend.databaseUrl, BATCH_TIMEOUT_MS);
const { ClubFacts, LeagueFacts, Match, MatchFacts, Publication } = batch.db.orm.public;
const load = () => loadSampleWorld({ ...backend.services, ...batch });

afterAll(async () => {
  await batch.close();
  await backend.stop();
});

const kickedOff = (rows, from, to) =>
  rows
    .where((row) => row.kickoffAt.gte(new Date(from)))
    .where((row) => row.kickoffAt.lt(new Date(to)));

const history = (from, to) =>
  kickedOff(Publication, from, to)
    .include('predictions', (rows) => rows.where({ market: 'result' }))
    .orderBy([(row) => row.matchId.asc(), (row) => row.date.asc()])
    .all();

async function expectEveryResultSettled(from, to) {
  const results = await kickedOff(Match, from, to).where({ status: 'ft' }).all();
  const settled = (await history(from, to)).filter(
    ({ publishedAt, kickoffAt, predictions }) =>
      publishedAt < kickoffAt && ['hit', 'miss'].includes(predictions[0].settled),
  );
  expect(results.length).toBeGreaterThan((27 * (to - from)) / DAY);
  expect(settled.map(({ matchId }) => matchId).sort()).toEqual(results.map(({ id }) => id).sort());
}

/** The minutes of play and of pressure in each covered match that kicked off in the last hours. */
async function recentPressure() {
  const now = +backend.clock.now();
  const matches = await kickedOff(Match, now - 4 * HOUR, now)
    .where((row) => row.xgHome.isNotNull())
    .all();
  return Promise.all(
    matches.map(async ({ id, status, minute }) => {
      const { pressure } = await MatchFacts.first({ matchId: id });
      return { status, missing: (minute ?? 90) - pressure.length };
    }),
  );
}

describe('the first start', () => {
  let real;

  beforeAll(async () => {
    [real] = await saveMatches(batch.db, { name: 'file', kind: 'file', sample: false }, [
      {
        league: { key: 'league', name: 'A real league', country: 'NO' },
        season: 2026,
        home: { key: 'home', name: 'Home' },
        away: { key: 'away', name: 'Away' },
        kickoffAt: new Date('2027-01-01T15:00:00Z'),
        timeKnown: true,
        date: '2027-01-01',
        status: 'scheduled',
        score: {},
      },
    ]);
    await load();
  }, LOAD_TIMEOUT);

  test('has 60 days of predictions, published before kick-off and settled', () =>
    expectEveryResultSettled(START - 60 * DAY, START));

  test('predicts results better than always picking the home side', async () => {
    const picks = (await history(START - 60 * DAY, START)).map(({ predictions }) => predictions[0]);
    const hits = picks.filter(({ settled }) => settled === 'hit');
    const homeWins = picks.filter(({ winners }) => winners.includes('home'));
    expect(hits.length / homeWins.length).toBeGreaterThan(1.1);
  });

  test('publishes nothing for a real match whose kick-off has passed', async () => {
    expect(await Publication.where({ matchId: real.id }).all()).toEqual([]);
  });

  test('has pressure for live and just finished matches, with a gap in some', async () => {
    const matches = await recentPressure();
    expect(new Set(matches.map(({ status }) => status))).toEqual(new Set(['live', 'ht', 'ft']));
    const missing = matches.map((match) => match.missing);
    expect(Math.min(...missing)).toBe(0);
    expect(Math.max(...missing)).toBe(14);
  });

  test('fills the facts of every covered club and league', async () => {
    const facts = [...(await ClubFacts.all()), ...(await LeagueFacts.all())];
    expect(facts).toHaveLength(4 * 14 + 4);
    expect(facts.flatMap(Object.values)).not.toContain(null);
  });
});

describe('a later start', { timeout: LOAD_TIMEOUT }, () => {
  test.for([{ minutes: 25 }, { weeks: 3 }])(
    'catches up after %o and loses nothing',
    async (pause) => {
      const before = await history(0, START - 3 * HOUR);
      backend.clock.advance(pause);
      await load();

      expect(await history(0, START - 3 * HOUR)).toMatchObject(
        before.map(({ matchId, publishedAt, predictions }) => ({
          matchId,
          publishedAt,
          predictions,
        })),
      );
      await expectEveryResultSettled(START - 2 * DAY, +backend.clock.now());
      const missing = (await recentPressure()).map((match) => match.missing);
      expect(Math.min(...missing)).toBe(0);
      expect(Math.max(...missing)).toBeLessThanOrEqual(14);
    },
  );
});
