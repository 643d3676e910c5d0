import { expect, test } from 'vitest';
import { leastSquares } from './least-squares.ts';
import { Scorer, winnerBits } from './scorer.ts';

const RESULTS = ['home', 'draw', 'away'];

function scored(...forecasts) {
  const scorer = new Scorer();
  for (const [chances, ...winners] of forecasts) scorer.add(chances, winnerBits(RESULTS, winners));
  return scorer;
}

test('scores forecasts by the usual formulas', () => {
  const chances = [0.5, 0.3, 0.2];
  expect(scored([chances, 'home'], [chances, 'away']).accuracy()).toEqual({
    count: 2,
    rps: expect.closeTo((0.145 + 0.445) / 2, 12),
    logLoss: expect.closeTo(-Math.log(0.5 * 0.2) / 2, 12),
    hitRate: 0.5,
    calibrationError: expect.closeTo((0 + 0.6 + 0.6) / 6, 12),
  });
});

test("the baseline is the score of always stating the outcomes' shares", () => {
  const winners = ['home', 'home', 'draw', 'away'];
  const stating = (chances) => scored(...winners.map((winner) => [chances, winner]));
  expect(stating([0.1, 0.1, 0.8]).baseline()).toEqual(stating([0.5, 0.25, 0.25]).accuracy());
});

test('where two outcomes win, either is a hit', () => {
  const { hitRate, logLoss } = scored([[0.5, 0.7, 0.8], 'home', 'away']).accuracy();
  expect(hitRate).toBe(1);
  expect(logLoss).toBeCloseTo(-Math.log(0.5 * 0.8) / 2, 12);
});

test('a fit finds the constants behind its targets and leaves the others alone', () => {
  const curve = ({ height, days, floor }) =>
    Array.from({ length: 50 }, (_, day) => floor + height * Math.exp(-day / days));
  const problem = {
    start: { height: -1, days: 20, floor: 3 },
    free: ['height', 'days'],
    targets: curve({ height: -2, days: 9, floor: 3 }),
    predict: curve,
  };
  expect(leastSquares(problem, 10)).toEqual({
    height: expect.closeTo(-2, 2),
    days: expect.closeTo(9, 2),
    floor: 3,
  });
});
