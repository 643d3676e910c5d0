import type { Pair } from '@fmp/contract/primitives';
import type { Rating } from './rating.ts';
import type { Season } from './season.ts';

export interface Team {
  /** Counted from `ratedIn`'s average. It adds to goals scored and takes from goals conceded. */
  strength: Rating;
  /** It adds to the goals of both sides. */
  tempo: Rating;
  /** By how much its chances usually flatter it, in goals. */
  shootingHabit: number;
  /** Where it plays. A cup stands in for a team whose league is not in the data. */
  league: string;
  /** The same, except that a team that has moved keeps its old league until it has settled. */
  ratedIn: string;
  /** Matches until it has settled in `league`. */
  settling: number;
  matches: number;
  lastDay: number;
}

export const CHANCE_COUNTS = ['shots', 'shotsOnTarget', 'xg'] as const;
type ChanceCount = (typeof CHANCE_COUNTS)[number];

/** Sums over a competition's matches, in which older ones count for less. */
export interface Tally {
  home: number;
  away: number;
  matches: number;
}

export interface Competition {
  level: Rating;
  homeEdge: Rating;
  /** Its average team's, against other competitions'. */
  strength: Rating;
  /** That of a team that joins from outside the data. */
  newcomerStrength: Rating;
  /** It has been seen to run like a league, and not like a cup. */
  isLeague: boolean;
  season: Season;
  chances: Record<ChanceCount, Tally>;
  lastDay: number;
}

/** All that the ratings know. It is plain JSON, and the order of its keys means nothing. */
export interface RatingState {
  teams: Record<string, Team>;
  competitions: Record<string, Competition>;
  goals: Tally;
}

export function emptyTally(): Tally {
  return { home: 0, away: 0, matches: 0 };
}

export function emptyState(): RatingState {
  return { teams: {}, competitions: {}, goals: emptyTally() };
}

/** Football's usual goals, with the weight of this many matches. */
const USUAL_GOALS: Tally = { home: 75, away: 58, matches: 50 };

/** Home and away goals per match over everything learned. */
export function overallAverages({ goals }: RatingState): Pair {
  const matches = goals.matches + USUAL_GOALS.matches;
  return [(goals.home + USUAL_GOALS.home) / matches, (goals.away + USUAL_GOALS.away) / matches];
}
