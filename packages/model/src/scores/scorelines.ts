import type { ScorelineEstimate } from '@fmp/contract/estimates';
import { SCORELINE_CAP } from '@fmp/contract/markets';
import type { ScoreDistribution } from './distribution.ts';
import { emptyGrid, type Grid } from './grid.ts';
import { firstHalfScores } from './halves.ts';

const SHOWN = 5;
const TABLE_SIZE = SCORELINE_CAP + 1;

function likeliest(half: ScorelineEstimate['half'], grid: Grid): ScorelineEstimate[] {
  const table = emptyGrid(TABLE_SIZE, TABLE_SIZE).cells;
  for (let home = 0; home < grid.rows; home++) {
    for (let away = 0; away < grid.columns; away++) {
      const cell = Math.min(home, SCORELINE_CAP) * TABLE_SIZE + Math.min(away, SCORELINE_CAP);
      table[cell] = (table[cell] ?? 0) + (grid.cells[home * grid.columns + away] ?? 0);
    }
  }
  return Array.from({ length: SHOWN }, () => {
    const probability = Math.max(...table);
    const cell = table.indexOf(probability);
    table[cell] = -1;
    return { half, home: Math.floor(cell / TABLE_SIZE), away: cell % TABLE_SIZE, probability };
  });
}

/** The five likeliest scores at half-time, then the five at full time. A 6 means six or more. */
export function topScorelines(distribution: ScoreDistribution): ScorelineEstimate[] {
  return [...likeliest('ht', firstHalfScores(distribution)), ...likeliest('ft', distribution)];
}
