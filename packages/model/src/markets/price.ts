import type { MarketEstimate } from '@fmp/contract/estimates';
import { MARKET_IDS, MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import type { ScoreDistribution } from '../scores/distribution.ts';
import { emptyGrid, GRID_LIMIT, type Grid, zeros } from '../scores/grid.ts';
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

/** Each cell becomes the sum of those before it in its row, and a last column holds the row's. */
function runningSums({ rows, columns, cells }: Grid): Grid {
  const sums = emptyGrid(rows, columns + 1);
  for (let row = 0; row < rows; row++) {
    for (let cell = row * columns, sum = 0; cell < (row + 1) * columns; cell++) {
      sum += cells[cell] ?? 0;
      sums.cells[cell + row + 1] = sum;
    }
  }
  return sums;
}

function price(sums: Grid, market: MarketId, line: number | null): MarketEstimate {
  const { rows, columns, cells } = sums;
  const chances = zeros(MARKETS[market].outcomes.length);
  for (const { outcome, row, start, end } of runsOf(market, line)) {
    if (row >= rows) break;
    if (start >= columns) continue;
    const upToEnd = cells[row * columns + Math.min(end, columns - 1)] ?? 0;
    const run = upToEnd - (cells[row * columns + start] ?? 0);
    // Rounding can carry a near-certain outcome a hair past 1.
    chances[outcome] = Math.min(1, (chances[outcome] ?? 0) + run);
  }
  return { market, line, chances };
}

export function priceMarket(
  distribution: ScoreDistribution,
  market: MarketId,
  line: number | null,
): MarketEstimate {
  return price(runningSums(RULES[market].view.chances(distribution)), market, line);
}

export type MarketLine = Omit<MarketEstimate, 'chances'>;

const EVERY_LINE = MARKET_IDS.flatMap((market) =>
  MARKETS[market].lines.map((line): MarketLine => ({ market, line })),
);

/** Every line of every market in the contract's order, unless fewer are asked for. */
export function priceMarkets(
  distribution: ScoreDistribution,
  lines = EVERY_LINE,
): MarketEstimate[] {
  const sumsByView = new Map<View, Grid>();
  return lines.map(({ market, line }) => {
    const { view } = RULES[market];
    let sums = sumsByView.get(view);
    if (!sums) sumsByView.set(view, (sums = runningSums(view.chances(distribution))));
    return price(sums, market, line);
  });
}
