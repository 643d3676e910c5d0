import { Lineups, MatchEvent } from '@fmp/contract/match-facts';
import { isInPlay } from '@fmp/contract/matches';
import { completeOdds } from '@fmp/contract/odds';
import { SIDES } from '@fmp/contract/primitives';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { TEST_NOW, testClock } from '../testing/test-clock.ts';
import { sampleFeed } from './feed.ts';
import { findStory } from './stories.ts';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const START = Date.parse(TEST_NOW);

const feedAt = (time) => sampleFeed(testClock(new Date(time)));
const sum = (items, figure) => items.reduce((total, item) => total + figure(item), 0);
const mean = (items, figure) => sum(items, figure) / items.length;
const names = (players) => players.map(({ name }) => name);

async function allFixtures(feed) {
  const seasons = (await feed.leagues()).flatMap(({ key, seasons }) =>
    seasons.map(({ year }) => feed.fixtures({ league: key, season: year })),
  );
  return (await Promise.all(seasons)).flat();
}

/** Checks a covered league's present season at moments of many years. */
function forAnySeason(check) {
  const moments = fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  return fc.assert(
    fc.asyncProperty(fc.noBias(moments), fc.nat(3), async (now, index) => {
      const feed = feedAt(now);
      const league = (await feed.leagues())[index];
      const season = { league: league.key, season: league.seasons.at(-1).year };
      const fixtures = await feed.fixtures(season);
      const keys = fixtures.filter(({ status }) => status === 'ft').map(({ key }) => key);
      await check({ feed, season, fixtures, finished: await feed.matches(keys) });
    }),
    { seed: 1, numRuns: 12, endOnFailure: true },
  );
}

describe('the calendar', () => {
  test('has finished, live, soon and later matches at any moment', async () => {
    // Whole minutes, so that the instant of a kick-off is among them. The pattern repeats monthly.
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(31 * 96)),
        fc.constantFrom(0, 1, 14),
        async (quarters, minutes) => {
          const now = Date.parse('2027-01-01') + (15 * quarters + minutes) * MINUTE;
          const feed = feedAt(now);
          const leagues = await feed.leagues();
          const seasons = leagues.map(({ key, seasons }) =>
            feed.fixtures({ league: key, season: seasons.at(-1).year }),
          );
          const fixtures = (await Promise.all(seasons)).flat();
          const has = (status, from, to) =>
            fixtures.some(
              (match) =>
                match.status === status &&
                match.kickoffAt > now + from &&
                match.kickoffAt <= now + to,
            );
          expect(has('ft', -3 * HOUR, 0)).toBe(true);
          expect(fixtures.some(isInPlay)).toBe(true);
          expect(has('scheduled', 0, HOUR)).toBe(true);
          expect(has('scheduled', HOUR, 2 * HOUR)).toBe(true);
          const live = await feed.live(leagues.map(({ key }) => key));
          expect(live).toMatchObject(fixtures.filter(isInPlay));
        },
      ),
      { seed: 1, numRuns: 200, endOnFailure: true },
    );
  });

  test('has every club meet every other at home and away, and never twice on one date', () =>
    forAnySeason(({ fixtures }) => {
      expect(new Set(fixtures.map(({ home, away }) => `${home.key} ${away.key}`)).size).toBe(
        14 * 13,
      );
      const outings = fixtures.flatMap(({ home, away, date }) => [
        `${date} ${home.key}`,
        `${date} ${away.key}`,
      ]);
      expect(new Set(outings).size).toBe(2 * 14 * 13);
    }));

  test('has two finished seasons behind the present one', () =>
    forAnySeason(async ({ feed, season }) => {
      for (const ago of [1, 2]) {
        const past = await feed.fixtures({ ...season, season: season.season - ago });
        expect(new Set(past.map(({ status }) => status))).toEqual(new Set(['ft']));
      }
    }));

  test('plays a postponed match on a later date', async () => {
    const postponed = (await allFixtures(feedAt(START))).find(
      ({ status }) => status === 'postponed',
    );
    const [played] = await feedAt(START + 30 * DAY).matches([postponed.key]);
    expect(played.status).toBe('ft');
    expect(+played.kickoffAt).toBeGreaterThan(+postponed.kickoffAt + DAY);
  });
});

