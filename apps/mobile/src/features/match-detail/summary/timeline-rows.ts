import { addUpTo, countBySide, isGoal } from '@fmp/contract/match-detail';
import type { MatchEvent } from '@fmp/contract/match-facts';
import type { Score } from '@fmp/contract/matches';
import type { Pair } from '@fmp/contract/primitives';

type Row = { event: MatchEvent; score?: Pair } | { whistle: 'ht' | 'ft' | 'et'; score: Pair };

const PERIODS = [
  { whistle: 'ht', after: Number.NEGATIVE_INFINITY, until: 45 },
  { whistle: 'ft', after: 45, until: 90 },
  { whistle: 'et', after: 90, until: Number.POSITIVE_INFINITY },
] as const;

/** Events with the whistle that ends each period. Goals carry the score when none is missing. */
export function timelineRows(events: MatchEvent[], score: Score): Row[] {
  const goals = addUpTo(events, score.now) ? events.filter(isGoal) : [];
  const scores = new Map(
    goals.map((goal, index) => [goal, countBySide(goals.slice(0, index + 1))]),
  );
  return PERIODS.flatMap(({ whistle, after, until }) => {
    const rows: Row[] = events
      .filter(({ minute }) => minute > after && minute <= until)
      .map((event) => ({ event, score: scores.get(event) }));
    const atWhistle = score[whistle];
    return atWhistle ? [...rows, { whistle, score: atWhistle }] : rows;
  });
}
