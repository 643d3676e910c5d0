import { isDeepStrictEqual } from 'node:util';
import type { Pressure, Statistic, Statistics } from '@fmp/contract/match-facts';
import type { Pair } from '@fmp/contract/primitives';

/** Readings further apart than this many minutes say too little of the play between them. */
const LONGEST_GAP = 5;

/** The threat in one more of each. Chosen by judgement, not fitted to data. */
const THREAT: [Statistic, number][] = [
  ['xg', 1.5],
  ['shots', 0.2],
  ['shotsOnTarget', 0.3],
  ['shotsInsideBox', 0.2],
  ['corners', 0.2],
];
/** The threat in having all of the ball. */
const POSSESSION = 0.3;

/** A match's running totals at one moment. */
export interface Totals {
  minute: number;
  added?: number;
  statistics: Statistics;
}

/** Totals fall only when they are corrected, which is nobody's play. */
function gain(name: Statistic, from: Totals | undefined, to: Totals): Pair {
  const [before, after] = [from ? from.statistics[name] : ([0, 0] as const), to.statistics[name]];
  if (!before || !after) return [0, 0];
  return [Math.max(after[0] - before[0], 0), Math.max(after[1] - before[1], 0)];
}

/** Not one more pass means that the provider has stopped counting, not that play has stopped. */
export function isFrozen(from: Totals, to: Totals): boolean {
  return to.statistics.passes !== undefined && isDeepStrictEqual(from.statistics, to.statistics);
}

/**
 * The pressure in each minute after one reading, or after kick-off, up to the next reading.
 * Added time counts towards the minute that it is added to.
 */
export function pressureBetween(from: Totals | undefined, to: Totals): Pressure {
  const start = from?.minute ?? 0;
  const minutes = to.minute - start;
  if (minutes > LONGEST_GAP || !THREAT.some(([name]) => to.statistics[name])) return [];

  const threat = THREAT.reduce((sum, [name, weight]) => {
    const [home, away] = gain(name, from, to);
    return sum + weight * (home - away);
  }, 0);
  const [home, away] = gain('passes', from, to);
  const possession = (home - away) / Math.max(home + away, 1);
  const lean = Math.tanh(threat / (minutes + (to.added ?? 0)) + POSSESSION * possession);
  const value = Number(lean.toFixed(2)) || 0;
  return Array.from({ length: minutes }, (_, index) => ({ minute: start + index + 1, value }));
}
