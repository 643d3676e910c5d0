import { randomUUID } from 'node:crypto';
import { runSql } from '@fmp/dev/postgres';
import { databaseWithoutFootball, matchRecord } from '@fmp/dev/testing/match-records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distinctMatches } from '../rules/distinct-matches.ts';
import { idsOfKeys } from '../store/keys.ts';
import { saveMatches } from '../store/save-matches.ts';
import { linkByHand } from './link-by-hand.ts';
import { findUnlinked } from './unlinked.ts';

const { db, url } = await databaseWithoutFootball();
const tables = db.orm.public;
const { League, Match, Team } = tables;

const FILE = { name: 'file', kind: 'file', sample: false };
const FEED = { name: 'feed', kind: 'feed', sample: false };
const CLUBS = ['Ayr', 'Brig', 'Cove', 'Dale', 'Esk', 'Firth'];

/** Ten weekly rounds in which everybody meets at home and away. */
function season(seed = 1) {
  const goals = fc.sample(fc.noBias(fc.nat(2)), { seed, numRuns: 60 });
  return Array.from({ length: 30 }, (_, index) => {
    const [round, table] = [Math.floor(index / 3), index % 3];
    const sides = [CLUBS[(round + table) % 5], CLUBS[table === 0 ? 5 : (round + 5 - table) % 5]];
    const date = new Date(Date.UTC(2025, 8, 6 + 7 * round)).toISOString().slice(0, 10);
    if (round >= 5) sides.reverse();
    return matchRecord(`${date} ${sides.join(' v ')} ${goals.pop()}-${goals.pop()}`);
  });
}

/** The same matches under other keys and names. */
function asFeed(records) {
  const renamed = ({ key, name }) => ({ key: `f${key}`, name: `${name} FC` });
  return records.map((record) => ({
    ...record,
    key: `${record.date}${record.home.key}`,
    league: { ...record.league, key: 'top', name: 'Top League' },
    home: renamed(record.home),
    away: renamed(record.away),
  }));
}

const counts = async () => [
  (await League.all()).length,
  (await Team.all()).length,
  (await Match.all()).length,
];

describe('linking by shared matches', () => {
  const file = { source: FILE, records: season() };
  const feed = { source: FEED, records: asFeed(season()) };

  test.each([
    ['file', [file, feed], 'l_39'],
    ['feed', [feed, file], 'l_top'],
  ])("with the %s first, the older ids and the feed's names stay", async (_, order, id) => {
    const saved = [];
    for (const { source, records } of order)
      saved.push((await saveMatches(db, source, records)).map((match) => match.id));

    expect(saved[1]).toEqual(saved[0]);
    expect(await counts()).toEqual([1, 6, 30]);
    expect(await findUnlinked(db)).toEqual([]);
    expect(distinctMatches(order)).toHaveLength(30);

    const once = await Match.all();
    for (const { source, records } of order) await saveMatches(db, source, records);
    expect(await Match.all()).toEqual(once);
    expect(await League.all()).toMatchObject([{ id, name: 'Top League' }]);
    expect(await Team.where({ name: 'Ayr FC' }).all()).toHaveLength(1);
  });

  test("one disputed result stops nothing, and stands as the feed's", async () => {
    const [awarded, ...rest] = file.records;
    await saveMatches(db, FEED, feed.records);
    await saveMatches(db, FILE, [{ ...awarded, score: { ft: [0, 9] } }, ...rest]);
    expect(await counts()).toEqual([1, 6, 30]);
    expect(await Match.where({ ftAway: 9 }).all()).toEqual([]);
  });

  test('evidence adds up over rounds, and a promoted club is known from its first fixture', async () => {
    const promoted = [matchRecord('2026-08-15 Glen v Ayr', { season: 2026 })];
    await saveMatches(db, FILE, [...file.records, ...promoted]);
    for (let start = 0; start < 30; start += 3)
      await saveMatches(db, FEED, feed.records.slice(start, start + 3));
    await saveMatches(db, FEED, asFeed(promoted));
    expect(await counts()).toEqual([1, 7, 31]);
  });

  test('another league that plays on the same days is never linked', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 1e6 }), (seed) => {
        const matches = distinctMatches([file, { source: FEED, records: asFeed(season(seed)) }]);
        expect(new Set(matches.map(({ home }) => home.key)).size).toBe(12);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('samples are never linked', async () => {
    await saveMatches(db, FILE, file.records);
    await saveMatches(db, { ...FEED, sample: true }, feed.records);
    expect(await counts()).toEqual([2, 12, 60]);
    await expect(linkByHand(db, 'team', 'Ayr', 'Ayr FC')).rejects.toThrow('No real team');
  });
});

