import type { MarketEstimate } from '@fmp/contract/estimates';
import { MARKET_IDS, MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import type { ScoreDistribution } from '../scores/distribution.ts';
import { GRID_LIMIT, type Grid } from '../scores/grid.ts';
import { RULES } from './rules.ts';
import type { View } from './views.ts';

/** Neighbouring cells of a grid's row in which one outcome wins. `end` is exclusive. */
interface Run {
  outcome: number;
  row: number;
  start: number;
  end: number;
}

/** Asks the rule about every cell once, so that pricing is only adding. Rows come in order. */
function findRuns(market: MarketId, line: number | null): Run[] {
  const outcomes: readonly Outcome[] = MARKETS[market].outcomes;
  const runs: Run[] = [];
  for (let row = 0; row < GRID_LIMIT; row++) {
    const latest: Run[] = [];
    for (let column = 0; column < GRID_LIMIT; column++) {
      for (const winner of RULES[market].wins(row, column, line ?? 0)) {
        const outcome = outcomes.indexOf(winner);
        const run = latest[outcome];
        if (run?.end === column) run.end++;
        else runs.push((latest[outcome] = { outcome, row, start: column, end: column + 1 }));
      }
    }
  }
  return runs;
}

const knownRuns: Partial<Record<MarketId, Map<number | null, Run[]>>> = {};

function runsOf(market: MarketId, line: number | null): Run[] {
  const byLine = (knownRuns[market] ??= new Map<number | null, Run[]>());
  let runs = byLine.get(line);
  if (!runs) byLine.set(line, (runs = findRuns(market, line)));
  return runs;
}

function price(
  { rows, columns, cells }: Grid,
  market: MarketId,
  line: number | null,
): MarketEstimate {
  const chances = MARKETS[market].outcomes.map(() => 0);
  for (const { outcome, row, start, end } of runsOf(market, line)) {
    if (row >= rows) break;
    let sum = chances[outcome] ?? 0;
    const last = row * columns + Math.min(end, columns);
    for (let cell = row * columns + start; cell < last; cell++) sum += cells[cell] ?? 0;
    // Rounding can carry a near-certain outcome a hair past 1.
    chances[outcome] = Math.min(1, sum);
  }
  return { market, line, chances };
}

export function priceMarket(
  distribution: ScoreDistribution,
  market: MarketId,
  line: number | null,
): MarketEstimate {
  return price(RULES[market].view.chances(distribution), market, line);
}

/** Every line of every market, in the contract's order. */
export function priceMarkets(distribution: ScoreDistribution): MarketEstimate[] {
  const grids = new Map<View, Grid>();
  const estimates: MarketEstimate[] = [];
  for (const market of MARKET_IDS) {
    const { view } = RULES[market];
    const grid = grids.get(view) ?? view.chances(distribution);
    grids.set(view, grid);
    for (const line of MARKETS[market].lines) estimates.push(price(grid, market, line));
  }
  return estimates;
}
