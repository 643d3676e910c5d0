import { MARKET_IDS } from '@fmp/contract/markets';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { announceFixture, rateAndPublish } from '@fmp/dev/testing/played-fixtures';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { MODEL_VERSION } from '@fmp/model/version';
import { describe, expect, test } from 'vitest';
import { updateRatings } from '../ratings/update-ratings.ts';
import { updatePredictions } from './update-predictions.ts';

const api = await backendForFile();

const TOMORROW = '2027-01-10T15:00Z';
const HALF_MARKETS = [
  'firstHalfDoubleChance',
  'firstHalfGoals',
  'firstHalfResult',
  'halfTimeFullTime',
  'homeScoresBothHalves',
  'secondHalfResult',
];

const fixture = (home, kickoffAt = TOMORROW) => announceFixture(api, { home, kickoffAt });
const predictionsOf = ({ id }, where) =>
  api.db.orm.public.PublishedPrediction.where({ matchId: id, ...where })
    .orderBy([(row) => row.date.asc(), (row) => row.market.asc(), (row) => row.line.asc()])
    .all();
async function distinct(field, match, where) {
  const predictions = await predictionsOf(match, where);
  return [...new Set(predictions.map((prediction) => String(prediction[field])))].sort();
}

describe('publishing', () => {
  test('covers every market, and one Asian line that cannot push', async () => {
    const match = await fixture('Everything');

    expect(await distinct('market', match)).toEqual([...MARKET_IDS].sort());
    expect(await distinct('line', match, { market: 'totalGoals' })).toEqual(['1.5', '2.5', '3.5']);
    expect(await distinct('line', match, { market: 'asianHandicap' })).toEqual(['-0.5']);
    expect(await api.db.orm.public.Publication.where({ matchId: match.id }).all()).toMatchObject([
      { publishedAt: api.clock.now(), modelVersion: MODEL_VERSION },
    ]);
  });

  test('follows new results until kick-off, and none after it', async () => {
    const earlier = await fixture('In form', '2027-01-06T15:00Z');
    const match = await fixture('In form');
    const chances = async () => (await predictionsOf(match, { market: 'result' }))[0].chances;
    const first = await chances();

    await earlier.finish({ ht: [3, 0], ft: [6, 0] });
    const atKickoff = await chances();
    expect(atKickoff[0]).toBeGreaterThan(first[0]);

    api.clock.set(TOMORROW);
    await earlier.finish({ ht: [0, 3], ft: [0, 6] });
    expect(await chances()).toEqual(atKickoff);
  });

  test('leaves out a match first heard of at kick-off', async () => {
    const match = await fixture('Late news', api.clock.now().toISOString());
    await match.finish({ ht: [0, 0], ft: [1, 0] });

    expect(await predictionsOf(match)).toEqual([]);
  });

  test('can be held to some leagues', async () => {
    const [inside, outside] = await storeMatches(
      api.services,
      ['Inside', 'Outside'].map((league) => ({
        league,
        home: league,
        away: 'B',
        kickoffAt: TOMORROW,
      })),
    );
    await updateRatings(api.db);
    await updatePredictions(api.services, [idOf('l', 'Inside')]);

    expect(await predictionsOf({ id: inside })).not.toEqual([]);
    expect(await predictionsOf({ id: outside })).toEqual([]);
  });
});

