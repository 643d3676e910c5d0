import type { ResultChances } from '@fmp/contract/estimates';
import type { ScoreDistribution } from './distribution.ts';
import { emptyGrid, GRID_LIMIT, type Grid, resultIndex } from './grid.ts';

export const FIRST_HALF_SHARE = 0.435;

/** Row n, column k is the chance that k of a side's n goals fall in a half with this share. */
function splits(share: number): Float64Array {
  const table = new Float64Array(GRID_LIMIT * GRID_LIMIT).fill(1, 0, 1);
  for (let cell = GRID_LIMIT; cell < table.length; cell++) {
    const above = cell - GRID_LIMIT;
    table[cell] = (table[above] ?? 0) * (1 - share) + (table[above - 1] ?? 0) * share;
  }
  return table;
}

const FIRST_HALF = splits(FIRST_HALF_SHARE);
const SECOND_HALF = splits(1 - FIRST_HALF_SHARE);

/** Keeps one half's part of the columns' goals and transposes, so that two passes do both sides. */
function splitColumns({ rows, columns, cells }: Grid, half: Float64Array): Grid {
  const split = emptyGrid(columns, rows);
  for (let kept = 0; kept < columns; kept++) {
    for (let row = 0; row < rows; row++) {
      let chance = 0;
      for (let goals = kept; goals < columns; goals++) {
        chance += (cells[row * columns + goals] ?? 0) * (half[goals * GRID_LIMIT + kept] ?? 0);
      }
      split.cells[kept * rows + row] = chance;
    }
  }
  return split;
}

export function firstHalfScores(distribution: ScoreDistribution): Grid {
  return splitColumns(splitColumns(distribution, FIRST_HALF), FIRST_HALF);
}

export function secondHalfScores(distribution: ScoreDistribution): Grid {
  return splitColumns(splitColumns(distribution, SECOND_HALF), SECOND_HALF);
}

/** The home side's first-half goals as rows, and its second-half goals as columns. */
export function homeGoalsByHalf({ rows, columns, cells }: ScoreDistribution): Grid {
  const grid = emptyGrid(rows, rows);
  for (let goals = 0; goals < rows; goals++) {
    let chance = 0;
    for (let away = 0; away < columns; away++) chance += cells[goals * columns + away] ?? 0;
    for (let early = 0; early <= goals; early++) {
      const share = FIRST_HALF[goals * GRID_LIMIT + early] ?? 0;
      grid.cells[early * rows + goals - early] = chance * share;
    }
  }
  return grid;
}

const halfTimeResults = Array<Float64Array | undefined>(GRID_LIMIT * GRID_LIMIT);

function halfTimeResultGiven(home: number, away: number): Float64Array {
  const chances: ResultChances = [0, 0, 0];
  for (let homeEarly = 0; homeEarly <= home; homeEarly++) {
    for (let awayEarly = 0; awayEarly <= away; awayEarly++) {
      chances[resultIndex(homeEarly, awayEarly)] +=
        (FIRST_HALF[home * GRID_LIMIT + homeEarly] ?? 0) *
        (FIRST_HALF[away * GRID_LIMIT + awayEarly] ?? 0);
    }
  }
  return Float64Array.from(chances);
}

/** The half-time result as rows and the full-time result as columns, each by `resultIndex`. */
export function resultsAtBothWhistles({ rows, columns, cells }: ScoreDistribution): Grid {
  const grid = emptyGrid(3, 3);
  for (let home = 0; home < rows; home++) {
    for (let away = 0; away < columns; away++) {
      const chance = cells[home * columns + away] ?? 0;
      const given = (halfTimeResults[home * GRID_LIMIT + away] ??= halfTimeResultGiven(home, away));
      for (let half = 0, cell: number = resultIndex(home, away); half < 3; half++, cell += 3) {
        grid.cells[cell] = (grid.cells[cell] ?? 0) + chance * (given[half] ?? 0);
      }
    }
  }
  return grid;
}
