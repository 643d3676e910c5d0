import type { RatingConstants } from './constants.ts';

/** A competition's table since its last long break. */
export interface Season {
  table: Record<string, { played: number; points: number }>;
  /** The points of each place, from the top. */
  ladder: number[];
  /** Two for each match. */
  appearances: number;
}

const LEAGUE_SHAPE = { maxTeams: 32, minMatchesEach: 12 };
/** Smaller leagues mostly meet more than twice or split in two, so their last round is unknown. */
const DOUBLE_ROUND_ROBIN_FROM = 16;
const RUN_IN_ROUNDS = 12;

/** The last places that usually bring a title, promotion, Europe, the play-offs or safety. */
const PLACES = [1, 2, 4, 6, -4, -3, -2];

export function newSeason(): Season {
  return { table: {}, ladder: [], appearances: 0 };
}

export function enterResult(season: Season, team: string, margin: number): void {
  const { table, ladder } = season;
  const row = (table[team] ??= { played: 0, points: 0 });
  if (row.played === 0) ladder.push(0);
  season.appearances++;
  row.played++;
  // Raising the first of equal totals, a point at a time, keeps the ladder in order.
  for (let gained = margin > 0 ? 3 : Number(margin === 0); gained > 0; gained--) {
    ladder[ladder.indexOf(row.points)] = ++row.points;
  }
}

export function runsLikeLeague({ ladder: { length: teams }, appearances }: Season): boolean {
  return teams <= LEAGUE_SHAPE.maxTeams && appearances >= teams * LEAGUE_SHAPE.minMatchesEach;
}

/** The matches that a team still has to play, if the season is nearly over. */
export function runInRounds({ table, ladder }: Season, team: string): number | undefined {
  if (ladder.length < DOUBLE_ROUND_ROBIN_FROM) return undefined;
  const rounds = 2 * (ladder.length - 1) - (table[team]?.played ?? 0);
  return rounds >= 1 && rounds <= RUN_IN_ROUNDS ? rounds : undefined;
}

/** From 0 for a team that may yet gain or lose a place that matters, to 1 for one that cannot. */
export function indifference(
  { table, ladder }: Season,
  team: string,
  rounds: number,
  { reach, placeWeight }: RatingConstants,
): number {
  const points = table[team]?.points ?? 0;
  return PLACES.reduce((product, place) => {
    const lastIn = ladder.at(place - 1) ?? 0;
    const distance = points < lastIn ? lastIn - points : points - (ladder.at(place) ?? 0);
    return product * (1 - placeWeight * Math.exp(-(distance * distance) / (reach * rounds)));
  }, 1);
}
