import type { RatingConstants } from './constants.ts';

/** A competition's table since its last long break. */
export interface Season {
  table: Record<string, { played: number; points: number }>;
  teams: number;
  /** Two for each match. */
  appearances: number;
}

const LEAGUE_SHAPE = { maxTeams: 32, minMatchesEach: 12 };
/** Smaller leagues mostly meet more than twice or split in two, so their last round is unknown. */
const DOUBLE_ROUND_ROBIN_FROM = 16;
const RUN_IN_ROUNDS = 12;

export function newSeason(): Season {
  return { table: {}, teams: 0, appearances: 0 };
}

export function enterResult(season: Season, team: string, margin: number): void {
  const row = (season.table[team] ??= { played: 0, points: 0 });
  if (row.played === 0) season.teams++;
  season.appearances++;
  row.played++;
  row.points += margin > 0 ? 3 : Number(margin === 0);
}

export function runsLikeLeague({ teams, appearances }: Season): boolean {
  return teams <= LEAGUE_SHAPE.maxTeams && appearances >= teams * LEAGUE_SHAPE.minMatchesEach;
}

/** The matches that a team still has to play, if the season is nearly over. */
export function runInRounds({ table, teams }: Season, team: string): number | undefined {
  if (teams < DOUBLE_ROUND_ROBIN_FROM) return undefined;
  const rounds = 2 * (teams - 1) - (table[team]?.played ?? 0);
  return rounds >= 1 && rounds <= RUN_IN_ROUNDS ? rounds : undefined;
}

/**
 * From 0 for a team that can still gain or lose a place that usually matters (the title,
 * promotion, Europe, the play-offs, staying up) to 1 for a team out of reach of them all.
 */
export function indifference(
  { table, teams }: Season,
  team: string,
  rounds: number,
  { reach, placeWeight }: RatingConstants,
): number {
  const own = table[team]?.points ?? 0;
  const points = Object.values(table).map((row) => row.points);
  const rising = new Int32Array(points).sort();
  const pointsAt = (place: number) => rising[teams - place] ?? 0;
  return [1, 2, 4, 6, teams - 4, teams - 3, teams - 2].reduce((product, place) => {
    const distance = own >= pointsAt(place) ? own - pointsAt(place + 1) : pointsAt(place) - own;
    return product * (1 - placeWeight * Math.exp(-(distance * distance) / (reach * rounds)));
  }, 1);
}
