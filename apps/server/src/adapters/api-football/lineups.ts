import type { Lineup, Lineups } from '@fmp/contract/match-facts';
import type { Pair } from '@fmp/contract/primitives';
import * as v from 'valibot';
import { Key, maybe, PlayerPosition, SmallCount, Text } from './values.ts';

const Grid = v.pipe(
  v.string(),
  v.regex(/^\d+:\d+$/),
  v.transform((grid) => grid.split(':').map(Number) as Pair),
);

const Players = v.nullish(
  v.array(
    v.object({
      player: v.object({
        id: maybe(Key),
        name: maybe(Text),
        number: maybe(SmallCount),
        pos: PlayerPosition,
        grid: maybe(Grid),
      }),
    }),
  ),
  [],
);

export const TeamLineup = v.object({
  team: v.object({ id: Key }),
  formation: maybe(Text),
  coach: maybe(v.object({ name: Text })),
  startXI: Players,
  substitutes: Players,
});
export type TeamLineup = v.InferOutput<typeof TeamLineup>;

function toPlayers(entries: TeamLineup['startXI']): Lineup['starters'] {
  return entries.flatMap(({ player: { name, number, pos, grid } }) =>
    name ? [{ name, number, position: pos, grid }] : [],
  );
}

function toLineup(lineup?: TeamLineup): Lineup | null {
  if (!lineup?.startXI.length) return null;
  return {
    formation: lineup.formation,
    coach: lineup.coach?.name ?? null,
    starters: toPlayers(lineup.startXI),
    substitutes: toPlayers(lineup.substitutes),
  };
}

export function toLineups(home?: TeamLineup, away?: TeamLineup): Lineups | undefined {
  const lineups = { home: toLineup(home), away: toLineup(away) };
  return lineups.home || lineups.away ? lineups : undefined;
}
