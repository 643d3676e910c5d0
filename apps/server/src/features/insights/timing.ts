import { GOAL_ENDS, type GoalEnd, PERIODS, type Period } from '@fmp/contract/insights';
import type { Side } from '@fmp/contract/primitives';
import type { Queries, Row } from '../../db/database.ts';
import { chanceOfAtLeast, type Finding } from './finding.ts';
import type { Played } from './history.ts';

const SAMPLE_SIZE = 10;
const FEWEST_GOALS = 8;

/** Each period's share of all goals in European league matches. */
const USUAL_SHARE: Record<Period, number> = {
  early: 0.13,
  late: 0.23,
  beforeBreak: 0.44,
  afterBreak: 0.56,
};

export type TimedGoal = Pick<Row<'MatchEvent'>, 'matchId' | 'side' | 'minute'>;

export async function readTimedGoals(q: Queries, histories: Played[][]): Promise<TimedGoal[]> {
  const latest = histories.flatMap((matches) => matches.slice(0, SAMPLE_SIZE));
  return q.orm.public.MatchEvent.select('matchId', 'side', 'minute')
    .where((event) => event.matchId.in(latest.map(({ matchId }) => matchId)))
    .where({ type: 'goal' })
    .all();
}

/** Unknown without a half-time score, or when the timed goals do not add up to the result. */
function goalsIn(
  period: Period,
  end: GoalEnd,
  match: Played,
  timed: TimedGoal[],
): number | undefined {
  if (match[end] === 0) return 0;
  if (period === 'beforeBreak') return match.atBreak?.[end];
  if (period === 'afterBreak') return match.atBreak && match[end] - match.atBreak[end];
  const goals = timed.filter(
    ({ matchId, side }) =>
      matchId === match.matchId && (side === match.side) === (end === 'scored'),
  );
  if (goals.length !== match[end]) return undefined;
  return goals.filter(({ minute }) => (period === 'early' ? minute <= 15 : minute > 75)).length;
}

/** When a club's latest goals came. The count stops at a match whose times are not known. */
export function timingsOf(side: Side, matches: Played[], timed: TimedGoal[]): Finding[] {
  return GOAL_ENDS.flatMap((goals) =>
    PERIODS.flatMap((period): Finding[] => {
      let count = 0;
      let total = 0;
      for (const match of matches.slice(0, SAMPLE_SIZE)) {
        const inPeriod = goalsIn(period, goals, match, timed);
        if (inPeriod === undefined) break;
        count += inPeriod;
        total += match[goals];
      }
      if (total < FEWEST_GOALS) return [];
      const chances = Array.from({ length: total }, () => USUAL_SHARE[period]);
      return [
        {
          note: { kind: 'timing', side, goals, period, count, total },
          chance: chanceOfAtLeast(count, chances),
          topics: [`${side} timing`],
        },
      ];
    }),
  );
}
