import type { ResultChances } from '@fmp/contract/estimates';
import type { Odds } from '@fmp/contract/odds';
import type { Pair } from '@fmp/contract/primitives';
import { boundedRate, LOW_SCORE_DEPENDENCE } from '../scores/distribution.ts';
import { powerChances } from './margin.ts';

const TOLERANCE = 3e-4;
const MAX_STEPS = 30;
const USUAL_TOTAL = 2.7;
const TOTAL_RANGE = { min: 0.4, max: 9 };

// The margin of victory is nearly normal, with the total rate as its variance. So the chance of a
// draw falls as a power of the total, and home less away is a tanh of the standardised margin.
const TOTAL_PER_DRAW = 1.5;
const MARGIN_PER_LEAD = 1.22;

const boundedTotal = (total: number) => Math.min(TOTAL_RANGE.max, Math.max(TOTAL_RANGE.min, total));

/** Roughly the chance of a home win less that of an away win. */
export function expectedResult([home, away]: Pair): number {
  return Math.tanh((home - away) / (MARGIN_PER_LEAD * Math.sqrt(home + away)));
}

/** The low-score correction moves nothing across 2.5, so the total is plain Poisson there. */
function totalForOver(over: number): number {
  let total = USUAL_TOTAL;
  for (let step = 0; step < MAX_STEPS; step++) {
    const none = Math.exp(-total);
    const two = (none * total * total) / 2;
    const miss = over - (1 - none * (1 + total) - two);
    total = boundedTotal(total + miss / two);
    if (Math.abs(miss) < TOLERANCE) break;
  }
  return total;
}

/**
 * The chance of a draw, that of a home win less an away win, and how fast the latter grows with
 * the difference of the rates. It is one pass that builds no grid, since every past match needs it.
 */
function drawAndLead(homeRate: number, awayRate: number) {
  let home = Math.exp(-homeRate);
  let away = Math.exp(-awayRate);
  let draw = -2 * LOW_SCORE_DEPENDENCE * home * homeRate * away * awayRate;
  let lead = 0;
  let slope = 0;
  for (let goals = 1, homeFewer = 0, awayFewer = 0; homeFewer * awayFewer < 1 - 1e-6; goals++) {
    draw += home * away;
    lead += home * awayFewer - away * homeFewer;
    slope += home * away * (1 + (homeRate + awayRate) / (2 * goals));
    homeFewer += home;
    awayFewer += away;
    home *= homeRate / goals;
    away *= awayRate / goals;
  }
  return { draw, lead, slope };
}

/**
 * The goal rates that come closest to these chances. Their difference is set by home against away.
 * Their sum is set by the chance of over 2.5 goals, moved `drawWeight` of the way to what the draw
 * implies, or by the draw alone.
 */
export function impliedRates(
  [home, draw, away]: ResultChances,
  over?: number,
  drawWeight = 0,
): Pair {
  const weight = over === undefined ? 1 : drawWeight;
  const firstTotal = over === undefined ? USUAL_TOTAL : totalForOver(over);
  let logShift = 0;
  let margin = MARGIN_PER_LEAD * Math.atanh(home - away);
  for (let step = 0; ; step++) {
    const total = boundedTotal(firstTotal * Math.exp(logShift));
    const homeRate = boundedRate((total + margin * Math.sqrt(total)) / 2);
    const awayRate = boundedRate((total - margin * Math.sqrt(total)) / 2);
    const ours = drawAndLead(homeRate, awayRate);
    const leadMiss = (home - away - ours.lead) / ours.slope;
    const totalMiss = weight * (logShift + TOTAL_PER_DRAW * Math.log(ours.draw / draw)) - logShift;
    if (Math.abs(leadMiss) + Math.abs(totalMiss) < TOLERANCE || step === MAX_STEPS) {
      return [homeRate, awayRate];
    }
    logShift += totalMiss;
    margin = (homeRate - awayRate + Math.max(-1, Math.min(1, leadMiss))) / Math.sqrt(total);
  }
}

/** The goal rates that a bookmaker expected. */
export function marketRates({ result, total }: Odds, drawWeight: number): Pair {
  return impliedRates(powerChances(result), total && powerChances(total)[0], drawWeight);
}
