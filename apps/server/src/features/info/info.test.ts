import { openInfo } from '@fmp/contract/info';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from 'vitest';

const api = await backendForFile();
const user = await api.signIn({ plan: 'premium' });
const read = (id) => user.call(openInfo, { params: { id } });

const [lastSeason, today, final, debut] = await storeMatches(api.services, [
  { home: 'Harbour', away: 'Hill', kickoffAt: '2026-04-04T15:00Z', ft: [0, 4], season: 2025 },
  { home: 'Harbour', away: 'Hill', kickoffAt: '2027-01-09T12:00Z', ft: [7, 0] },
  { home: 'Harbour', away: 'Hill', kickoffAt: '2027-05-01T15:00Z', league: 'Cup', neutral: true },
  { home: 'New', away: 'Newer', kickoffAt: '2027-01-10T15:00Z', league: 'Unheard of' },
  { home: 'Hill', away: 'Vale', kickoffAt: '2026-09-05T15:00Z', ft: [0, 0] },
  { home: 'Harbour', away: 'Vale', kickoffAt: '2026-10-03T15:00Z', ft: [2, 0] },
  {
    home: 'Vale',
    away: 'Harbour',
    kickoffAt: '2026-11-07T15:00Z',
    ft: [1, 0],
    xgHome: 1.5,
    xgAway: 0.5,
    onTargetHome: 6,
    onTargetAway: 2,
  },
  { home: 'Vale', away: 'Harbour', kickoffAt: '2026-12-02T19:00Z', ft: [1, 3], league: 'Cup' },
]);

const move = ([player, date]) => ({
  date,
  player,
  direction: 'in',
  otherClub: null,
  kind: 'free',
  fee: null,
});
const harbour = {
  stadium: { name: 'The Quay', city: null, address: null, capacity: 9000, surface: 'grass' },
  squad: [{ name: 'A. Keeper', number: 1, age: 30, position: 'goalkeeper' }],
  ratings: [
    { name: 'A. Keeper', position: null, rating: 7.1, appearances: 3, goals: 0, assists: 0 },
  ],
  transfers: [
    ['A. Twice', '2026-08-01'],
    ['A. Twice', '2026-07-31'],
    ['B. Winter', '2026-01-20'],
    ['C. Old', '2025-07-01'],
  ].map(move),
};
const absence = { side: 'away', player: 'B. Sore', doubtful: true, reason: 'knee' };
await api.db.orm.public.ClubFacts.create({ teamId: idOf('t', 'Harbour'), ...harbour });
await api.db.orm.public.MatchFacts.create({ matchId: today, absences: [absence] });

test("a current match has each club's squad, ratings, latest transfers and absences", async () => {
  const { home, away, stadium, pastSeason } = await read(today);

  expect(pastSeason).toBe(false);
  expect(stadium).toEqual(harbour.stadium);
  expect(home).toMatchObject({ squad: harbour.squad, ratings: harbour.ratings, absences: [] });
  expect(home.transfers.map(({ date }) => date)).toEqual(['2026-08-01', '2026-01-20']);
  expect(away).toMatchObject({ squad: [], ratings: [], transfers: [], absences: [absence] });
});

test("the report counts this competition's season before kick-off, and lists any recent result", async () => {
  const { report, recent } = (await read(today)).home;

  expect(report).toEqual({
    played: 2,
    won: 1,
    drawn: 0,
    lost: 1,
    scored: 2,
    conceded: 1,
    cleanSheets: 1,
    failedToScore: 1,
    xgFor: 0.5,
    xgAgainst: 1.5,
    shotsOnTarget: 2,
  });
  expect(
    recent.map(({ side, opponent, scored, conceded }) => [side, opponent, scored, conceded]),
  ).toEqual([
    ['away', 'Vale', 3, 1],
    ['away', 'Vale', 0, 1],
    ['home', 'Vale', 2, 0],
    ['home', 'Hill', 0, 4],
  ]);
});

test("an old match has its own season's table and transfers, and not today's players", async () => {
  const { standings, home, pastSeason } = await read(lastSeason);

  expect(standings.season).toEqual({ from: 2025, to: 2026 });
  expect(standings.tables[0].rows.map(({ team }) => team.name)).toEqual(['Hill', 'Harbour']);
  expect(home.transfers.map(({ date }) => date)).toEqual(['2026-01-20', '2025-07-01']);
  expect({ pastSeason, ...home }).toMatchObject({ pastSeason: true, squad: [], ratings: [] });
});

test('a year on, a match is old even if its league has had no newer season', async () => {
  api.clock.advance({ days: 367 });
  const later = await api.signIn();

  expect(await later.call(openInfo, { params: { id: today } })).toMatchObject({
    pastSeason: true,
    home: { squad: [] },
  });
});

test("a match on neutral ground does not get the home side's stadium", async () => {
  expect(await read(final)).toMatchObject({ neutral: true, stadium: null });
});

test("of a competition's groups, only the two clubs' own are shown", async () => {
  const { rows } = (await read(today)).standings.tables[0];
  const tables = rows.map((row) => ({ group: `With ${row.team.name}`, rows: [row] }));
  await api.db.orm.public.LeagueFacts.create({ leagueId: idOf('l', 'Cup'), season: 2026, tables });

  const { standings } = await read(final);
  expect(standings.tables.map(({ group }) => group)).toEqual(['With Harbour', 'With Hill']);
});

test('a match of which nothing is known has empty views, and no zero for a missing figure', async () => {
  expect(await read(debut)).toMatchObject({
    stadium: null,
    home: { report: { played: 0, xgFor: null }, recent: [], squad: [], absences: [] },
  });
});
