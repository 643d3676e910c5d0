import type { ResultChances } from '@fmp/contract/estimates';
import type { Pair } from '@fmp/contract/primitives';
import { boundedRate, LOW_SCORE_DEPENDENCE } from '../scores/distribution.ts';

const TOLERANCE = 1e-4;
const MAX_STEPS = 30;
const TOTAL_RANGE = { min: 0.4, max: 9 };

const boundedTotal = (total: number) => Math.min(TOTAL_RANGE.max, Math.max(TOTAL_RANGE.min, total));

/** The low-score correction moves nothing across 2.5, so the total is plain Poisson there. */
function totalForOver(over: number): number {
  let total = 2.7;
  for (let step = 0; step < MAX_STEPS; step++) {
    const none = Math.exp(-total);
    const two = (none * total * total) / 2;
    const miss = over - (1 - none * (1 + total) - two);
    total = boundedTotal(total + miss / two);
    if (Math.abs(miss) < TOLERANCE) break;
  }
  return total;
}

/** The chance of a draw, and of a home win less an away win, in one pass that builds no grid. */
function drawAndLead(homeRate: number, awayRate: number): Pair {
  let home = Math.exp(-homeRate);
  let away = Math.exp(-awayRate);
  let draw = -2 * LOW_SCORE_DEPENDENCE * home * homeRate * away * awayRate;
  let lead = 0;
  for (let goals = 1, homeFewer = 0, awayFewer = 0; homeFewer * awayFewer < 1 - 1e-6; goals++) {
    draw += home * away;
    lead += home * awayFewer - away * homeFewer;
    homeFewer += home;
    awayFewer += away;
    home *= homeRate / goals;
    away *= awayRate / goals;
  }
  return [draw, lead];
}

/**
 * The goal rates that come closest to these chances. Their difference is set by home against away,
 * and their sum by the chance of over 2.5 goals or, without one, by that of a draw.
 */
export function impliedRates([home, draw, away]: ResultChances, over?: number): Pair {
  let total = over === undefined ? 2.7 : totalForOver(over);
  let difference = 1.3 * Math.sqrt(total) * Math.atanh(home - away);
  for (let step = 0; ; step++) {
    const homeRate = boundedRate((total + difference) / 2);
    const awayRate = boundedRate((total - difference) / 2);
    const [ourDraw, ourLead] = drawAndLead(homeRate, awayRate);
    const leadMiss = Math.atanh(home - away) - Math.atanh(ourLead);
    const drawMiss = over === undefined ? Math.log(ourDraw / draw) : 0;
    if (Math.abs(leadMiss) + Math.abs(drawMiss) < TOLERANCE || step === MAX_STEPS) {
      return [homeRate, awayRate];
    }
    // The margin of victory is nearly normal with variance `total`, which gives both slopes.
    const spread = Math.sqrt(total);
    total = boundedTotal(total * Math.exp(1.5 * drawMiss));
    difference = ((homeRate - awayRate) / spread + 1.25 * leadMiss) * Math.sqrt(total);
  }
}
