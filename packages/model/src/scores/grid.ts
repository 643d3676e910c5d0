import type { ResultChances } from '@fmp/contract/estimates';

/** No grid is larger than this: at the highest goal rate, a negligible tail lies beyond it. */
export const GRID_LIMIT = 24;

/** The joint chances of two counts, row by row. */
export interface Grid {
  rows: number;
  columns: number;
  cells: number[];
}

// An array that has held a fraction stays one of raw doubles, and so does each copy of it. That is
// several times faster to make than a typed array, and to use than a new array of zeros.
const ZEROS = Array.from({ length: GRID_LIMIT * (GRID_LIMIT + 1) }, () => 0.5).fill(0);

export function zeros(length: number): number[] {
  return ZEROS.slice(0, length);
}

export function emptyGrid(rows: number, columns: number): Grid {
  return { rows, columns, cells: zeros(rows * columns) };
}

/** 0 for a home win, 1 for a draw and 2 for an away win. */
export function resultIndex(home: number, away: number): 0 | 1 | 2 {
  if (home === away) return 1;
  return home > away ? 0 : 2;
}

export function resultChances({ rows, columns, cells }: Grid): ResultChances {
  const chances: ResultChances = [0, 0, 0];
  for (let home = 0; home < rows; home++) {
    for (let away = 0; away < columns; away++) {
      chances[resultIndex(home, away)] += cells[home * columns + away] ?? 0;
    }
  }
  return chances;
}
