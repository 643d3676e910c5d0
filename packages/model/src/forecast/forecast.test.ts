import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceMarkets } from '../markets/price.ts';
import { thinHistory } from '../ratings/pre-match.ts';
import { resultChances } from '../scores/grid.ts';
import { forecast } from './forecast.ts';
import { typedPreMatch } from './rows.ts';

const EVEN = {
  level: 0.27,
  homeEdge: 0.12,
  homeAttack: -0.05,
  homeLeak: 0.05,
  awayAttack: 0.08,
  awayLeak: -0.06,
  homeMatches: 400,
  awayMatches: 400,
};

const row = (max) => fc.record({ scored: fc.nat(max), conceded: fc.nat(max) });
const anyRows = fc.array(row(20), { minLength: 3, maxLength: 20 });
const likelyRows = fc.array(row(7), { minLength: 1, maxLength: 6 });
const repeated = (times, scored, conceded) => Array(times).fill({ scored, conceded });
const untouched = (rows) => ({ stored: rows, typed: structuredClone(rows) });
const oneMore = (rows, column, index = 0) =>
  rows.with(index, { ...rows[index], [column]: rows[index][column] + 1 });
const chancesOf = (...input) => resultChances(forecast(...input).distribution);

test("untouched rows give exactly the engine's own forecast", () => {
  fc.assert(
    fc.property(likelyRows, likelyRows, (home, away) => {
      expect(forecast(EVEN, { home: untouched(home), away: untouched(away) })).toEqual(
        forecast(EVEN),
      );
    }),
    { seed: 7, numRuns: 20 },
  );
});

test('in any even match, one more goal in the latest row is worth at least half a point', () => {
  const logGoals = (min, max) => fc.integer({ min, max }).map((n) => n / 10);
  const evenMatch = fc
    .tuple(logGoals(-1, 7), logGoals(-4, 8), logGoals(-2, 2))
    .map(([level, strength, tempo]) => ({
      ...EVEN,
      level,
      homeEdge: 0,
      homeAttack: tempo + strength,
      awayAttack: tempo + strength,
      homeLeak: tempo - strength,
      awayLeak: tempo - strength,
    }));
  fc.assert(
    fc.property(evenMatch, likelyRows, fc.constantFrom('home', 'away'), (even, stored, side) => {
      const win = (typed) => {
        const edits = { home: untouched([]), away: untouched([]), [side]: { stored, typed } };
        return chancesOf(even, edits)[side === 'home' ? 0 : 2];
      };
      expect(win(oneMore(stored, 'scored')) - win(stored)).toBeGreaterThan(0.005);
      expect(win(oneMore(stored, 'conceded')) - win(stored)).toBeLessThan(-0.003);
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('an older row that the user adds counts, but less than a recent one', () => {
  const stored = repeated(6, 1, 1);
  const win = (typed) => chancesOf(EVEN, { home: { stored, typed }, away: untouched(stored) })[0];
  const rout = { scored: 6, conceded: 1 };
  expect(win([...stored, rout])).toBeGreaterThan(win(stored) + 0.01);
  expect(win([...stored, rout])).toBeLessThan(win(stored.with(0, rout)));
});

test('the explanation starts level, credits each cause, and ends at the forecast', () => {
  const stored = repeated(3, 1, 1);
  const edits = { home: { stored, typed: repeated(3, 3, 0) }, away: untouched(stored) };
  const { explanation, distribution } = forecast(EVEN, edits);
  const { average, homeAdvantage, homeTeam, awayTeam } = explanation;
  expect(average[0]).toBeCloseTo(average[2], 12);
  expect(homeAdvantage[0]).toBeGreaterThan(average[0]);
  expect(homeTeam[0]).toBeLessThan(homeAdvantage[0]);
  expect(awayTeam[0]).toBeLessThan(homeTeam[0]);
  expect(awayTeam).toEqual(chancesOf(EVEN));
  expect(explanation.edits).toEqual(resultChances(distribution));
});

test('any typed rows give coherent numbers, and one more goal never hurts its side', () => {
  const engines = fc.constantFrom(
    (home, away) => forecast(typedPreMatch({ home, away })),
    (home, away) =>
      forecast(EVEN, {
        home: { stored: repeated(3, 20, 0), typed: home },
        away: { stored: repeated(2, 0, 0), typed: away },
      }),
  );
  fc.assert(
    fc.property(engines, anyRows, anyRows, fc.nat(2), (engine, home, away, index) => {
      const { distribution } = engine(home, away);
      const all = priceMarkets(distribution).flatMap(({ chances }) => chances);
      expect(all.every((chance) => chance >= 0 && chance <= 1)).toBe(true);
      const [win, draw, loss] = resultChances(distribution);
      expect(win + draw + loss).toBeCloseTo(1, 12);
      const winAfter = (column) =>
        resultChances(engine(oneMore(home, column, index), away).distribution)[0];
      expect(winAfter('scored')).toBeGreaterThanOrEqual(win);
      expect(winAfter('conceded')).toBeLessThanOrEqual(win);
    }),
    { seed: 9, numRuns: 200 },
  );
});

test('three 0-4 defeats against three 20-0 wins is lopsided but not certain', () => {
  const [win, draw, loss] = chancesOf(
    typedPreMatch({ home: repeated(3, 0, 4), away: repeated(3, 20, 0) }),
  );
  expect(loss).toBeGreaterThan(0.95);
  expect(Math.min(win, draw)).toBeGreaterThan(0);
});

test('a typed match is shrunk toward the averages, and less so with more rows', () => {
  const typed = (times, scored) =>
    typedPreMatch({ home: repeated(times, scored, 2), away: repeated(times, 2, 2) }, [2.5, 1.6]);
  const homeGoals = (...input) => forecast(typed(...input)).expectedGoals[0];
  expect(homeGoals(3, 2)).toBeCloseTo(2.5, 12);
  expect(homeGoals(3, 4)).toBeGreaterThan(2.7);
  expect(homeGoals(20, 4)).toBeGreaterThan(homeGoals(3, 4));
  expect(homeGoals(20, 4)).toBeLessThan(5);
  expect(thinHistory(typed(3, 2))).toEqual({ home: true, away: true });
  expect(thinHistory(typed(20, 2))).toEqual({ home: false, away: false });
});
