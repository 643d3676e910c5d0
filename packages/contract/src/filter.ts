import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { MARKETS } from './markets.ts';
import { Match, MatchList } from './matches.ts';
import { CalendarDate, Probability } from './primitives.ts';
import { AnyOutcome, LINE_QUERY } from './record.ts';

const RankedMatch = v.object({ ...Match.entries, probability: Probability });
export type RankedMatch = v.InferOutput<typeof RankedMatch>;

const Ranking = v.object({
  ...MatchList.entries,
  date: CalendarDate,
  /** Likeliest first, then by kick-off, then by id. */
  matches: v.array(RankedMatch),
});
export type Ranking = v.InferOutput<typeof Ranking>;

export const filterMatches = endpoint({
  method: 'get',
  path: '/filter',
  summary:
    "Today's matches by the Statistical engine's chance of one outcome. It costs no analysis",
  access: 'user',
  query: v.pipe(
    v.object({ ...LINE_QUERY, outcome: AnyOutcome }),
    v.forward(
      v.check(
        ({ market, line = null }) => MARKETS[market].lines.some((known) => known === line),
        'The market has no such line',
      ),
      ['line'],
    ),
    v.forward(
      v.check(
        ({ market, outcome }) => MARKETS[market].outcomes.some((known) => known === outcome),
        'The market has no such outcome',
      ),
      ['outcome'],
    ),
  ),
  response: Ranking,
  conditional: true,
  errors: ['vip_required'],
});
