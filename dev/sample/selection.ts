import type { Lineup, Position } from '@fmp/contract/match-facts';
import type { Player } from './clubs.ts';
import type { Random } from './random.ts';

const FORMATIONS = [
  [4, 4, 2],
  [4, 3, 3],
  [4, 2, 3, 1],
  [4, 1, 4, 1],
  [3, 5, 2],
  [3, 4, 3],
  [5, 3, 2],
];
const BENCH_SIZE = 9;

export interface Selection {
  /** From the keeper to the forwards. */
  rows: Player[][];
  bench: Player[];
}

export function isOutfield({ position }: Player): boolean {
  return position !== 'goalkeeper';
}

function positionOfRow(row: number, rows: number): Position {
  if (row === 0) return 'goalkeeper';
  if (row === 1) return 'defender';
  return row === rows - 1 ? 'forward' : 'midfielder';
}

/** Low shirt numbers are the regulars. A position that has run short borrows an outfield player. */
export function selectTeam(available: Player[], random: Random): Selection {
  const sizes = [1, ...random.pick(FORMATIONS)];
  let left = random.shuffle(available, ({ number }) => number / 16);
  const rows = sizes.map((size, index) => {
    const position = positionOfRow(index, sizes.length);
    const row = [
      ...left.filter((player) => player.position === position),
      ...left.filter((player) => player.position !== position && isOutfield(player)),
    ].slice(0, size);
    left = left.filter((player) => !row.includes(player));
    return row;
  });
  return { rows, bench: left.slice(0, BENCH_SIZE) };
}

export function teamSheet({ rows, bench }: Selection, coach: string): Lineup {
  return {
    formation: rows
      .slice(1)
      .map((row) => row.length)
      .join('-'),
    coach,
    starters: rows.flatMap((players, row) =>
      players.map(({ name, number, position }, column) => ({
        name,
        number,
        position,
        grid: [row + 1, column + 1],
      })),
    ),
    substitutes: bench.map(({ name, number, position }) => ({
      name,
      number,
      position,
      grid: null,
    })),
  };
}
