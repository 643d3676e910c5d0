import { leagueRow, oddsRow, standingsRow, team } from '@fmp/dev/testing/api-football-rows';
import { refusal } from '@fmp/dev/testing/api-football-server';
import { feedForTest } from '@fmp/dev/testing/feed-for-test';
import { expect, test } from 'vitest';
import { unfollowLeagues } from './leagues.ts';

const TOMORROW = '2027-01-10T15:00:00Z';
const pathsOf = (requests) => [...new Set(requests.map((request) => request.split('?')[0]))];

test('a new league gets three past seasons with their xG, twenty matches to a request, once', async () => {
  const { follow, show, run, clock, db } = await feedForTest();
  const seasons = [2022, 2023, 2024, 2025, 2026];
  await follow({ seasons });
  const played = (season, day) => ({
    id: season * 100 + day,
    season,
    kickoff: Date.UTC(season, 8, day),
    teams: [day, day + 1],
    status: 'FT',
    fulltime: [1, 0],
    statistics: day > 1 ? { expected_goals: ['1.5', '0.5'] } : undefined,
  });
  show(
    ...seasons.flatMap((season) => Array.from({ length: 11 }, (_, day) => played(season, day + 1))),
  );

  const requests = await run();

  const matches = await db.orm.public.Match.all();
  expect(new Set(matches.map(({ season }) => season))).toEqual(new Set([2023, 2024, 2025, 2026]));
  expect(matches.filter(({ xgHome }) => xgHome === 1.5)).toHaveLength(40);
  const batches = requests.filter((request) => request.includes('ids='));
  expect(batches.map((request) => request.split('-').length)).toEqual([20, 20, 4]);

  expect(await run()).toEqual([]);
  clock.advance({ days: 60 });
  expect((await run()).filter((request) => request.startsWith('fixtures'))).toEqual([
    'fixtures?league=39&season=2026',
    'fixtures?live=all',
  ]);
});

test('asks only for what a league covers', async () => {
  const { follow, show, run } = await feedForTest();
  show({ kickoff: TOMORROW }, { id: 2, league: 40, teams: [3, 4], kickoff: TOMORROW });

  await follow({ covered: false });
  expect(pathsOf(await run())).toEqual(['leagues', 'fixtures', 'teams']);

  await follow({ id: 40 });
  expect(pathsOf(await run()).join(' ')).toBe(
    'fixtures odds injuries standings players/topscorers teams players/squads players transfers',
  );
});

test('moves to a new season unaided, as the same league with the same clubs', async () => {
  const { follow, show, run, clock, provider, db } = await feedForTest();
  await follow({});
  show(
    { status: 'FT', fulltime: [1, 0] },
    { id: 2, season: 2027, kickoff: '2027-08-14T14:00:00Z' },
  );
  await run();

  provider.answers.leagues = () => [leagueRow({ seasons: [2026, 2027] })];
  clock.set('2027-07-01T00:00:00Z');

  expect(await run()).toContain('standings?league=39&season=2027');
  expect(await db.orm.public.League.all()).toMatchObject([{ id: 'l_39', season: 2027 }]);
  expect(await db.orm.public.Team.all()).toHaveLength(2);
  expect(await db.orm.public.Match.where({ leagueId: 'l_39' }).all()).toHaveLength(2);
});

test('a postponed match is stored beside the others, and stays one match when it is played', async () => {
  const { follow, show, run, clock, match, facts, db } = await feedForTest();
  await follow({});
  const others = [
    { id: 1, teams: [3, 4] },
    { id: 3, teams: [5, 6] },
  ];
  show(others[0], { id: 2, status: 'PST', kickoff: '2027-03-16T19:00:00Z' }, others[1]);
  await run();
  expect((await match(2)).status).toBe('postponed');
  expect(await facts(2)).toEqual({ events: [] });

  show(...others, { id: 2, status: 'FT', fulltime: [0, 2], kickoff: '2027-04-24T19:00:00Z' });
  clock.set('2027-04-25T00:00:00Z');
  await run();

  expect(await db.orm.public.Match.all()).toHaveLength(3);
  expect(await match(2)).toMatchObject({
    kickoffAt: '2027-04-24T19:00:00.000Z',
    score: { ft: [0, 2], ht: undefined },
  });
});

test("a match that vanishes from its season's list is asked for by id", async () => {
  const { follow, show, run, clock, match } = await feedForTest();
  await follow({});
  const other = { id: 2, teams: [3, 4], kickoff: TOMORROW };
  show({ kickoff: TOMORROW }, other);
  await run();

  show({ season: 2025, status: 'CANC', kickoff: TOMORROW }, other);
  clock.advance({ hours: 4 });

  expect(await run('feed-fixtures')).toContain('fixtures?id=1');
  expect((await match()).status).toBe('cancelled');
});

