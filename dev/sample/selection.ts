import type { Lineup, Position } from '@fmp/contract/match-facts';
import type { Player } from './clubs.ts';
import type { Random } from './random.ts';

const FORMATIONS = ['4-4-2', '4-3-3', '4-2-3-1', '3-5-2', '4-1-4-1', '3-4-3', '5-3-2'];
const BENCH_SIZE = 9;

export interface Selection extends Lineup {
  starters: (Player & { grid: [number, number] })[];
  substitutes: (Player & { grid: null })[];
}

function positionOfRow(row: number, rows: number): Position {
  if (row === 0) return 'goalkeeper';
  if (row === 1) return 'defender';
  return row === rows - 1 ? 'forward' : 'midfielder';
}

/** Low shirt numbers are the regulars. A position that has run short borrows an outfield player. */
export function selectTeam(available: Player[], coach: string, random: Random): Selection {
  const formation = random.pick(FORMATIONS);
  const rows = [1, ...formation.split('-').map(Number)];
  const left = available
    .map((player) => ({ player, order: player.number + random.between(0, 16) }))
    .sort((a, b) => a.order - b.order)
    .map(({ player }) => player);

  function take(position: Position): Player[] {
    const natural = left.findIndex((player) => player.position === position);
    const index = natural >= 0 ? natural : left.findIndex(isOutfield);
    return left.splice(index, 1);
  }

  const starters = rows.flatMap((size, row) =>
    Array.from({ length: size }, () => take(positionOfRow(row, rows.length)))
      .flat()
      .map((player, column): Selection['starters'][number] => ({
        ...player,
        grid: [row + 1, column + 1],
      })),
  );
  const substitutes = left.slice(0, BENCH_SIZE).map((player) => ({ ...player, grid: null }));
  return { formation, coach, starters, substitutes };
}

export function isOutfield({ position }: Player): boolean {
  return position !== 'goalkeeper';
}
