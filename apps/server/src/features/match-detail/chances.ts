import type { ResultChances } from '@fmp/contract/estimates';
import {
  addUpTo,
  type ChancePoint,
  countBySide,
  isGoal,
  isSendingOff,
  type LiveChances,
  type MatchDetail,
} from '@fmp/contract/match-detail';
import type { MatchEvent } from '@fmp/contract/match-facts';
import { isInPlay, type Match } from '@fmp/contract/matches';
import type { Pair } from '@fmp/contract/primitives';
import { type LiveState, liveChances } from '@fmp/model/live/live-chances';

const HALF_TIME = 45;
const FULL_TIME = 90;

type Tally = Pick<LiveState, 'score' | 'redCards'>;

function tallyOf(events: MatchEvent[]): Tally {
  return {
    score: countBySide(events.filter(isGoal)),
    redCards: countBySide(events.filter(isSendingOff)),
  };
}

/** How much of the 90 minutes has been played, if the match has begun and that is known. */
function clockOf(match: Match): Omit<LiveState, keyof Tally> | undefined {
  const { status, minute, added, score } = match;
  if (status === 'ft') return { minute: FULL_TIME, finished: true };
  if (!isInPlay(match)) return undefined;
  if (score.ft) return { minute: FULL_TIME, finished: true };
  if (status === 'ht') return { minute: HALF_TIME, halfTime: true };
  if (minute === undefined) return undefined;
  return minute > FULL_TIME ? { minute: FULL_TIME, added: minute - FULL_TIME } : { minute, added };
}

/** A point for every minute, and one more straight after each goal and red card. */
function pathTo(present: LiveState, expectedGoals: Pair, turns: MatchEvent[]): ChancePoint[] {
  const point = (state: LiveState, cause?: ChancePoint['cause']): ChancePoint => ({
    minute: state.minute,
    chances: liveChances(expectedGoals, state).map((chance) => +chance.toFixed(4)) as ResultChances,
    cause,
  });
  const end = Math.max(present.minute, ...turns.map(({ minute }) => minute));
  const past: MatchEvent[] = [];
  const path: ChancePoint[] = [];
  for (let minute = 0; minute <= end; minute++) {
    path.push(point({ minute, ...tallyOf(past) }));
    for (const turn of turns.filter((event) => event.minute === minute)) {
      past.push(turn);
      const cause = { type: isGoal(turn) ? 'goal' : 'redCard', side: turn.side } as const;
      path.push(point({ minute, added: turn.added, ...tallyOf(past) }, cause));
    }
  }
  return [...path, { ...point(present), minute: end }];
}

/** How a match's chances stand and how they got there. Null until it is known to be under way. */
export function chancesOf(
  { match, events, statistics }: Pick<MatchDetail, 'match' | 'events' | 'statistics'>,
  expectedGoals: Pair,
): LiveChances | null {
  const clock = clockOf(match);
  const score = match.score.ft ?? match.score.now;
  if (!clock || !score) return null;

  const turns = events.filter(
    (event) => event.minute <= FULL_TIME && (isGoal(event) || isSendingOff(event)),
  );
  const counted = events.length === 0 ? statistics.redCards : undefined;
  const present = { ...clock, score, redCards: counted ?? tallyOf(turns).redCards };
  return {
    kickOff: liveChances(expectedGoals, { minute: 0, ...tallyOf([]) }),
    now: clock.finished ? null : liveChances(expectedGoals, present),
    path: addUpTo(turns, score) ? pathTo(present, expectedGoals, turns) : [],
  };
}
