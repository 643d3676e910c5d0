import type { Pair } from '@fmp/contract/primitives';
import { emptyGrid, GRID_LIMIT, type Grid } from './grid.ts';

/**
 * The chance of each full-time score, with home goals as rows. Each goal falls in the first half
 * with a fixed chance (see halves.ts), so these cells fix the joint distribution of both halves.
 */
export type ScoreDistribution = Grid;

export const RATE_RANGE = { min: 0.05, max: 8 };

/** Dixon and Coles's rho: 0-0 and 1-1 are a little more common than independence would have it. */
export const LOW_SCORE_DEPENDENCE = -0.0746;

const NEGLIGIBLE_TAIL = 1e-5;

export function boundedRate(rate: number): number {
  return Math.min(RATE_RANGE.max, Math.max(RATE_RANGE.min, rate));
}

/** Poisson chances from 0 up. The last one takes the negligible tail, so they add up to 1. */
export function poisson(rate: number): number[] {
  const chances: number[] = [];
  let chance = Math.exp(-rate);
  let rest = 1;
  while (rest - chance > NEGLIGIBLE_TAIL && chances.length < GRID_LIMIT - 1) {
    chances.push(chance);
    rest -= chance;
    chance *= rate / chances.length;
  }
  chances.push(rest);
  return chances;
}

export function scoreDistribution(
  [homeRate, awayRate]: Pair,
  dependence = LOW_SCORE_DEPENDENCE,
): ScoreDistribution {
  const home = poisson(homeRate);
  const away = poisson(awayRate);
  const grid = emptyGrid(home.length, away.length);
  const { rows, columns, cells } = grid;
  const shift = -dependence * (home[1] ?? 0) * (away[1] ?? 0);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      let chance = (home[row] ?? 0) * (away[column] ?? 0);
      if (row < 2 && column < 2) chance += row === column ? shift : -shift;
      cells[row * columns + column] = chance;
    }
  }
  return grid;
}
