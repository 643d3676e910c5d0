import { PlayerRating, SquadPlayer, Stadium, Transfer } from '@fmp/contract/club-facts';
import { Scorer, Table } from '@fmp/contract/league-facts';
import { recordedRows, recording } from '@fmp/dev/testing/api-football-recordings';
import { adapterForTest, feedForTest } from '@fmp/dev/testing/feed-for-test';
import { hasSharedData } from '@fmp/dev/testing/shared-data';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { followLeagues } from './leagues.ts';

/** The value, once it is known to have exactly the contract's shape. */
function shaped(schema, value) {
  expect(v.parse(schema, value)).toEqual(value);
  return value;
}

describe.skipIf(!hasSharedData)('recorded reference data', { timeout: 300_000 }, () => {
  test('Serie A fills itself', async () => {
    const t = await feedForTest();
    const { Match, ClubFacts, LeagueFacts, MatchFacts } = t.db.orm.public;
    const injuries = recordedRows('injuries/serie-a-2025-season');
    const forCagliari =
      (name) =>
      ({ team, page }) =>
        team === '490' && !page ? recording(name) : [];
    t.clock.set('2026-01-03T12:00Z');
    t.provider.plan.minute = 900;
    t.provider.answers = {
      leagues: () => recording('leagues/all-current-2026-01'),
      fixtures: ({ season }) => season && recording('fixtures/season-serie-a-2025-midseason'),
      standings: () => recording('standings/serie-a-2025-midseason'),
      teams: () => recording('teams/serie-a-2025'),
      'players/topscorers': () => recording('topscorers/serie-a-2025'),
      'players/squads': forCagliari('squads/team-490'),
      players: forCagliari('players/team-490-2025-page-1-of-2'),
      odds: ({ fixture }) =>
        recording(
          fixture === '1378041' ? 'odds/fixture-1378041' : 'odds/fixture-1208140-expired-empty',
        ),
      injuries: ({ fixture }) => injuries.filter((row) => row.fixture.id === Number(fixture)),
    };

    await followLeagues(t, t.feed, ['135']);
    await t.run();

    expect(t.warnings).toEqual([]);
    expect((await t.today()).leagues).toMatchObject([
      { id: 'l_135', name: 'Serie A', country: 'IT' },
    ]);
    expect((await Match.all()).filter(({ odds }) => odds)).toMatchObject([
      {
        id: 'm_1378041',
        odds: { result: [3.64, 3, expect.closeTo(2.265, 1)], total: [2.62, 1.5] },
      },
    ]);

    const { tables, scorers } = await LeagueFacts.first({ leagueId: 'l_135', season: 2025 });
    expect(shaped(v.array(Table), tables)[0].rows[0]).toMatchObject({
      team: { id: 't_489' },
      points: 38,
      form: ['win', 'win', 'draw', 'win', 'win'],
    });
    expect(shaped(v.array(Scorer), scorers)[0]).toMatchObject({ team: { id: 't_505' }, goals: 9 });

    expect((await ClubFacts.all()).map(({ stadium }) => shaped(Stadium, stadium))).toHaveLength(20);
    const { squad, ratings } = await ClubFacts.first({ teamId: 't_490' });
    expect(shaped(v.array(SquadPlayer), squad).filter(({ position }) => position)).toHaveLength(35);
    expect(shaped(v.array(PlayerRating), ratings)).toHaveLength(16);
    expect(ratings[0]).toMatchObject({ rating: 7.39, appearances: 18, position: 'goalkeeper' });

    const previews = await MatchFacts.all();
    expect(previews.length).toBeGreaterThan(9);
    for (const { matchId, absences } of previews) {
      const rows = injuries.filter(({ fixture }) => `m_${fixture.id}` === matchId);
      expect(absences).toHaveLength(new Set(rows.map(({ player }) => player.id)).size);
    }
  });

  test.each([
    ['premier-league-2024', [20]],
    ['champions-league-2023-groups', [4, 4, 4, 4, 4, 4, 4, 4]],
    ['argentina-2025-overlapping-tables', [30, 15, 15, 30]],
    ['cup-empty', undefined],
  ])('stores the tables of %s', async (name, sizes) => {
    const { follow, run, provider, db } = await feedForTest();
    await follow({});
    provider.answers.standings = () => recording(`standings/${name}`);

    await run();

    expect(
      (await db.orm.public.LeagueFacts.first())?.tables.map(({ rows }) => rows.length),
    ).toEqual(sizes);
  });

  test("stores a club's latest transfers, and text without entities", async () => {
    const { follow, show, run, provider, db, warnings } = await feedForTest();
    await follow({});
    const clubs = recordedRows('teams/premier-league-2024').map(({ team }) => team.id);
    show(...[...clubs, 25, 503].map((id) => ({ id, teams: [id, 135] })));
    const squads = { 50: 'squads/team-50-html-entity', 25: 'squads/team-25-national' };
    const transfers = { 135: 'transfers/team-135-cruzeiro', 503: 'transfers/player-123' };
    Object.assign(provider.answers, {
      teams: () => recording('teams/premier-league-2024'),
      'players/topscorers': () => recording('topscorers/bundesliga-2023'),
      'players/squads': ({ team }) => squads[team] && recording(squads[team]),
      transfers: ({ team }) => transfers[team] && recording(transfers[team]),
    });

    await run();

    const facts = Object.fromEntries(
      (await db.orm.public.ClubFacts.all()).map((row) => [row.teamId, row]),
    );
    const dates = shaped(v.array(Transfer), facts.t_135.transfers).map(({ date }) => date);
    expect(warnings).toEqual([]);
    expect(JSON.stringify(facts)).not.toContain('&apos;');
    expect(facts.t_50.squad.map(({ name }) => name)).toContain("N. O'Reilly");
    expect(facts.t_25.squad).toHaveLength(27);
    expect(dates).toHaveLength(60);
    expect(dates).toEqual(dates.toSorted().toReversed());
    expect(facts.t_503.transfers).toMatchObject([
      { direction: 'in', kind: 'unknown' },
      { direction: 'in', kind: 'loan' },
    ]);
    expect((await db.orm.public.LeagueFacts.first()).scorers).toHaveLength(20);
  });

  test('reads every league with its country and what it covers', async () => {
    const { provider, feed } = await adapterForTest();
    provider.answers.leagues = () => recording('leagues/all-current-2026-01');
    const leagues = await feed.leagues();
    const covering = (name) =>
      leagues.filter(({ seasons }) => seasons.at(-1).covers.includes(name)).length;

    expect(leagues).toHaveLength(1206);
    expect(
      ['events', 'lineups', 'standings', 'statistics', 'absences', 'odds'].map(covering),
    ).toEqual([937, 694, 668, 137, 115, 122]);
    expect(
      leagues
        .map(({ country }) => country)
        .filter((code) => !/^([A-Z]{2}|GB-\w+|world)$/.test(code)),
    ).toEqual([]);

    provider.answers.leagues = () => recording('leagues/premier-league-all-seasons');
    const [{ seasons }] = await feed.leagues();
    expect(seasons[0].covers).not.toContain('statistics');
    expect(seasons.at(-1).covers).toContain('statistics');
  });

  test('gives nearly every reason for absence a code', async () => {
    const { provider, feed } = await adapterForTest();
    for (const name of ['injuries/serie-a-2025-season', 'injuries/bundesliga-2024-03-31']) {
      provider.answers.injuries = () => recording(name);
      const absences = await feed.absences('1');
      const uncoded = recordedRows(name).filter((_, index) => absences[index].reason === 'other');

      for (const { player } of uncoded)
        expect(player.reason).toMatch(/^(Inactive|ineligible|Rest)$/);
      expect(uncoded.length).toBeLessThan(absences.length / 10);
    }
  });
});
