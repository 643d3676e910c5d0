import { INPUT_LIMITS } from '@fmp/contract/analyses';
import type { Pair } from '@fmp/contract/primitives';

/** Turns a win into a draw, a draw into a loss and a loss into a win, by the fewest goals. */
export function nextResult([scored, conceded]: Pair): Pair {
  if (scored > conceded) return [conceded, conceded];
  if (scored === conceded) return scored > 0 ? [scored - 1, conceded] : [0, 1];
  const winning = Math.min(conceded + 1, INPUT_LIMITS.maxGoals);
  return [winning, winning - 1];
}
