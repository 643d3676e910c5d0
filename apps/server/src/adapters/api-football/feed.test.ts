import { eventRow, fixtureRow, lineupRow, oddsRow, team } from '@fmp/dev/testing/api-football-rows';
import { refusal } from '@fmp/dev/testing/api-football-server';
import { adapterForTest } from '@fmp/dev/testing/feed-for-test';
import { expect, test } from 'vitest';
import { apiFootball } from './feed.ts';

const season = { league: '39', season: 2026 };

test.each([
  ['a season outside the plan', refusal({ plan: 'Not on this plan' }), 'refused'],
  ['a suspended account', refusal({ access: 'Suspended' }), 'unavailable'],
  ['the limit of the minute', refusal({ rateLimit: 'Too many' }), 'limit'],
  ['the limit of the minute under 429', { status: 429, body: '' }, 'limit'],
  ['the limit of the day', refusal({ requests: 'Too many' }), 'limit'],
  ['a time-out', { status: 499, body: '{"message":"Time-out"}' }, 'unavailable'],
  ['a crash', { status: 500, body: '{"message":"Oops"}' }, 'unavailable'],
  ['a page of HTML', { body: '<html>' }, 'unavailable'],
  ['some other JSON', { body: '{"message":"Hello"}' }, 'unavailable'],
])('%s is a failure, not an empty list', async (_case, reply, failure) => {
  const { provider, feed } = await adapterForTest();
  provider.answers.fixtures = () => reply;

  await expect(feed.fixtures(season)).rejects.toMatchObject({ failure });
});

test('a wrong key and a server that is gone are outages, and neither shows the key', async () => {
  const { provider, log } = await adapterForTest();
  const feed = apiFootball({ url: provider.url, key: 'secret', log });
  const outage = { failure: 'unavailable', message: expect.not.stringContaining('secret') };

  await expect(feed.leagues()).rejects.toMatchObject(outage);
  await provider.stop();
  await expect(feed.leagues()).rejects.toMatchObject(outage);
});

test('204 is an empty list', async () => {
  const { provider, feed } = await adapterForTest();
  provider.answers.standings = () => ({ status: 204, body: '' });

  expect(await feed.standings(season)).toEqual([]);
});

test('tracks both limits, even through a refusal that has no headers', async () => {
  const { provider, feed } = await adapterForTest();
  await feed.leagues();
  expect(feed.quota()).toEqual({
    dayLimit: 7500,
    dayLeft: 7499,
    minuteLimit: 300,
    minuteLeft: 299,
  });

  provider.plan.minute = 1;
  await expect(feed.leagues()).rejects.toThrow('this minute');
  expect(feed.quota()).toMatchObject({ dayLeft: 7499, minuteLeft: 0 });
});

test('logs and skips an unreadable fixture', async () => {
  const { provider, feed, warnings } = await adapterForTest();
  provider.answers.fixtures = () => [
    fixtureRow({ id: 1 }),
    { ...fixtureRow({ id: 2 }), teams: null },
    fixtureRow({ id: 3 }),
  ];

  expect((await feed.fixtures(season)).map(({ key }) => key)).toEqual(['1', '3']);
  expect(warnings).toEqual([expect.stringContaining('row 2: teams')]);
});

test('the live list has only the leagues asked for, and only a full read has line-ups', async () => {
  const { feed, show } = await adapterForTest();
  const playing = {
    status: '1H',
    elapsed: 9,
    goals: [1, 0],
    events: [eventRow(5, 'Goal', 'Normal Goal')],
  };
  show({ ...playing, lineups: [lineupRow(1, [9])] }, { ...playing, id: 2, league: 140 });

  expect(await feed.live(['39'])).toMatchObject([
    { key: '1', events: [{ minute: 5 }], lineups: undefined },
  ]);
  expect(await feed.live(['39', '140'])).toHaveLength(2);
  expect(await feed.matches(['1'])).toMatchObject([
    { lineups: { home: { formation: null }, away: null } },
  ]);
});