describe('settling', () => {
  test('waits for the final whistle', async () => {
    const match = await fixture('Extra time');
    api.clock.set('2027-01-10T17:00Z');
    await match.report({
      status: 'live',
      minute: 100,
      score: { now: [2, 1], ht: [0, 0], ft: [1, 1] },
    });

    expect(await distinct('settled', match)).toEqual(['pending']);
  });

  test('turns a hit into a miss when the score is corrected, and counts it once', async () => {
    const match = await fixture('Corrected');
    const result = () => predictionsOf(match, { market: 'result' });

    await match.finish({ ht: [0, 0], ft: [1, 0] });
    expect(await result()).toMatchObject([{ outcome: 'home', settled: 'hit' }]);
    await match.finish({ ht: [0, 0], ft: [1, 1] });
    expect(await result()).toMatchObject([{ outcome: 'home', settled: 'miss', winners: ['draw'] }]);
  });

  test('ignores extra time and the shoot-out', async () => {
    const match = await fixture('Cup tie');
    await match.finish({ ht: [1, 1], ft: [2, 2], et: [3, 3], shootOut: [4, 2] });

    expect(await predictionsOf(match, { market: 'result' })).toMatchObject([{ winners: ['draw'] }]);
    expect(await predictionsOf(match, { market: 'goalBand' })).toMatchObject([
      { winners: ['4-5'] },
    ]);
  });

  test('holds the half markets for 48 hours without a half-time score', async () => {
    const match = await fixture('No half-time');
    await match.finish({ ft: [2, 1] });
    api.clock.set('2027-01-12T14:59Z');
    await rateAndPublish(api);
    expect(await distinct('market', match, { settled: 'pending' })).toEqual(HALF_MARKETS);

    api.clock.advance({ minutes: 1 });
    await rateAndPublish(api);
    expect(await distinct('market', match, { settled: 'void' })).toEqual(HALF_MARKETS);

    await match.finish({ ht: [1, 0], ft: [2, 1] });
    expect(await distinct('settled', match)).toEqual(['hit', 'miss']);
  });

  test('voids every market after 48 hours without a full-time score', async () => {
    const match = await fixture('No full-time');
    await match.finish({ now: [2, 1], ht: [1, 0] });
    expect(await distinct('settled', match)).toEqual(['pending']);

    api.clock.set('2027-01-12T15:00Z');
    await rateAndPublish(api);

    expect(await distinct('settled', match)).toEqual(['void']);
  });

  test.each(['postponed', 'cancelled'])('voids a %s match', async (status) => {
    const match = await fixture(status);
    await match.report({ status });

    expect(await distinct('settled', match)).toEqual(['void']);
  });

  test('voids a result that nobody played for', async () => {
    const match = await fixture('Forfeit');
    await match.finish({ ht: [1, 0], ft: [3, 0] });
    await api.db.orm.public.Match.where({ id: match.id }).updateAndCount({
      forfeit: true,
      revision: 9,
    });
    await rateAndPublish(api);

    expect(await distinct('settled', match)).toEqual(['void']);
  });

  test('counts a postponed match on its new date only', async () => {
    const match = await fixture('Replayed');
    await match.report({ status: 'postponed' });
    api.clock.set('2027-02-01T12:00Z');
    await match.report({ status: 'scheduled', kickoffAt: '2027-02-03T19:00Z' });
    await match.finish({ ht: [0, 0], ft: [1, 0] });

    expect(await distinct('settled', match, { date: '2027-01-10' })).toEqual(['void']);
    expect(await distinct('settled', match, { date: '2027-02-03' })).toEqual(['hit', 'miss']);
  });

  test.each([
    ['before', '2027-01-10T14:00Z', ['hit', 'miss']],
    ['after', '2027-01-10T15:30Z', ['void']],
  ])('sides that are swapped %s kick-off', async (when, now, settled) => {
    const match = await fixture(`Swapped ${when}`);
    api.clock.set(now);
    await match.report({ home: match.record.away, away: match.record.home });
    await match.finish({ ht: [0, 0], ft: [1, 0] });

    expect(await distinct('settled', match)).toEqual(settled);
  });

  test('voids a prediction when the match turns out to have begun before it', async () => {
    const match = await fixture('Early start', '2027-01-09T20:00Z');
    await match.report({ kickoffAt: '2027-01-09T14:00Z' });
    await match.finish({ ht: [0, 0], ft: [1, 0] });

    expect(await distinct('settled', match)).toEqual(['void']);
  });
});
