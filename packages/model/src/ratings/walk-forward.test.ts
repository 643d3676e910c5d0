import {
  clubs,
  daysAfter,
  simulateMatch,
  simulateSeason,
} from '@fmp/dev/testing/simulated-seasons';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectedGoals } from './pre-match.ts';
import { emptyState } from './state.ts';
import { walkForward } from './walk-forward.ts';

const top = clubs('top', 16);
const low = clubs('low', 8, -0.5);
const [stranger] = clubs('stranger', 2, -0.9);
const byDate = (a, b) => a.date.localeCompare(b.date);

// Two divisions with promotion, a newcomer, a return, a cup, and clubs that play twice in a day.
const history = [
  ...simulateSeason('first', '2021-08-07', top),
  ...simulateSeason('second', '2021-08-07', low),
  ...simulateSeason('first', '2022-08-06', top.with(15, low[0])),
  ...simulateSeason('second', '2022-08-06', low.with(0, top[15]).with(7, stranger)),
  ...simulateSeason('second', '2023-08-05', low.with(0, top[15])),
  ...low.map((club, index) => simulateMatch('cup', '2021-10-06', club, top[index])),
  simulateMatch('cup', '2022-10-01', top[0], low[1]),
  simulateMatch('first', '2022-10-01', top[2], top[3]),
].sort(byDate);
const dates = [...new Set(history.map(({ date }) => date))];

const rate = (fixtures, state = emptyState()) =>
  Array.from(walkForward(state, fixtures), ([, preMatch]) => preMatch);
const clean = rate(history);

test.each([
  ['goals', [5, 4]],
  ['halfTime', [0, 0]],
  ['shots', [40, 30]],
  ['shotsOnTarget', [9, 12]],
  ['xg', [4, 0.1]],
  ['redCards', [2, 0]],
  ['odds', { result: [1.5, 4.2, 6.5], total: [1.6, 2.4] }],
])('changing %s from a date on changes only the forecasts of later dates', (signal, value) => {
  fc.assert(
    fc.property(fc.constantFrom(...dates.slice(0, -3)), (cut) => {
      const changed = rate(
        history.map((match) =>
          match.date >= cut ? { ...match, result: { ...match.result, [signal]: value } } : match,
        ),
      );
      const known = history.filter(({ date }) => date <= cut).length;
      expect(changed.slice(0, known)).toEqual(clean.slice(0, known));
      expect(changed.at(-1)).not.toEqual(clean.at(-1));
    }),
    { seed: 10, numRuns: 8 },
  );
});

test('resuming from JSON with its keys reordered ends exactly as a clean replay does', () => {
  const reordered = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  let state = emptyState();
  const resumed = dates.flatMap((day) => {
    state = JSON.parse(JSON.stringify(state), reordered);
    return rate(
      history.filter(({ date }) => date === day),
      state,
    );
  });
  expect(resumed).toEqual(clean);
});

test('neither the ids nor the order within a date matter', () => {
  const awkward = { top0: 'constructor', low1: '__proto__', top5: '7', cup: 'toString' };
  const renamed = (id) => awkward[id] ?? `x${id.split('').reverse().join('')}`;
  const shuffles = fc.shuffledSubarray([...history.keys()], { minLength: history.length });
  fc.assert(
    fc.property(shuffles, (order) => {
      const fixtures = order.map((index) => {
        const { league, home, away, ...rest } = history[index];
        return {
          ...rest,
          index,
          league: renamed(league),
          home: renamed(home),
          away: renamed(away),
        };
      });
      const differences = [...walkForward(emptyState(), fixtures.sort(byDate))].flatMap(
        ([{ index }, preMatch]) =>
          Object.entries(preMatch).map(([key, value]) => Math.abs(value - clean[index][key])),
      );
      expect(Math.max(...differences)).toBeLessThan(1e-9);
    }),
    { seed: 11, numRuns: 10 },
  );
});

test('a fixture without a result teaches nothing', () => {
  const unplayed = dates.flatMap((day) => [
    { league: 'first', home: 'low3', away: 'unheard of', date: day, neutral: false },
    { league: 'new cup', home: 'top1', away: 'low2', date: daysAfter(day, 60), neutral: true },
  ]);
  const [alone, mixed] = [emptyState(), emptyState()];
  rate(history, alone);
  rate([...unplayed, ...history].sort(byDate), mixed);
  expect(mixed).toEqual(alone);
});

test('fixtures out of date order are refused, since they would see the future', () => {
  expect(() => rate([history.at(-1), history[0]])).toThrow('2021-08-07 was given after');
});

test('any results, however wild, leave finite ratings that survive JSON', () => {
  const pair = (max) => fc.tuple(fc.nat(max), fc.nat(max));
  const price = fc.integer({ min: 101, max: 900 }).map((n) => n / 100);
  const odds = fc.record({ result: fc.tuple(price, price, price), total: fc.tuple(price, price) });
  const result = fc.record(
    {
      goals: pair(30),
      shots: pair(99),
      shotsOnTarget: pair(99),
      xg: pair(20),
      redCards: pair(5),
      odds,
    },
    { requiredKeys: ['goals'] },
  );
  fc.assert(
    fc.property(fc.array(result, { minLength: 1 }), (results) => {
      const state = emptyState();
      const wild = history.map((match, index) => ({
        ...match,
        result: results[index % results.length],
      }));
      expect(rate(wild, state).flatMap(expectedGoals).every(Number.isFinite)).toBe(true);
      expect(JSON.stringify(state)).not.toContain('null');
    }),
    { seed: 12, numRuns: 30 },
  );
});
