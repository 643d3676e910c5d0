import { getLeague, listLeagues, listStars, starLeague } from '@fmp/contract/leagues';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { describe, expect, test } from 'vitest';
import { saveLeagues } from '../ingest/store/names.ts';

const api = await backendForFile();
const user = await api.signIn();

/** One match a day, in the order given. */
async function storeLeague(league, results) {
  await storeMatches(
    api.services,
    results.map(([home, away, ft, columns], day) => ({
      league,
      home,
      away,
      ft,
      kickoffAt: new Date(Date.UTC(2026, 11, 29 + day)),
      ...columns,
    })),
  );
  return idOf('l', league);
}

const read = (id) => user.call(getLeague, { params: { id } });
const lines = ({ rows }) => rows.map(({ rank, team, points }) => `${rank} ${team.name} ${points}`);

describe("the feed's table", () => {
  const row = (rank, name, figures) => ({
    rank,
    team: { id: idOf('t', name), name },
    played: 10,
    won: 8,
    drawn: 0,
    lost: 2,
    scored: 12,
    conceded: 6,
    points: 24,
    form: [],
    ...figures,
  });

  async function withTables(league, tables) {
    const leagueId = await storeLeague(league, [['B', 'A', [5, 0]]]);
    await api.db.orm.public.LeagueFacts.create({ leagueId, season: 2026, tables });
    return (await read(leagueId)).standings;
  }

  test('keeps a deduction: ten wins less six points is 24', async () => {
    const standings = await withTables('Docked', [
      { group: null, rows: [row(1, 'A', { won: 10, lost: 0 })] },
    ]);

    expect(standings).toMatchObject({
      computed: false,
      tables: [{ rows: [{ won: 10, points: 24 }] }],
    });
  });

  test('keeps its own tie-break over a better goal difference, and its groups', async () => {
    const { tables } = await withTables('Head to head', [
      { group: 'Group A', rows: [row(1, 'A'), row(2, 'B', { scored: 30 })] },
      { group: 'Overall', rows: [row(1, 'A')] },
    ]);

    expect(tables.map(lines)).toEqual([['1 A 24', '2 B 24'], ['1 A 24']]);
    expect(tables.map(({ group }) => group)).toEqual(['Group A', 'Overall']);
  });
});

describe('a table from results', () => {
  test('counts forfeits, but not a match in play or another season, and says what it is', async () => {
    const { standings, scorers } = await read(
      await storeLeague('Computed', [
        ['C', 'A', [9, 0], { season: 2025 }],
        ['A', 'B', [1, 1]],
        ['A', 'C', [1, 0]],
        ['C', 'B', [0, 3], { forfeit: true }],
        ['C', 'A', [2, 0], { status: 'live' }],
        ['B', 'A'],
      ]),
    );

    expect(standings).toMatchObject({ computed: true, season: { from: 2026, to: 2027 } });
    expect(standings.tables.map(lines)).toEqual([['1 B 4', '2 A 4', '3 C 0']]);
    expect(standings.tables[0].rows[0]).toMatchObject({
      played: 2,
      scored: 4,
      conceded: 1,
      form: ['win', 'draw'],
    });
    expect(scorers).toEqual([]);
  });

  test("leaves out a play-off against another division's club", async () => {
    const season = Array.from({ length: 6 }, () => ['A', 'B', [1, 0]]);
    const { standings } = await read(
      await storeLeague('Play-off', [...season, ['B', 'Guest', [2, 0]]]),
    );

    expect(standings.tables.map(lines)).toEqual([['1 A 18', '2 B 0']]);
  });

  test('is not made of a knockout', async () => {
    const ties = ['AB', 'CD', 'EF', 'GH', 'AC', 'EG', 'AE'].map(([home, away]) => [
      home,
      away,
      [1, 0],
    ]);

    expect((await read(await storeLeague('Cup', ties))).standings.tables).toEqual([]);
  });
});

test('the list follows a new league, and tells namesakes apart by country', async () => {
  await user.call(listLeagues);
  await saveLeagues(
    api.db,
    { name: 'test', kind: 'feed', sample: false },
    ['GB-ENG', 'EG'].map((country) => ({
      key: country,
      name: 'Premier League',
      country,
      season: 2026,
    })),
  );
  await api.services.changes.caughtUp();

  const { leagues } = await user.call(listLeagues);
  const namesakes = leagues.filter(({ name }) => name === 'Premier League');
  expect(new Set(namesakes.map(({ country }) => country))).toEqual(new Set(['EG', 'GB-ENG']));
});

test("a star is the user's own, and safe to set or clear many times at once", async () => {
  const id = await storeLeague('Starred', [['A', 'B']]);
  const set = (starred) =>
    Promise.all([1, 2, 3].map(() => user.call(starLeague, { params: { id }, body: { starred } })));

  await set(true);
  expect(await user.call(listStars)).toEqual({ leagueIds: [id] });
  expect(await (await api.signIn()).call(listStars)).toEqual({ leagueIds: [] });
  await set(false);
  expect(await user.call(listStars)).toEqual({ leagueIds: [] });
});

test('an unknown league can be neither read nor starred', async () => {
  const params = { id: 'l_0' };

  await expect(read(params.id)).rejects.toMatchObject({ code: 'not_found' });
  await expect(user.call(starLeague, { params, body: { starred: true } })).rejects.toMatchObject({
    code: 'not_found',
  });
});
