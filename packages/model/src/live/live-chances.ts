import type { ResultChances } from '@fmp/contract/estimates';
import type { Pair } from '@fmp/contract/primitives';
import { poisson, scoreDistribution } from '../scores/distribution.ts';
import { resultChances, resultIndex, zeros } from '../scores/grid.ts';
import { LIVE_CONSTANTS, type LiveConstants } from './constants.ts';

export interface LiveState {
  /** Minutes played, from 0 at kick-off. It waits at 45 and 90 while `added` runs. */
  minute: number;
  added?: number | null;
  /** In the break between the halves. */
  halfTime?: boolean;
  /** The 90 minutes and their added time are over, as they also are past minute 90. */
  finished?: boolean;
  score: Pair;
  redCards: Pair;
}

/** Nobody knows when added time will end, so what is left of it shrinks by e in this long. */
const ADDED_TIME_FADE = 4;
const MAX_MEN_SHORT = 2;

/** The share of a match's goals that is still to come. */
function shareLeft({ minute, added, halfTime }: LiveState, constants: LiveConstants): number {
  const { rise, firstHalfAdded, secondHalfAdded } = constants;
  const regularFrom = (from: number) => (90 - from) * (1 + (rise * (90 + from)) / 180);
  const fade = Math.exp(-(added ?? 0) / ADDED_TIME_FADE);
  const addedLeft = (end: number) => (minute === end ? fade : Number(minute < end));
  const left = halfTime
    ? regularFrom(45) + secondHalfAdded
    : regularFrom(Math.max(0, minute)) +
      firstHalfAdded * addedLeft(45) +
      secondHalfAdded * addedLeft(90);
  return left / (regularFrom(0) + firstHalfAdded + secondHalfAdded);
}

/**
 * Plays out the rest of a match in which the rates depend on who leads. Chances to score arrive
 * at one steady rate and some come to nothing (uniformisation), which is exact in a few steps.
 */
function playOut(
  [homeRate, awayRate]: Pair,
  lead: number,
  constants: LiveConstants,
): ResultChances {
  const { ahead, behind } = constants;
  const urge = [ahead, 1, behind] as const;
  const pace = (homeRate + awayRate) * Math.max(...urge);
  const chances: ResultChances = [0, 0, 0];
  let margins = zeros(1).fill(1);
  let lowest = lead;
  for (const weight of poisson(pace)) {
    const next = zeros(margins.length + 2);
    for (let index = 0; index < margins.length; index++) {
      const chance = margins[index] ?? 0;
      const margin = lowest + index;
      chances[resultIndex(margin, 0)] += weight * chance;
      const up = (chance * homeRate * urge[resultIndex(margin, 0)]) / pace;
      const down = (chance * awayRate * urge[resultIndex(0, margin)]) / pace;
      next[index] = (next[index] ?? 0) + down;
      next[index + 1] = (next[index + 1] ?? 0) + chance - up - down;
      next[index + 2] = up;
    }
    margins = next;
    lowest--;
  }
  return chances;
}

/** Home, draw and away after 90 minutes, from the pre-match expected goals and the state of play. */
export function liveChances(
  expectedGoals: Pair,
  state: LiveState,
  constants = LIVE_CONSTANTS,
): ResultChances {
  const { score, redCards } = state;
  const lead = score[0] - score[1];
  if (state.finished || state.minute > 90) return [+(lead > 0), +(lead === 0), +(lead < 0)];

  const preMatch = resultChances(scoreDistribution(expectedGoals));
  const left = shareLeft(state, constants);
  const menUp = redCards[1] - redCards[0];
  if (left === 1 && lead === 0 && menUp === 0) return preMatch;

  const manpower = (men: number) =>
    (men > 0 ? constants.manUp : constants.manDown) ** Math.min(MAX_MEN_SHORT, Math.abs(men));
  const rates: Pair = [
    expectedGoals[0] * left * manpower(menUp),
    expectedGoals[1] * left * manpower(-menUp),
  ];
  const now = playOut(rates, lead, constants);
  // Played out from kick-off, a match differs a little from its forecast. The correction fades.
  const atKickOff = playOut(expectedGoals, 0, constants);
  const weigh = (result: 0 | 1 | 2) => now[result] * (preMatch[result] / atKickOff[result]) ** left;
  const [home, draw, away] = [weigh(0), weigh(1), weigh(2)];
  const sum = home + draw + away;
  return [home / sum, draw / sum, away / sum];
}
