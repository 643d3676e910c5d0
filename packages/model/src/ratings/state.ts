import type { Pair } from '@fmp/contract/primitives';

export interface Estimate {
  mean: number;
  variance: number;
}

export interface Team {
  strength: Estimate;
  tempo: Estimate;
  matches: number;
  lastDay: number;
}

export interface League {
  level: Estimate;
  homeEdge: Estimate;
}

/** All that the ratings know. It is plain JSON, and the order of its keys means nothing. */
export interface RatingState {
  teams: Record<string, Team>;
  leagues: Record<string, League>;
  matches: number;
  goals: Pair;
}

export function emptyState(): RatingState {
  return { teams: {}, leagues: {}, matches: 0, goals: [0, 0] };
}

const USUAL_GOALS: Pair = [1.5, 1.15];
const USUAL_WEIGHT = 50;

/** Home and away goals per match over everything learned, or football's usual ones before that. */
export function overallAverages({ matches, goals }: RatingState): Pair {
  const average = (side: 0 | 1) =>
    (goals[side] + USUAL_WEIGHT * USUAL_GOALS[side]) / (matches + USUAL_WEIGHT);
  return [average(0), average(1)];
}
