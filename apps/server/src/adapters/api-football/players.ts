import type { PlayerRating, SquadPlayer } from '@fmp/contract/club-facts';
import type { Scorer } from '@fmp/contract/league-facts';
import * as v from 'valibot';
import type { WithTeamKey } from '../../ports/feed.ts';
import { Figure, maybe, PlayerPosition, SmallCount, Team, Text, Total } from './values.ts';

export const Squad = v.pipe(
  v.object({
    players: v.array(
      maybe(
        v.object({
          name: Text,
          number: maybe(SmallCount),
          age: maybe(SmallCount),
          position: PlayerPosition,
        }),
      ),
    ),
  }),
  v.transform(({ players }): SquadPlayer[] => players.filter((player) => player !== null)),
);

/** A player's season for one team in one competition. */
const Spell = v.pipe(
  v.object({
    team: maybe(Team),
    games: v.object({ appearences: Total, position: PlayerPosition, rating: maybe(Figure) }),
    goals: v.object({ total: Total, assists: Total }),
  }),
  v.transform(({ team, games, goals }) => ({
    team,
    position: games.position,
    appearances: games.appearences,
    goals: goals.total,
    assists: goals.assists,
    rated: games.rating ? games.appearences : 0,
    ratingPoints: (games.rating ?? 0) * games.appearences,
  })),
);
type Spell = v.InferOutput<typeof Spell>;

export const PlayerSeason = v.object({
  player: v.object({ name: Text }),
  statistics: v.array(Spell),
});
type PlayerSeason = v.InferOutput<typeof PlayerSeason>;

function sum(spells: Spell[], figure: Exclude<keyof Spell, 'team' | 'position'>): number {
  return spells.reduce((total, spell) => total + spell[figure], 0);
}

function tallies(spells: Spell[]): Pick<Scorer, 'appearances' | 'goals' | 'assists'> {
  return {
    appearances: sum(spells, 'appearances'),
    goals: sum(spells, 'goals'),
    assists: sum(spells, 'assists'),
  };
}

/** A player who moved within the league keeps all of their goals. */
export function toScorer({ player, statistics }: PlayerSeason): WithTeamKey<Scorer>[] {
  const team = statistics[0]?.team;
  return team ? [{ name: player.name, team, ...tallies(statistics) }] : [];
}

/** The mean over the player's matches for this team, in every competition. Nothing if none was rated. */
export function toRating({ player, statistics }: PlayerSeason, teamKey: string): PlayerRating[] {
  const spells = statistics.filter(({ team }) => team?.key === teamKey);
  const rated = sum(spells, 'rated');
  if (rated === 0) return [];
  const rating = Math.round((100 * sum(spells, 'ratingPoints')) / rated) / 100;
  return [{ name: player.name, position: spells[0]?.position ?? null, rating, ...tallies(spells) }];
}
