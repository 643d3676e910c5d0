import type { MarketId } from '@fmp/contract/markets';
import type { Accuracy } from '@fmp/model/scoring/scorer';
import type { Backtest, Comparison } from './backtest.ts';
import { textTable } from './text-table.ts';

/** Their outcomes have no order, so a ranked score means nothing. */
const UNRANKED: MarketId[] = [
  'doubleChance',
  'firstHalfDoubleChance',
  'resultAndTotal',
  'halfTimeFullTime',
];

const LEGEND = `Lower is better, except for hits. Cal. is the calibration error. Shares always states how often
each outcome happened in these matches. Odds are the last before kick-off, without their margin.
Gap is our RPS less theirs, on the matches that have odds.`;

const figure = (value: number) => (Number.isNaN(value) ? '' : value.toFixed(4));

function cells({ count, rps, logLoss, hitRate, calibrationError }: Accuracy, ranked: boolean) {
  const hits = count > 0 ? `${(100 * hitRate).toFixed(1)}%` : '';
  return [ranked ? figure(rps) : '', figure(logLoss), hits, figure(calibrationError)];
}

function row({ label, ours, oursWithOdds, odds }: Comparison, ranked = true): string[] {
  return [
    label,
    String(ours.accuracy().count),
    ...cells(ours.accuracy(), ranked),
    ...cells(ours.baseline(), ranked).slice(0, 3),
    ...cells(odds.accuracy(), ranked),
    figure(oursWithOdds.accuracy().rps - odds.accuracy().rps),
  ];
}

function section(title: string, rows: string[][]): string[] {
  const measures = ['RPS', 'Log loss', 'Hits', 'Cal.'];
  const heading = [
    ['', '', 'Ours', '', '', '', '  Shares', '', '', '    Odds', '', '', '', ''],
    [title, 'Count', ...measures, ...measures.slice(0, 3), ...measures, 'Gap'],
  ];
  return rows.length > 0 ? [textTable([...heading, ...rows])] : [];
}

function byLabel(comparisons: Map<string, Comparison>): string[][] {
  return [...comparisons.values()]
    .sort((a, b) => (a.label < b.label ? -1 : 1))
    .map((comparison) => row(comparison));
}

export function report({ markets, leagues, groups, inPlay }: Backtest): string {
  return [
    ...section(
      'Market',
      [...markets].map(([market, comparison]) => row(comparison, !UNRANKED.includes(market))),
    ),
    ...section('Result by league', [...byLabel(leagues), ...byLabel(groups)]),
    ...section('Result in play', byLabel(inPlay)),
    LEGEND,
  ].join('\n\n');
}
