import { isInPlay } from '@fmp/contract/matches';
import { recordedRows, recording, recordingsIn } from '@fmp/dev/testing/api-football-recordings';
import { fixtureRow } from '@fmp/dev/testing/api-football-rows';
import { feedForTest } from '@fmp/dev/testing/feed-for-test';
import { hasSharedData, sharedData } from '@fmp/dev/testing/shared-data';
import { describe, expect, test } from 'vitest';
import { importFiles } from '../ingest/import-files.ts';
import { readListings } from '../matches/listings.ts';
import { readMatches } from './readings.ts';

const STATUSES = {
  scheduled: /^(NS|TBD)$/,
  live: /^(1H|2H|LIVE|INT|SUSP)$/,
  ht: /^HT$/,
  ft: /^(FT|AET|PEN)$/,
  postponed: /^PST$/,
  cancelled: /^(CANC|ABD|AWD|WO)$/i,
};

/** What must be stored of a recorded fixture. */
function stateOf({ fixture, teams, goals }) {
  const status = Object.keys(STATUSES).find((name) => STATUSES[name].test(fixture.status.short));
  const score = ['live', 'ht', 'ft'].includes(status) ? [goals.home, goals.away] : undefined;
  return [
    `m_${fixture.id}`,
    `t_${teams.home.id}`,
    `t_${teams.away.id}`,
    fixture.timestamp * 1000,
    status,
    score,
  ];
}

async function replay() {
  const t = await feedForTest();
  return {
    ...t,
    /** Stores a reply, whatever request it was recorded for. */
    store(reply) {
      t.provider.answers.fixtures = () => reply;
      return readMatches(t, () => t.feed.fixtures({ league: '39', season: 2026 }));
    },
    async expectStored(rows) {
      const matchIds = rows.map((row) => `m_${row.fixture.id}`);
      const listings = await readListings(t.db, matchIds);
      const stored = matchIds.map((matchId) => {
        const { id, home, away, kickoffAt, status, score } = listings.get(matchId).match;
        return [id, home.id, away.id, Date.parse(kickoffAt), status, score.now];
      });
      expect(stored).toEqual(rows.map(stateOf));
    },
  };
}

const goalsIn = (events) =>
  ['home', 'away'].map(
    (side) => events.filter((event) => event.type === 'goal' && event.side === side).length,
  );

