import type { Match } from '@fmp/contract/matches';
import { SIDES, type Side } from '@fmp/contract/primitives';

export interface ScoreChange {
  kind: 'goal' | 'correction';
  /** As it stands after the change. */
  match: Match;
  side: Side;
}

/** By club and not by side, because the feed sometimes swaps home and away. */
export function goalsOf({ home, score }: Match, teamId: string): number {
  return score.now?.[teamId === home.id ? 0 : 1] ?? 0;
}

/** What happened between two polls to the matches that are in both. */
export function scoreChanges(before: Match[], after: Match[]): ScoreChange[] {
  return after.flatMap((match) => {
    const earlier = before.find(({ id }) => id === match.id);
    if (!earlier || !match.score.now) return [];
    return SIDES.flatMap((side): ScoreChange[] => {
      const gain = goalsOf(match, match[side].id) - goalsOf(earlier, match[side].id);
      return gain === 0 ? [] : [{ kind: gain > 0 ? 'goal' : 'correction', match, side }];
    });
  });
}
