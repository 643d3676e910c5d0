import { expect, test } from 'vitest';
import { scoreDistribution } from '../scores/distribution.ts';
import { leadingOutcome, predict } from './predict.ts';

test.each([
  [[1.5, 1.1], -0.5],
  [[1.1, 1.5], 0.5],
  [[2.4, 0.8], -1.5],
  [[0.3, 6], 2.5],
])('expected goals of %j publish the Asian line %d alone', (goals, line) => {
  const asian = predict(scoreDistribution(goals)).filter(
    ({ market }) => market === 'asianHandicap',
  );

  expect(asian).toMatchObject([{ line }]);
});

test('of two outcomes alike, the first listed leads', () => {
  expect(leadingOutcome({ market: 'result', line: null, chances: [0.2, 0.4, 0.4] })).toEqual({
    outcome: 'draw',
    probability: 0.4,
  });
});