describe.skipIf(!hasSharedData)('recorded fixtures', { timeout: 300_000 }, () => {
  test('every list is stored whole', async () => {
    const { store, expectStored, clock, match, warnings } = await replay();
    const lists = recordingsIn('fixtures').filter((name) => !name.includes('poll'));

    for (const name of [
      ...lists,
      'fixtures-live/live-all-rome-timezone',
      'fixtures-headtohead/490-491',
    ]) {
      const rows = recordedRows(name);
      const begun = rows.filter(({ goals }) => goals.home !== null);
      if (begun.length > 0)
        clock.set(new Date(1000 * Math.max(...begun.map(({ fixture }) => fixture.timestamp))));
      await store(recording(name));
      await expectStored(rows);
    }

    expect(warnings).toEqual([]);
    const scoreOf = async (id) => (await match(id)).score;
    expect(await scoreOf(1466189), 'awarded').toEqual({});
    expect(await scoreOf(1208441), 'self-contradictory').toMatchObject({
      now: [0, 2],
      ft: undefined,
    });
    expect(await scoreOf(253398), 'cumulative extra time').toMatchObject({
      ft: [1, 1],
      et: [2, 1],
    });
  });

  test("three polls of one Saturday end in the last one's state", async () => {
    const { store, expectStored, clock, match } = await replay();

    for (const [index, time] of ['07:30', '16:40', '17:20'].entries()) {
      const name = `fixtures/day-2025-08-09-poll-${index + 1}`;
      clock.set(`2025-08-09T${time}Z`);
      await store(recording(name));
      await expectStored(recordedRows(name));
    }

    expect((await match(1354558)).score.ft, 'corrected').toEqual([3, 0]);
    expect(await match(1429793), 'reopened').toMatchObject({
      status: 'live',
      score: { ft: undefined },
    });
  });

  test("fourteen live readings end in the last one's state, and those that left are chased", async () => {
    const { follow, run, provider, clock, expectStored, match, facts, db } = await replay();
    const names = recordingsIn('fixtures-live').filter((name) => name.includes('sequence'));
    const minutes = [0, 25, 29, 55, 62, 81, 92, 102, 120, 134, 148, 164, 178, 193];
    const seen = new Map(names.flatMap(recordedRows).map((row) => [row.fixture.id, row]));
    const last = recordedRows(names.at(-1));
    const left = [...seen.values()].filter(
      (row) => !last.some(({ fixture }) => fixture.id === row.fixture.id),
    );
    // No final reply was recorded. These are made up, for every other match that left.
    const finals = left
      .filter((_, index) => index % 2 === 0)
      .map((row) => ({
        ...row,
        fixture: { ...row.fixture, status: { short: 'FT', elapsed: 90 } },
        score: { ...row.score, fulltime: row.goals },
      }));
    const unanswered = left.filter((_, index) => index % 2 === 1).map(({ fixture }) => fixture);
    provider.fixtures = () => finals;
    const start = Date.parse('2026-02-04T22:57Z');
    clock.set(new Date(start));
    await follow(
      ...[...seen.values()].map(({ league }) => ({ id: league.id, seasons: [league.season] })),
    );

    for (const [index, name] of names.entries()) {
      clock.set(new Date(start + minutes[index] * 60_000));
      provider.answers.fixtures = ({ live }) => live && recording(name);
      await run('feed-live');
      await expectStored(recordedRows(name));
    }

    await expectStored(finals);
    for (const { fixture, events } of last) {
      expect((await match(fixture.id)).minute).toBe(fixture.status.elapsed);
      expect((await facts(fixture.id)).events).toHaveLength(events.length);
    }
    for (const { id, timestamp } of unanswered) {
      expect(isInPlay(await match(id))).toBe(clock.now() / 1000 - timestamp < 4 * 3600);
    }

    provider.answers = {};
    clock.advance({ hours: 4 });
    await run('feed-live');
    const asked = (await run('feed-details')).join();
    expect((await db.orm.public.Match.all()).filter(isInPlay)).toEqual([]);
    expect(unanswered.length).toBeGreaterThan(10);
    for (const { id } of unanswered) expect(asked).toContain(String(id));
  });

  test.each(['before', 'after'])(
    'three seasons of files imported %s the feed make 1,140 matches',
    async (order) => {
      const { follow, run, provider, db } = await replay();
      const files = ['2223', '2324', '2425'].map((years) =>
        sharedData('football-data', `E0-${years}.csv`),
      );
      provider.answers.fixtures = ({ season }) =>
        recording(`fixtures/season-premier-league-${season}`);

      if (order === 'before') await importFiles(db, files);
      await follow({ seasons: [2022, 2023, 2024] });
      await run('feed-fixtures');
      if (order === 'after') await importFiles(db, files);

      const matches = await db.orm.public.Match.all();
      const clubs = (await db.orm.public.Team.all()).map(({ name }) => name);
      expect(matches).toHaveLength(1140);
      expect(matches.filter(({ odds }) => odds)).toHaveLength(1140);
      expect(await db.orm.public.League.all()).toHaveLength(1);
      expect(clubs).toHaveLength(24);
      expect(clubs).toContain('Manchester United');
    },
  );

  test('whole matches have events that add up, line-ups, statistics and substitutes who come on', async () => {
    const { store, facts, match, db, warnings } = await replay();

    for (const name of recordingsIn('fixtures-by-id')) {
      for (const { key } of await store(recording(name))) {
        const { events, lineups, statistics } = await facts(key);
        const starters = [...lineups.home.starters, ...lineups.away.starters];
        const short = (player) => player[0] + player.split(' ').at(-1);
        const started = (player) =>
          starters.some((starter) => short(starter.name) === short(player));
        const subs = events.filter(({ type }) => type === 'sub');

        expect(goalsIn(events), name).toEqual((await match(key)).score.now);
        expect(starters.filter(({ grid }) => grid)).toHaveLength(22);
        expect(statistics.possession[0] + statistics.possession[1]).toBe(100);
        expect(
          subs.filter(({ player }) => started(player)),
          name,
        ).toEqual([]);
        expect(
          subs.some(({ otherPlayer }) => started(otherPlayer)),
          name,
        ).toBe(true);
      }
    }

    expect(warnings).toEqual([]);
    const { xgHome, xgAway } = await db.orm.public.Match.first({ id: 'm_1208022' });
    expect([xgHome, xgAway]).toEqual((await facts(1208022)).statistics.xg);
  });

  test('events, statistics and line-ups recorded alone are read inside a made-up fixture', async () => {
    const { store, facts, warnings } = await replay();
    let id = 0;
    async function factsOf(block, name, teams) {
      id += 1;
      await store([
        {
          ...fixtureRow({ id, teams, status: 'FT' }),
          [block]: recordedRows(`fixtures-${block}/${name}`),
        },
      ]);
      return (await facts(id))[block];
    }

    for (const [name, teams, goals, oddity] of [
      ['1029007-var-null-detail', [172, 175], [3, 0], { type: 'var', detail: 'review' }],
      ['1044918-own-goal-and-var-cancelled', [82, 95], [2, 2], { detail: 'own', side: 'away' }],
      ['1044951-negative-minute', [99, 82], [1, 1], { minute: 0, type: 'card' }],
      ['1208041-second-yellow', [42, 51], [1, 1], { minute: 49, detail: 'secondYellow' }],
      [
        '1208140-subs-usual-order',
        [50, 47],
        [0, 4],
        { type: 'sub', player: expect.stringContaining('Grealish') },
      ],
      ['1213747-missed-penalty', [106, 81], [1, 5], { minute: 9, type: 'missedPenalty' }],
      ['605443-null-player-name', [720, 530], [1, 2], { type: 'card', player: null }],
    ]) {
      const events = await factsOf('events', name, teams);
      expect(goalsIn(events)).toEqual(goals);
      expect(events).toContainEqual(expect.objectContaining(oddity));
    }
    expect(await factsOf('statistics', '1208140-with-xg', [50, 47])).toMatchObject({
      xg: [2.14, 2.51],
      shots: [23, 9],
    });
    expect(await factsOf('statistics', '215662-no-xg', [463, 442])).not.toHaveProperty('xg');
    expect(await factsOf('statistics', '1223728-empty', [1, 2])).toBeUndefined();
    expect(await factsOf('lineups', '1381189-grid', [40, 52])).toMatchObject({
      home: { formation: '4-2-3-1' },
    });
    expect(await factsOf('lineups', '1430657-empty', [3, 4])).toBeUndefined();
    expect(warnings).toEqual([]);
  });

  test('every recorded error is a failure, and erases nothing', async () => {
    const { store, match } = await replay();
    await store([fixtureRow({ status: 'FT', fulltime: [1, 0] })]);

    const failures = [];
    for (const name of recordingsIn('errors'))
      await store(recording(name)).catch(({ failure }) => failures.push(failure));

    expect(failures).toEqual([
      'unavailable',
      'refused',
      'unavailable',
      'refused',
      'limit',
      'refused',
    ]);
    expect((await match()).score.ft).toEqual([1, 0]);
  });
});
