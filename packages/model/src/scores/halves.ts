import type { ResultChances } from '@fmp/contract/estimates';
import type { ScoreDistribution } from './distribution.ts';
import { emptyGrid, GRID_LIMIT, type Grid, resultIndex } from './grid.ts';

export const FIRST_HALF_SHARE = 0.445;

/** Entry `[n][k]` is the chance that k of a side's n goals fall in a half with this share. */
function splits(share: number): number[][] {
  const table = [[1]];
  for (let goals = 1; goals < GRID_LIMIT; goals++) {
    const fewer = table[goals - 1] ?? [];
    table.push(
      [...fewer, 0].map((chance, k) => chance * (1 - share) + (fewer[k - 1] ?? 0) * share),
    );
  }
  return table;
}

const FIRST_HALF = splits(FIRST_HALF_SHARE);
const SECOND_HALF = splits(1 - FIRST_HALF_SHARE);

/** Keeps one half's part of the rows' goals and transposes, so that two passes do both sides. */
function splitRows({ rows, columns, cells }: Grid, half: number[][]): Grid {
  const split = emptyGrid(columns, rows);
  for (let goals = 0; goals < rows; goals++) {
    const shares = half[goals] ?? [];
    for (let column = 0; column < columns; column++) {
      const chance = cells[goals * columns + column] ?? 0;
      for (let kept = 0, cell = column * rows; kept <= goals; kept++, cell++) {
        split.cells[cell] = (split.cells[cell] ?? 0) + chance * (shares[kept] ?? 0);
      }
    }
  }
  return split;
}

export function firstHalfScores(distribution: ScoreDistribution): Grid {
  return splitRows(splitRows(distribution, FIRST_HALF), FIRST_HALF);
}

export function secondHalfScores(distribution: ScoreDistribution): Grid {
  return splitRows(splitRows(distribution, SECOND_HALF), SECOND_HALF);
}

/** The home side's first-half goals as rows, and its second-half goals as columns. */
export function homeGoalsByHalf({ rows, columns, cells }: ScoreDistribution): Grid {
  const grid = emptyGrid(rows, rows);
  for (let goals = 0; goals < rows; goals++) {
    let chance = 0;
    for (let away = 0; away < columns; away++) chance += cells[goals * columns + away] ?? 0;
    FIRST_HALF[goals]?.forEach((share, early) => {
      grid.cells[early * rows + goals - early] = chance * share;
    });
  }
  return grid;
}

const halfTimeResults = Array<ResultChances | undefined>(GRID_LIMIT * GRID_LIMIT);

function halfTimeResultGiven(home: number, away: number): ResultChances {
  const chances: ResultChances = [0, 0, 0];
  FIRST_HALF[home]?.forEach((homeShare, homeEarly) => {
    FIRST_HALF[away]?.forEach((awayShare, awayEarly) => {
      chances[resultIndex(homeEarly, awayEarly)] += homeShare * awayShare;
    });
  });
  return chances;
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
