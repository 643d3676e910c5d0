import { type Lineup, Position } from '@fmp/contract/match-facts';

export type Player = Lineup['starters'][number];

/** The lines of a side from its keeper forwards, each from its own left. Null unless all have a place. */
export function linesOf({ starters }: Lineup): Player[][] | null {
  const placed = starters.flatMap((player) =>
    player.grid ? { player, row: player.grid[0], column: player.grid[1] } : [],
  );
  if (placed.length < starters.length) return null;
  placed.sort((a, b) => a.row - b.row || a.column - b.column);
  return [...new Set(placed.map(({ row }) => row))].map((line) =>
    placed.filter(({ row }) => row === line).map(({ player }) => player),
  );
}

function rankOf({ position }: Player): number {
  return position ? Position.options.indexOf(position) : Position.options.length;
}

export function keeperFirst(players: Player[]): Player[] {
  return [...players].sort((a, b) => rankOf(a) - rankOf(b));
}

/** What fits under a shirt: the name without its first part, as in "van Dijk". */
export function shirtName(name: string): string {
  return name.replace(/^\S+\s+(\S{1,2}\.\s+)*(?=\S)/, '');
}
