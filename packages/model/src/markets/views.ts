import type { Pair } from '@fmp/contract/primitives';
import type { ScoreDistribution } from '../scores/distribution.ts';
import { type Grid, resultIndex } from '../scores/grid.ts';
import {
  firstHalfScores,
  homeGoalsByHalf,
  resultsAtBothWhistles,
  secondHalfScores,
} from '../scores/halves.ts';

/** The score after 90 minutes plus added time, and at half-time where that is known. */
export interface FinalScore {
  ht?: Pair | null;
  ft: Pair;
}

/** The two counts that a market looks at: as they turned out, and as chances beforehand. */
export interface View {
  read(score: FinalScore): Pair | null | undefined;
  chances(distribution: ScoreDistribution): Grid;
}

export const FULL_TIME: View = { read: ({ ft }) => ft, chances: (distribution) => distribution };

export const FIRST_HALF: View = { read: ({ ht }) => ht, chances: firstHalfScores };

export const SECOND_HALF: View = {
  read: ({ ht, ft }) => ht && [ft[0] - ht[0], ft[1] - ht[1]],
  chances: secondHalfScores,
};

export const HOME_GOALS_BY_HALF: View = {
  read: ({ ht, ft }) => ht && [ht[0], ft[0] - ht[0]],
  chances: homeGoalsByHalf,
};

export const BOTH_RESULTS: View = {
  read: ({ ht, ft }) => ht && [resultIndex(ht[0], ht[1]), resultIndex(ft[0], ft[1])],
  chances: resultsAtBothWhistles,
};
