import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { forecast } from '@fmp/model/forecast/forecast';
import { priceMarket } from '@fmp/model/markets/price';
import { all } from '@prisma/orm-postgres/orm-client';
import { beforeEach, expect, test } from 'vitest';
import { amendMatches } from '../ingest/store/save-matches.ts';
import { updateRatings } from '../ratings/update-ratings.ts';
import { countEstimate, pastRecordOf } from './tallies.ts';
import { createTrackRecord } from './track-record.ts';
import { updateTrackRecord } from './update-track-record.ts';

const api = await backendForFile();
const { League, Match, MatchRating, RatingChange } = api.db.orm.public;
const trackRecord = createTrackRecord(api.services);

/** Newcomers that all play on the first date are all rated alike. */
const play = (count, ft, more) =>
  storeMatches(
    api.services,
    Array.from({ length: count }, (_, index) => ({
      home: `Home ${ft} ${index}`,
      away: `Away ${ft} ${index}`,
      kickoffAt: '2026-03-14T15:00Z',
      ht: [0, 0],
      ft,
      ...more,
    })),
  );

async function recordLike(matchId, { market = 'result', sample = false } = {}) {
  await updateRatings(api.db);
  await updateTrackRecord(api.db);
  await api.services.changes.caughtUp();
  const { preMatch } = await MatchRating.first({ matchId });
  return (await trackRecord(sample))(priceMarket(forecast(preMatch).distribution, market, null));
}

beforeEach(async () => {
  await Match.where(all()).deleteAndCount();
});

test('says how often the leading outcome came true, once there are enough estimates', async () => {
  const [id] = await play(60, [1, 0]);
  await play(39, [0, 0]);
  expect(await recordLike(id)).toBeUndefined();

  await play(1, [0, 1]);
  expect(await recordLike(id)).toMatchObject({ outcome: 'home', count: 100, cameTrue: 0.6 });
});

test('counts no forfeit, no unfinished match, and no half that has no score', async () => {
  const [id] = await play(100, [1, 0]);
  await play(1, [3, 0], { forfeit: true });
  await play(2, [1, 1], { status: 'live' });
  await play(4, [2, 0], { ht: undefined });

  expect(await recordLike(id)).toMatchObject({ count: 104 });
  expect(await recordLike(id, { market: 'firstHalfResult' })).toMatchObject({ count: 100 });
});

test('follows a correction, and a match that is removed', async () => {
  const [id, corrected, removed] = await play(101, [1, 0]);
  expect(await recordLike(id)).toMatchObject({ count: 101, cameTrue: 1 });

  await amendMatches(api.db, new Map([[corrected, { score: { ht: [0, 0], ft: [1, 1] } }]]));
  expect(await recordLike(id)).toMatchObject({ count: 101, cameTrue: 100 / 101 });

  await Match.where({ id: removed }).deleteAndCount();
  await RatingChange.create({ date: '2026-03-14' });
  expect(await recordLike(id)).toMatchObject({ count: 100, cameTrue: 0.99 });
});

test('keeps samples and real matches apart', async () => {
  const [real] = await play(100, [1, 0]);
  const [invented] = await play(120, [0, 1], { league: 'Invented' });
  await League.where({ id: idOf('l', 'Invented') }).updateAndCount({ sample: true });

  expect(await recordLike(real)).toMatchObject({ count: 100, cameTrue: 1 });
  expect(await recordLike(invented, { sample: true })).toMatchObject({ count: 120, cameTrue: 0 });
});

test('takes estimates within two points of the same outcome and line', () => {
  const total = (over, line = 2.5) => ({ market: 'totalGoals', line, chances: [over, 1 - over] });
  const tallies = {};
  for (const estimate of [
    ...[0.57, 0.58, 0.62, 0.63, 0.4].map((over) => total(over)),
    total(0.6, 1.5),
  ]) {
    for (let time = 0; time < 50; time++) countEstimate(tallies, estimate, { ft: [time % 5, 0] });
  }

  expect(pastRecordOf(tallies, total(0.601))).toEqual({
    outcome: 'over',
    near: 0.6,
    count: 100,
    cameTrue: 0.4,
  });
});
