import * as v from 'valibot';

export const ODDS_RANGE = { min: 1.01, max: 100 };

/** Decimal odds as stored: home, draw, away; and over, under 2.5 goals. */
export const Odds = v.object({
  result: v.tuple([v.number(), v.number(), v.number()]),
  total: v.optional(v.tuple([v.number(), v.number()])),
});
export type Odds = v.InferOutput<typeof Odds>;

const Price = v.optional(
  v.pipe(v.number(), v.minValue(ODDS_RANGE.min), v.maxValue(ODDS_RANGE.max)),
);

/** Odds as a user fills them in. */
export const TypedOdds = v.object({
  home: Price,
  draw: Price,
  away: Price,
  over: Price,
  under: Price,
});
export type TypedOdds = v.InferOutput<typeof TypedOdds>;

export interface OddsProblem {
  code: 'odds_required' | 'odds_incomplete' | 'odds_implausible';
  set: keyof Odds;
}

/** The inverses of real odds add up to a little over 1, or just under it for the best on offer. */
const PLAUSIBLE_SUM = { min: 0.95, max: 1.3 };

function isPlausible(prices: number[]): boolean {
  const sum = prices.reduce((total, price) => total + 1 / price, 0);
  return sum >= PLAUSIBLE_SUM.min && sum <= PLAUSIBLE_SUM.max;
}

/** The odds that the Odds engine can work from, or the reason why it cannot. */
export function completeOdds({ home, draw, away, over, under }: TypedOdds): Odds | OddsProblem {
  if (!home && !draw && !away) return { code: 'odds_required', set: 'result' };
  if (!home || !draw || !away) return { code: 'odds_incomplete', set: 'result' };
  const result: Odds['result'] = [home, draw, away];
  if (!isPlausible(result)) return { code: 'odds_implausible', set: 'result' };
  if (!over && !under) return { result };
  if (!over || !under) return { code: 'odds_incomplete', set: 'total' };
  if (!isPlausible([over, under])) return { code: 'odds_implausible', set: 'total' };
  return { result, total: [over, under] };
}