describe('a match', () => {
  test('has goals that add up to its scores, by players who are on the pitch', () =>
    forAnySeason(({ finished }) => {
      for (const { score, events, lineups, statistics } of finished) {
        v.parse(v.array(MatchEvent), events);
        for (const [index, side] of SIDES.entries()) {
          const goals = events.filter((event) => event.type === 'goal' && event.side === side);
          expect(goals.length).toBe(score.ft[index]);
          expect(goals.filter(({ minute }) => minute <= 45).length).toBe(score.ht[index]);
          expect(statistics.shotsOnTarget[index] - statistics.saves[1 - index]).toBe(
            goals.filter(({ detail }) => detail !== 'own').length,
          );

          const pitch = new Set(names(lineups[side].starters));
          const bench = new Set(names(lineups[side].substitutes));
          const booked = new Set();
          const byOwnPlayers = events.filter(
            (event) => (event.side === side) !== (event.detail === 'own'),
          );
          for (const { type, detail, player, otherPlayer } of byOwnPlayers) {
            if (type === 'sub') {
              expect(bench.delete(player) && pitch.delete(otherPlayer)).toBe(true);
              pitch.add(player);
              continue;
            }
            expect(pitch.has(player) && pitch.has(otherPlayer ?? player)).toBe(true);
            if (type === 'card' && detail !== 'red')
              expect(booked.has(player)).toBe(detail === 'secondYellow');
            if (detail === 'yellow') booked.add(player);
            else if (type === 'card') pitch.delete(player);
          }
        }
      }
    }));

  test('has eleven of the squad in formation, without the injured or those just sent off', () =>
    forAnySeason(async ({ feed, finished }) => {
      const sentOff = new Map();
      for (const match of finished.slice(-40)) {
        const lineups = v.parse(Lineups, match.lineups);
        const absences = await feed.absences(match.key);
        for (const side of SIDES) {
          const { formation, starters, substitutes } = lineups[side];
          const grid = `1-${formation}`
            .split('-')
            .flatMap((size, row) =>
              Array.from({ length: +size }, (_, column) => [row + 1, column + 1]),
            );
          expect(starters.map((player) => player.grid)).toEqual(grid);
          expect(starters).toHaveLength(11);
          expect(starters[0].position).toBe('goalkeeper');

          const club = match[side].key;
          const absent = absences.filter(({ team }) => team.key === club);
          const squad = new Set(names(await feed.squad(club)));
          const listed = [
            ...names(starters),
            ...names(substitutes),
            ...absent.map(({ player }) => player),
          ];
          expect(listed.filter((name) => !squad.delete(name))).toEqual([]);

          const suspended = absent
            .filter(({ reason }) => reason === 'redCard')
            .map(({ player }) => player);
          expect(suspended).toEqual(sentOff.get(club) ?? suspended);
          const reds = match.events.filter(
            (event) => event.side === side && event.type === 'card' && event.detail !== 'yellow',
          );
          sentOff.set(
            club,
            reds.map(({ player }) => player),
          );
        }
      }
    }));

  test('has running totals that only rise', () =>
    forAnySeason(async ({ fixtures: [{ key, kickoffAt }] }) => {
      let before = [];
      for (let minutes = 0; minutes < 2 * 60; minutes++) {
        const [{ statistics }] = await feedAt(+kickoffAt + minutes * MINUTE).matches([key]);
        if (!statistics) continue;
        const { possession, passAccuracy: _, ...totals } = statistics;
        const now = Object.values(totals).flat();
        expect(before.filter((total, index) => total > now[index])).toEqual([]);
        expect(possession[0] + possession[1]).toBe(100);
        before = now;
      }
    }));

  test('follows the story that was told of it, to the second', async () => {
    const { key, moments } = findStory(TEST_NOW, { goal: 3, goalTakenBack: 1, redCard: 1 });
    const statuses = { halfTime: 'ht', fullTime: 'ft' };
    let previous = { status: 'scheduled', score: {} };
    for (const { kind, at, score } of moments) {
      expect(await feedAt(at - 1000).matches([key])).toMatchObject([previous]);
      previous = { status: statuses[kind] ?? 'live', score: { now: score } };
      expect(await feedAt(at).matches([key])).toMatchObject([previous]);
    }
    expect(moments.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['goalTakenBack', 'redCard']),
    );
  });
});