test("keeps the feed's table as given, with its deductions and tie-breaks, through empty and failed replies", async () => {
  const { follow, run, clock, provider, db } = await feedForTest();
  await follow({});
  const table = standingsRow([
    { club: 1, points: 30, goals: 12 },
    { club: 2, points: 30, goals: 40 },
    { club: 3, points: 24, goals: 50 },
  ]);

  for (const reply of [[table], [], refusal({ plan: 'No' })]) {
    provider.answers.standings = () => reply;
    clock.advance({ days: 2 });
    expect(await run()).toContain('standings?league=39&season=2026');

    const { tables } = await db.orm.public.LeagueFacts.first({ leagueId: 'l_39', season: 2026 });
    expect(tables[0].rows.map(({ team, won, points }) => [team.id, won, points])).toEqual([
      ['t_1', 10, 30],
      ['t_2', 10, 30],
      ['t_3', 10, 24],
    ]);
  }
});

test('empty replies erase no squad, stadium, absence or fixture', async () => {
  const { follow, show, run, clock, provider, db, facts } = await feedForTest();
  await follow({});
  show({ kickoff: '2027-01-16T15:00:00Z' });
  provider.answers['players/squads'] = () => [
    { players: [{ name: 'Keeper', position: 'Goalkeeper' }] },
  ];
  provider.answers.teams = () => [{ team: team(1), venue: { name: 'The Park', surface: 'grass' } }];
  provider.answers.injuries = () =>
    [2, 2, 7].map((id) => ({ team: team(id), player: { name: 'Hurt', reason: 'Knock' } }));
  await run();
  const stored = async () => [
    await db.orm.public.ClubFacts.first({ teamId: 't_1' }),
    await facts(),
  ];
  const before = await stored();
  expect(before).toMatchObject([
    { squad: [{ position: 'goalkeeper' }], stadium: { name: 'The Park' }, transfers: null },
    { absences: [{ side: 'away', player: 'Hurt', reason: 'injury', doubtful: false }] },
  ]);

  provider.answers = {};
  show();
  clock.advance({ days: 8 });

  expect(pathsOf(await run())).toEqual(
    expect.arrayContaining(['leagues', 'players/squads', 'teams', 'injuries']),
  );
  expect(await stored()).toEqual(before);
});

test('keeps the last odds before kick-off', async () => {
  const { follow, show, run, clock, provider, db } = await feedForTest();
  await follow({});
  show({ kickoff: TOMORROW });

  for (const [time, reply] of [
    ['2027-01-09T16:00Z', [oddsRow([2, 3.4, 3.8])]],
    ['2027-01-10T13:00Z', [oddsRow([1.8, 3.6, 4.4])]],
    ['2027-01-10T14:50Z', []],
    ['2027-01-10T15:10Z', [oddsRow([1.2, 6, 15])]],
  ]) {
    clock.set(time);
    provider.answers.odds = () => reply;
    await run();
  }

  expect((await db.orm.public.Match.first()).odds).toEqual({ result: [1.8, 3.6, 4.4] });
  expect(provider.requests.filter((request) => request.startsWith('odds'))).toHaveLength(3);
});

test('a refused season stops no other, and is not asked for again at once', async () => {
  const { follow, show, run, clock, provider, match, warnings } = await feedForTest();
  await follow({ seasons: [2025, 2026] });
  show({ season: 2025, kickoff: '2026-01-01T15:00:00Z', status: 'FT', fulltime: [1, 0] });
  provider.answers.fixtures = ({ season }) =>
    season === '2026' ? refusal({ plan: 'Past seasons only' }) : undefined;

  await run();
  expect((await match()).status).toBe('ft');
  expect(warnings).toEqual([expect.stringContaining('Past seasons only')]);

  clock.advance({ minutes: 30 });
  expect(await run('feed-fixtures')).toEqual([]);
  clock.advance({ minutes: 30 });
  expect(await run('feed-fixtures')).toEqual(['fixtures?league=39&season=2026']);
});

test('a league that is no longer followed costs nothing, and its matches are not called stale', async () => {
  const t = await feedForTest();
  await t.follow({});
  t.show({ kickoff: TOMORROW });
  await t.run();

  await unfollowLeagues(t, ['39']);
  t.clock.advance({ days: 1 });

  expect(await t.run()).toEqual([]);
  expect(await t.today()).toMatchObject({ staleSince: null, matches: [{ id: 'm_1' }] });
});

test('stadiums that arrive before any fixture are kept', async () => {
  const { follow, run, provider, db } = await feedForTest();
  await follow({});
  provider.answers.teams = () => [{ team: team(1), venue: { name: 'The Park' } }];

  await run('feed-reference');

  expect(await db.orm.public.ClubFacts.all()).toMatchObject([
    { teamId: 't_1', stadium: { name: 'The Park' } },
  ]);
});
