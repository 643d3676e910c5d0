import * as v from 'valibot';
import { TimeZone } from './account.ts';
import { endpoint } from './endpoint.ts';
import { MARKET_IDS, MARKETS, type MarketId } from './markets.ts';
import { Match } from './matches.ts';
import { CalendarDate, Count, Probability } from './primitives.ts';

export const AnyOutcome = v.picklist([
  ...new Set(MARKET_IDS.flatMap((market) => MARKETS[market].outcomes)),
]);

/** The query parameters that name one line of a market, and say whose days are meant. */
export const LINE_QUERY = {
  market: v.picklist(MARKET_IDS),
  line: v.optional(v.pipe(v.string(), v.decimal(), v.transform(Number))),
  /** The account's own zone unless given. */
  timeZone: v.optional(TimeZone),
};

/** The Asian handicap has one record, since each match is published on a line of its own. */
export function recordedLines(market: MarketId): readonly (number | null)[] {
  return market === 'asianHandicap' ? [null] : MARKETS[market].lines;
}

function isRecorded({ market, line }: { market: MarketId; line?: number }): boolean {
  return recordedLines(market).includes(line ?? null);
}

/** How the leading outcome of an estimate fared in past matches that were rated alike. */
export const PastRecord = v.object({
  outcome: AnyOutcome,
  /** The chance that the past estimates were near. */
  near: Probability,
  count: Count,
  /** The share of them that came true. */
  cameTrue: Probability,
});
export type PastRecord = v.InferOutput<typeof PastRecord>;

const ScorecardEntry = v.variant('settled', [
  v.object({
    match: Match,
    settled: v.picklist(['hit', 'miss']),
    line: v.nullable(v.number()),
    outcome: AnyOutcome,
    probability: Probability,
    /** What came true: one outcome, or two of a double chance. */
    winners: v.array(AnyOutcome),
  }),
  // What was said stays hidden, because the match may yet be played.
  v.object({ match: Match, settled: v.picklist(['pending', 'void']) }),
]);
export type ScorecardEntry = v.InferOutput<typeof ScorecardEntry>;

/** `sample` is true when no real match has been settled, and invented ones are shown instead. */
const Scorecard = v.object({ sample: v.boolean(), entries: v.array(ScorecardEntry) });
export type Scorecard = v.InferOutput<typeof Scorecard>;

export const getScorecard = endpoint({
  method: 'get',
  path: '/scorecard',
  summary: "A local day's published predictions in one market, each beside its result",
  access: 'user',
  query: v.pipe(
    v.object({ ...LINE_QUERY, date: CalendarDate }),
    v.forward(
      v.check((query) => isRecorded(query), 'The market has no such line'),
      ['line'],
    ),
  ),
  response: Scorecard,
  conditional: true,
});

export const MAX_HISTORY_DAYS = 366;

/** How many dates a range holds, counting both of its ends. */
export function daysIn({ from, to }: { from: string; to: string }): number {
  return (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
}

const History = v.object({
  sample: v.boolean(),
  /** Every date of the range. A `count` of 0 is a gap, and not an accuracy of 0%. */
  days: v.array(v.object({ date: CalendarDate, count: Count, hits: Count })),
  /** The outcome that came true most often, and in how many matches. */
  baseline: v.nullable(v.object({ outcome: AnyOutcome, hits: Count })),
  /** The chances given to all outcomes in bands of ten points, with their mean as `said`. */
  bands: v.array(v.object({ said: Probability, happened: Probability, count: Count })),
});
export type History = v.InferOutput<typeof History>;

export const getHistory = endpoint({
  method: 'get',
  path: '/history',
  summary: 'The accuracy of published predictions in one market, over a range of local days',
  access: 'user',
  query: v.pipe(
    v.object({ ...LINE_QUERY, from: CalendarDate, to: CalendarDate }),
    v.forward(
      v.check((query) => isRecorded(query), 'The market has no such line'),
      ['line'],
    ),
    v.forward(
      v.check(
        (range) => daysIn(range) >= 1 && daysIn(range) <= MAX_HISTORY_DAYS,
        `Expected a range of 1 to ${MAX_HISTORY_DAYS} days`,
      ),
      ['to'],
    ),
  ),
  response: History,
  conditional: true,
});
