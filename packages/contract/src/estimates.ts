import * as v from 'valibot';
import { MARKET_IDS } from './markets.ts';
import { Count, Probability } from './primitives.ts';

/** One line of one market. `chances` follows the order of the market's `outcomes`. */
export const MarketEstimate = v.object({
  market: v.picklist(MARKET_IDS),
  line: v.nullable(v.number()),
  chances: v.array(Probability),
});
export type MarketEstimate = v.InferOutput<typeof MarketEstimate>;

/** A side's 6 stands for six or more. */
export const ScorelineEstimate = v.object({
  half: v.picklist(['ht', 'ft']),
  home: Count,
  away: Count,
  probability: Probability,
});
export type ScorelineEstimate = v.InferOutput<typeof ScorelineEstimate>;

/** Home, draw, away. */
export const ResultChances = v.tuple([Probability, Probability, Probability]);
export type ResultChances = v.InferOutput<typeof ResultChances>;

/** Chances are stored and sent to five decimals. */
export function rounded(chance: number): number {
  return Math.round(chance * 1e5) / 1e5;
}
