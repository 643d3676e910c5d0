import { completeOdds, ODDS_RANGE, type Odds } from '@fmp/contract/odds';
import * as v from 'valibot';
import { Figure, maybe } from './values.ts';

const MATCH_WINNER = 1;
const GOALS_OVER_UNDER = 5;

const Bet = v.object({
  id: v.number(),
  values: v.array(v.object({ value: v.unknown(), odd: maybe(Figure) })),
});
type Bet = v.InferOutput<typeof Bet>;

/** Every bookmaker's bets. Their names are not kept. */
export const Bets = v.pipe(
  v.object({ bookmakers: v.array(v.object({ bets: v.array(Bet) })) }),
  v.transform(({ bookmakers }) => bookmakers.flatMap(({ bets }) => bets)),
);

function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}

/** The median price of each outcome, which one stale bookmaker cannot move. */
export function toOdds(bets: Bet[]): Odds | undefined {
  const price = (betId: number, outcome: string) => {
    const offers = bets
      .filter(({ id }) => id === betId)
      .flatMap(({ values }) => values.find(({ value }) => value === outcome)?.odd ?? []);
    if (offers.length === 0) return undefined;
    const rounded = Math.round(median(offers) * 100) / 100;
    return Math.min(Math.max(rounded, ODDS_RANGE.min), ODDS_RANGE.max);
  };
  const result = {
    home: price(MATCH_WINNER, 'Home'),
    draw: price(MATCH_WINNER, 'Draw'),
    away: price(MATCH_WINNER, 'Away'),
  };
  const total = {
    over: price(GOALS_OVER_UNDER, 'Over 2.5'),
    under: price(GOALS_OVER_UNDER, 'Under 2.5'),
  };
  return [{ ...result, ...total }, result].map(completeOdds).find((odds) => 'result' in odds);
}