describe('a season', () => {
  test('has a table and top scorers that equal its results', () =>
    forAnySeason(async ({ feed, season, finished }) => {
      const [{ rows }] = await feed.standings(season);
      for (const row of rows) {
        const scores = finished.flatMap(({ home, away, score }) => {
          if (home.key === row.team.key) return [score.ft];
          return away.key === row.team.key ? [score.ft.toReversed()] : [];
        });
        expect(row).toMatchObject({
          played: scores.length,
          scored: sum(scores, ([scored]) => scored),
          conceded: sum(scores, ([, conceded]) => conceded),
          points: sum(scores, ([scored, conceded]) => [0, 1, 3][Math.sign(scored - conceded) + 1]),
        });
      }
      expect(rows).toEqual(rows.toSorted((a, b) => b.points - a.points));

      const goals = finished.flatMap((match) =>
        match.events
          .filter(({ type, detail }) => type === 'goal' && detail !== 'own')
          .map(({ side, player }) => `${match[side].key} ${player}`),
      );
      const tally = (scorer) => goals.filter((each) => each === scorer).length;
      const scorers = await feed.scorers(season);
      const best = [...new Set(goals)]
        .map(tally)
        .sort((a, b) => b - a)
        .slice(0, 20);
      expect(scorers.map((scorer) => scorer.goals)).toEqual(best);
      expect(scorers.map(({ team, name }) => tally(`${team.key} ${name}`))).toEqual(best);
    }));

  test('has new signings in the squad, and none of those who left', () =>
    forAnySeason(async ({ feed, fixtures: [{ home }] }) => {
      const squad = names(await feed.squad(home.key));
      const transfers = await feed.transfers(home.key);
      expect(transfers).not.toHaveLength(0);
      for (const { player, direction } of transfers)
        expect(squad.includes(player)).toBe(direction === 'in');
    }));
});

describe('the world', () => {
  test('has the figures of real football, and odds that know the hidden strengths', async () => {
    const matches = (await allFixtures(feedAt(START))).filter(({ xg }) => xg);
    const total = (pair) => mean(matches, (match) => pair(match)[0] + pair(match)[1]);
    const goals = total(({ score }) => score.ft);
    expect(Math.abs(goals - 2.7)).toBeLessThan(0.2);
    expect(total(({ score }) => score.ht) / goals).toBeCloseTo(0.45, 1);
    expect(total(({ xg }) => xg) / goals).toBeCloseTo(0.98, 1);
    expect(Math.abs(total(({ shots }) => shots) - 25)).toBeLessThan(3);

    const homeChance = ({ odds }) => 1 / odds.result[0] / sum(odds.result, (price) => 1 / price);
    const homeWin = ({ score }) => Number(score.ft[0] > score.ft[1]);
    const favourites = matches.filter((match) => homeChance(match) > 0.55);
    const outsiders = matches.filter((match) => homeChance(match) < 0.35);
    for (const group of [favourites, outsiders]) {
      expect(mean(group, homeWin)).toBeCloseTo(mean(group, homeChance), 1);
    }
    for (const { odds } of matches) {
      const [home, draw, away, over, under] = [...odds.result, ...odds.total];
      expect(completeOdds({ home, draw, away, over, under })).toEqual(odds);
    }
  });

  test('has one league of which only scores are known', async () => {
    const feed = feedAt(START);
    const bare = (await feed.leagues()).filter(({ seasons }) => seasons[0].covers.length === 0);
    expect(bare).toHaveLength(1);
    const season = { league: bare[0].key, season: bare[0].seasons[0].year };
    const [{ key }] = await feed.fixtures(season);
    const [{ score, events, lineups, statistics, xg, odds }] = await feed.matches([key]);
    expect(score.ft).toHaveLength(2);
    expect(events ?? lineups ?? statistics ?? xg ?? odds).toBeUndefined();
    expect(await feed.standings(season)).toEqual([]);
  });
});
