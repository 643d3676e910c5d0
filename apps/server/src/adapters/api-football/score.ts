import type { MatchStatus, Score } from '@fmp/contract/matches';
import type { Pair } from '@fmp/contract/primitives';
import * as v from 'valibot';
import type { FeedMatch } from '../../ports/feed.ts';
import { maybe, SmallCount } from './values.ts';

const STATUSES: Record<string, MatchStatus> = {
  NS: 'scheduled',
  TBD: 'scheduled',
  '1H': 'live',
  HT: 'ht',
  '2H': 'live',
  ET: 'live',
  BT: 'live',
  P: 'live',
  LIVE: 'live',
  INT: 'live',
  SUSP: 'live',
  FT: 'ft',
  AET: 'ft',
  PEN: 'ft',
  PST: 'postponed',
  CANC: 'cancelled',
  ABD: 'cancelled',
  AWD: 'cancelled',
  WO: 'cancelled',
};

const PERIOD_ENDS = [45, 90, 105, 120];

export const Status = v.object({
  short: v.pipe(v.string(), v.toUpperCase()),
  elapsed: maybe(SmallCount),
  extra: maybe(SmallCount),
});

export const Goals = v.pipe(
  v.object({ home: v.nullable(SmallCount), away: v.nullable(SmallCount) }),
  v.transform(({ home, away }): Pair | undefined =>
    home === null || away === null ? undefined : [home, away],
  ),
);

export const Periods = v.object({
  halftime: Goals,
  fulltime: Goals,
  extratime: Goals,
  penalty: Goals,
});
type Periods = v.InferOutput<typeof Periods>;

function toScore(code: string, now: Pair | undefined, periods: Periods): Score {
  const { halftime: ht, fulltime: ft, extratime, penalty: shootOut } = periods;
  const movedOn = now && ft && (now[0] !== ft[0] || now[1] !== ft[1]);
  switch (code) {
    case 'HT':
    case '2H':
      return { now, ht };
    case 'FT':
      // Where the two scores disagree either may be wrong, so nothing is to settle on them.
      return { now: now ?? ft, ht, ft: movedOn ? undefined : (ft ?? now), shootOut };
    case 'ET':
    case 'BT':
      return { now, ht, ft };
    case 'AET':
      return { now, ht, ft, et: now };
    case 'P':
    case 'PEN':
      return { now, ht, ft, et: extratime || movedOn ? now : undefined, shootOut };
    default:
      // Until the break, `halftime` only mirrors the running score.
      return { now };
  }
}

type State = Pick<FeedMatch, 'status' | 'minute' | 'added' | 'halted' | 'score'>;

/** How a match stands. One that was not played out has no score, whatever was awarded. */
export function toState(
  { short: code, elapsed, extra }: v.InferOutput<typeof Status>,
  goals: Pair | undefined,
  periods: Periods,
): State {
  const status = STATUSES[code];
  const score = toScore(code, goals, periods);
  const minute = elapsed ?? undefined;
  switch (status) {
    case 'live': {
      // `extra` lingers after the period that it was added to.
      const added = extra && PERIOD_ENDS.includes(minute ?? 0) ? extra : undefined;
      return { status, score, minute, added, halted: code === 'SUSP' || code === 'INT' };
    }
    case 'ht':
      return { status, score, minute };
    case 'ft':
      return { status, score };
    default:
      return { status, score: {} };
  }
}
