import {
  clubs,
  daysAfter,
  simulateMatch,
  simulateSeason,
} from '@fmp/dev/testing/simulated-seasons';
import { expect, test } from 'vitest';
import { RATING_CONSTANTS } from './constants.ts';
import { expectedGoals, thinHistory } from './pre-match.ts';
import { emptyState, overallAverages } from './state.ts';
import { walkForward } from './walk-forward.ts';

const big = clubs('big', 16);
const small = clubs('small', 16, -0.6);
const season = simulateSeason('big league', '2021-08-07', big);
const smallSeason = simulateSeason('small league', '2021-08-07', small);
const NEXT_WEEK = daysAfter(season.at(-1).date, 7);
const ALWAYS_TRYING = { ...RATING_CONSTANTS, nothingAtStake: 0 };
const NEXT_SEASON = '2022-08-06';

function after(history, fixture, constants) {
  const next = { league: 'big league', date: NEXT_WEEK, neutral: false, ...fixture };
  const played = history.toSorted((a, b) => a.date.localeCompare(b.date));
  return [...walkForward(emptyState(), [...played, next], constants)].at(-1)[1];
}

/** How much stronger the home side is taken to be, on the scale of the clubs' true strengths. */
function edge(history, fixture, constants) {
  const [home, away] = expectedGoals(after(history, { ...fixture, neutral: true }, constants));
  return Math.log(home / away) / 2;
}

const keeping = (history, ...signals) =>
  history.map(({ result, ...fixture }) => ({
    ...fixture,
    result: Object.fromEntries(['goals', ...signals].map((signal) => [signal, result[signal]])),
  }));

test('goals reveal true strengths, and shots, xG and odds each reveal them better', () => {
  const error = (history) => {
    const misses = big.slice(0, 8).map((home, rank) => {
      const away = big[15 - rank];
      const tie = { home: home.name, away: away.name };
      return edge(history, tie, ALWAYS_TRYING) - home.strength + away.strength;
    });
    return Math.hypot(...misses);
  };
  const fromGoals = error(keeping(season));
  expect(fromGoals).toBeLessThan(error([]) / 2);
  expect(error(keeping(season, 'shots', 'shotsOnTarget'))).toBeLessThan(fromGoals);
  expect(error(keeping(season, 'xg'))).toBeLessThan(fromGoals);
  expect(error(keeping(season, 'odds'))).toBeLessThan(fromGoals / 2);
});

test('a defeat with ten men counts for less', () => {
  const afterDefeat = (redCards) => {
    const defeat = { ...season.at(-1), result: { goals: [0, 4], redCards } };
    return edge(season.with(-1, defeat), { home: defeat.home, away: 'big0' });
  };
  expect(afterDefeat([1, 0])).toBeGreaterThan(afterDefeat([0, 0]));
});

test('a club never seen before starts a little below its league, and is marked as thin', () => {
  const preMatch = after(season, { home: 'stranger', away: 'big7', date: NEXT_SEASON });
  const strength = (preMatch.homeAttack - preMatch.homeLeak) / 2;
  expect(strength).toBeLessThan(0);
  expect(strength).toBeGreaterThan(-0.2);
  expect(thinHistory(preMatch)).toEqual({ home: true, away: false });
});

test('a club back from years out of sight is hardly known', () => {
  const without = simulateSeason('big league', NEXT_SEASON, big.with(0, small[0]));
  const tie = { home: 'big0', away: 'big8' };
  const back = { ...tie, date: '2023-08-05' };
  expect(edge([...season, ...without], back)).toBeLessThan(edge(season, tie) / 2);
  expect(thinHistory(after([...season, ...without], back)).home).toBe(true);
});

test('a promoted champion is not taken for a champion of the division above', () => {
  const history = [...season, ...smallSeason];
  expect(edge(history, { home: 'small0', away: 'big0', date: NEXT_SEASON })).toBeLessThan(-0.15);
});

test('clubs that have changed division show how far apart the divisions are', () => {
  const history = [
    ...season,
    ...smallSeason,
    ...simulateSeason('big league', NEXT_SEASON, big.with(15, small[0])),
    ...simulateSeason('small league', NEXT_SEASON, small.with(0, big[15])),
  ];
  const tie = { league: 'cup', home: 'small7', away: 'big7', date: '2023-03-15' };
  expect(edge(history, tie)).toBeLessThan(-0.25);
});

test("after cup ties between two leagues, the weak one's champion is no giant", () => {
  const ties = ['2021-10-06', '2021-12-01', '2022-02-02'].flatMap((date) =>
    small.slice(1).map((club, index) => {
      const sides = [club, big[index + 1]];
      return simulateMatch('cup', date, ...(index % 2 ? sides : sides.reverse()));
    }),
  );
  const history = keeping([...season, ...smallSeason, ...ties]);
  const tie = { league: 'cup', home: 'small0', away: 'big7' };
  const allAlike = { ...RATING_CONSTANTS, leagueVariance: 0, leagueDrift: 0 };
  expect(edge(history, tie)).toBeLessThan(0);
  expect(edge(history, tie, allAlike)).toBeGreaterThan(0);
});

test('neutral ground gives no home advantage', () => {
  const tie = { home: 'big7', away: 'big8' };
  expect(after(season, tie).homeEdge).toBeCloseTo(0.13, 1);
  expect(edge(season, tie)).toBeCloseTo(-edge(season, { home: 'big8', away: 'big7' }), 12);
});

test('in the last round, a side with nothing left to play for is expected to ease off', () => {
  const { date } = season.at(-1);
  const oneRunsAway = season
    .filter((match) => match.date < date)
    .map((match) => ({
      ...match,
      result: { goals: [match.home, match.away].map((name) => Number(name === 'big0')) },
    }));
  const tie = { home: 'big0', away: 'big12', date };
  const inCup = edge(oneRunsAway, { ...tie, league: 'cup' });
  expect(edge(oneRunsAway, tie)).toBeLessThan(inCup - 0.1);
});

test("the overall averages start at football's usual ones and follow the results", () => {
  const state = emptyState();
  expect(overallAverages(state)).toEqual([1.5, 1.16]);
  Array.from(
    walkForward(
      state,
      season.map((match) => ({ ...match, result: { goals: [3, 0] } })),
    ),
  );
  expect(overallAverages(state)).toEqual([expect.closeTo(2.74, 2), expect.closeTo(0.2, 2)]);
});