describe('linking by hand', () => {
  const match = [matchRecord('2026-03-14 Ayr v Brig 2-1')];

  async function storeTwice() {
    const [{ id: kept }] = await saveMatches(db, FILE, match);
    const [{ id: duplicate }] = await saveMatches(db, FEED, asFeed(match));
    return { kept, duplicate };
  }

  test('too little evidence is reported, and one link by hand proves the rest', async () => {
    await storeTwice();
    expect((await findUnlinked(db)).map(({ id }) => id)).toEqual(['l_39', 'l_top']);
    await linkByHand(db, 'league', 'l_39', 'l_top');
    expect((await findUnlinked(db)).map(({ name }) => name)).toEqual([
      'Ayr',
      'Ayr FC',
      'Brig',
      'Brig FC',
    ]);
    expect(await linkByHand(db, 'team', 'Ayr', 'Ayr FC')).toEqual({ mergedMatches: 1 });
    expect(await counts()).toEqual([1, 2, 1]);
  });

  test('a promoted club in its first round is not reported', async () => {
    await saveMatches(db, FILE, season());
    await saveMatches(db, FILE, [matchRecord('2026-08-15 Ayr v Glen', { season: 2026 })]);

    expect(await findUnlinked(db)).toEqual([]);
  });

  test('two clubs that meet cannot be linked', async () => {
    await storeTwice();
    await expect(linkByHand(db, 'team', 'Ayr', 'Brig')).rejects.toThrow('they meet on 2026-03-14');
  });

  test('all that referred to a duplicate refers to what stays', async () => {
    const { kept, duplicate: matchId } = await storeTwice();
    const now = new Date();
    const { id: userId } = await tables.User.create({
      id: randomUUID(),
      googleSub: 'fan',
      locale: 'en',
      timeZone: 'UTC',
      credits: 0,
      adultConfirmedAt: now,
      createdAt: now,
    });
    const sides = { homeTeamId: 't_fAyr', awayTeamId: 't_fBrig' };
    await tables.Analysis.create({
      id: 'a_1',
      userId,
      matchId,
      ...sides,
      homeName: 'Ayr FC',
      awayName: 'Brig FC',
      engine: 'stat',
      source: 'provider',
      inputs: {},
      headlines: {},
      marketEstimates: [],
      scorelineEstimates: [],
      createdAt: now,
    });
    await tables.DailyUsage.create({
      userId,
      date: '2026-03-14',
      timeZone: 'UTC',
      endsAt: now,
      analysesUsed: 0,
      videosWatched: 0,
      infoMatchIds: ['m_other', matchId],
    });
    await tables.TrackedMatch.create({ userId, matchId, addedAt: now });
    await tables.FavouriteLeague.create({ userId, leagueId: 'l_top' });
    await tables.MatchEvent.create({ matchId, position: 0, minute: 5, side: 'home', type: 'goal' });
    await tables.MatchFacts.create({ matchId, statistics: { corners: [4, 2] } });
    await tables.ClubFacts.create({ teamId: 't_fAyr', squad: [] });
    await tables.LeagueFacts.create({
      leagueId: 'l_top',
      season: 2025,
      scorers: [{ team: { id: 't_fAyr' } }],
    });
    const publication = { matchId, date: '2026-03-14' };
    await tables.Publication.create({
      ...publication,
      ...sides,
      kickoffAt: now,
      sample: false,
      publishedAt: now,
      modelVersion: '1',
      ratingRevision: 1,
      matchRevision: 1,
    });
    await tables.PublishedPrediction.create({
      ...publication,
      market: 'result',
      line: 0,
      outcome: 'home',
      probability: 0.5,
      chances: [],
      settled: 'hit',
      winners: [],
    });

    await linkByHand(db, 'team', 'Ayr', 'Ayr FC');

    for (const name of ['Analysis', 'Publication']) {
      expect(await tables[name].all()).toMatchObject([
        { matchId: kept, homeTeamId: 't_Ayr', awayTeamId: 't_Brig' },
      ]);
    }
    for (const name of ['TrackedMatch', 'MatchEvent', 'MatchFacts', 'PublishedPrediction']) {
      expect(await tables[name].all()).toMatchObject([{ matchId: kept }]);
    }
    expect(await tables.DailyUsage.all()).toMatchObject([{ infoMatchIds: ['m_other', kept] }]);
    expect(await tables.FavouriteLeague.all()).toMatchObject([{ leagueId: 'l_39' }]);
    expect(await tables.ClubFacts.all()).toMatchObject([{ teamId: 't_Ayr' }]);
    expect(await tables.LeagueFacts.all()).toMatchObject([
      { leagueId: 'l_39', scorers: [{ team: { id: 't_Ayr' } }] },
    ]);
    expect([...(await idsOfKeys(db, FEED, 'match', ['2026-03-14Ayr'])).values()]).toEqual([kept]);
  });

  test('merging knows every table that holds the id of a match, team or league', async () => {
    const carriedOver = [
      'Analysis',
      'ClubFacts',
      'DailyUsage',
      'FavouriteLeague',
      'LeagueFacts',
      'Match',
      'MatchEvent',
      'MatchFacts',
      'Publication',
      'PublishedPrediction',
      'TrackedMatch',
    ];
    const madeAgain = ['LiveReading', 'MatchRating'];
    const holders = await runSql(
      url,
      `select distinct table_name as name from information_schema.columns
       where table_schema = 'public' and column_name ~* '(match|team|league)ids?$'`,
    );
    expect(holders.filter(({ name }) => ![...carriedOver, ...madeAgain].includes(name))).toEqual(
      [],
    );
  });
});