test("a cup tie is neutral only on a ground known to be neither side's", async () => {
  const { provider, feed, show } = await adapterForTest();
  provider.answers.teams = () =>
    [1, 2].map((id) => ({ team: team(id), venue: { id, name: `Ground ${id}` } }));
  show({ id: 1, venue: 1 }, { id: 2, venue: 9 }, { id: 3 }, { id: 4, venue: 9, teams: [1, 3] });

  const ties = await feed.fixtures({ ...season, cup: true });

  expect(ties.map(({ neutral }) => neutral)).toEqual([false, true, undefined, undefined]);
});

test("reads every page of players, and weighs a club's competitions by appearances", async () => {
  const { provider, feed } = await adapterForTest();
  const spell = (club, appearences, rating) => ({
    team: team(club),
    games: { appearences, rating, position: 'Attacker' },
    goals: { total: 1, assists: null },
  });
  const player = (name, ...statistics) => ({ player: { name }, statistics });
  provider.answers.players = () => [
    ...Array.from({ length: 43 }, (_, index) => player(`Player ${index}`, spell(1, 1, '6.0'))),
    player('Unused', spell(1, null, null)),
    player(
      'O&apos;Last',
      spell(1, 9, '7.000000'),
      spell(1, 1, '9.0'),
      spell(1, 2, null),
      spell(2, 5, '1.0'),
    ),
  ];

  const ratings = await feed.playerRatings('1', 2026);

  expect(provider.requests).toHaveLength(3);
  expect(ratings).toHaveLength(44);
  expect(ratings[0]).toEqual({
    name: "O'Last",
    position: 'forward',
    rating: 7.2,
    appearances: 12,
    goals: 3,
    assists: 0,
  });
});

test('odds are the median of the bookmakers, and none if they cannot be true', async () => {
  const { provider, feed } = await adapterForTest();
  provider.answers.odds = () => [oddsRow([2, 3.4, 3.8], [2.1, 3.3, 3.6], [9, 5, 1.3])];
  expect(await feed.odds('1')).toEqual({ result: [2.1, 3.4, 3.6] });

  provider.answers.odds = () => [oddsRow([1, 21, 151])];
  expect(await feed.odds('1')).toEqual({ result: [1.01, 21, 100] });

  provider.answers.odds = () => [oddsRow([9, 9, 9])];
  expect(await feed.odds('1')).toBeUndefined();
});

test.each([
  ['€ 5M', 'transfer', { amount: 5_000_000, currency: 'EUR' }],
  ['1.8M €', 'transfer', { amount: 1_800_000, currency: 'EUR' }],
  ['£ 250K', 'transfer', { amount: 250_000, currency: 'GBP' }],
  ['Free Transfer', 'free', null],
  ['Loan', 'loan', null],
  ['Back from Loan', 'loanReturn', null],
  ['N/A', 'unknown', null],
  [null, 'unknown', null],
])('reads a transfer labelled %s', async (type, kind, fee) => {
  const { provider, feed } = await adapterForTest();
  const move = { date: '2026-07-01', type, teams: { in: team(2), out: team(1) } };
  provider.answers.transfers = () => [
    { player: { name: 'Mover' }, transfers: [move, { ...move, date: '010113' }] },
  ];

  expect(await feed.transfers('1')).toEqual([
    { date: '2026-07-01', player: 'Mover', direction: 'out', otherClub: 'Club 2', kind, fee },
  ]);
});

test('reasons for absence become codes', async () => {
  const { provider, feed } = await adapterForTest();
  const codes = {
    'Torn cruciate ligament': 'knee',
    'Thigh muscle injury': 'thigh',
    'Red card Suspended': 'redCard',
    'Yellow Cards': 'yellowCards',
    Suspension: 'suspended',
    'International duty': 'internationalDuty',
    'Achilles Injury': 'injury',
    Illness: 'illness',
    'Missed the bus': 'other',
  };
  provider.answers.injuries = () =>
    Object.keys(codes).map((reason) => ({
      team: team(1),
      player: { name: reason, type: 'Questionable', reason },
    }));

  const absences = await feed.absences('1');

  expect(Object.fromEntries(absences.map(({ player, reason }) => [player, reason]))).toEqual(codes);
  expect(absences[0].doubtful).toBe(true);
});
