import type { MarketEstimate } from '@fmp/contract/estimates';
import { Pair } from '@fmp/contract/primitives';
import type { PastRecord } from '@fmp/contract/record';
import { leadingOutcome } from '@fmp/model/markets/predict';
import { winningOutcomes } from '@fmp/model/markets/rules';
import type { FinalScore } from '@fmp/model/markets/views';
import * as v from 'valibot';

/** Estimates this many points either side of a chance count as near it. */
const NEAR_POINTS = 2;
/** With fewer estimates, luck alone often moves their share by more than five points. */
const ENOUGH_ESTIMATES = 100;

/** By market, line and leading outcome, then by whole percent: estimates made, and come true. */
export const Tallies = v.record(v.string(), v.record(v.string(), Pair));
export type Tallies = v.InferOutput<typeof Tallies>;

/** Kept because building each key afresh adds a third to the time of a count. */
const keys: Record<string, Record<string, Map<number | null, string>>> = {};

function placeOf(estimate: MarketEstimate) {
  const { market, line } = estimate;
  const { outcome, probability } = leadingOutcome(estimate);
  const byLine = ((keys[market] ??= {})[outcome] ??= new Map());
  let key = byLine.get(line);
  if (!key) byLine.set(line, (key = `${market} ${line} ${outcome}`));
  return { key, outcome, percent: Math.round(probability * 100) };
}

function add(tallies: Tallies, key: string, percent: number | string, [count, hits]: Pair): void {
  const cell = ((tallies[key] ??= {})[percent] ??= [0, 0]);
  cell[0] += count;
  cell[1] += hits;
}

export function countEstimate(tallies: Tallies, estimate: MarketEstimate, score: FinalScore): void {
  const winners = winningOutcomes(estimate.market, estimate.line, score);
  if (!winners) return;
  const { key, outcome, percent } = placeOf(estimate);
  add(tallies, key, percent, [1, Number(winners.includes(outcome))]);
}

/** Adds a part to a total, or with a sign of -1 takes it out again. */
export function mergeTallies(total: Tallies, part: Tallies, sign: 1 | -1): void {
  for (const [key, byPercent] of Object.entries(part)) {
    for (const [percent, [count, hits]] of Object.entries(byPercent)) {
      add(total, key, percent, [sign * count, sign * hits]);
    }
  }
}

export function pastRecordOf(tallies: Tallies, estimate: MarketEstimate): PastRecord | undefined {
  const { key, outcome, percent } = placeOf(estimate);
  const byPercent = tallies[key] ?? {};
  let [count, hits] = [0, 0];
  for (let near = percent - NEAR_POINTS; near <= percent + NEAR_POINTS; near++) {
    count += byPercent[near]?.[0] ?? 0;
    hits += byPercent[near]?.[1] ?? 0;
  }
  if (count < ENOUGH_ESTIMATES) return undefined;
  return { outcome, near: percent / 100, count, cameTrue: hits / count };
}
