import type { MarketEstimate } from '@fmp/contract/estimates';
import { MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import type { Format } from '../../../i18n/format';
import { wholePercents } from '../../../i18n/whole-percents';
import type { MarketWords } from '../../markets/use-market-words';
import type { ChanceRow } from './ChanceRows';
import type { ComparedRow } from './Comparison';

export function isOverUnder(market: MarketId): boolean {
  return MARKETS[market].outcomes[0] === 'over';
}

/** The index of the line that leans least to its first outcomes or to its last. */
export function mostEvenLine(estimates: MarketEstimate[]): number {
  const leans = estimates.map(({ chances }) =>
    Math.abs(
      chances.reduce((lean, chance, index) => lean + chance * (chances.length - 1 - 2 * index), 0),
    ),
  );
  return leans.indexOf(Math.min(...leans));
}

/** "Over 2.5" where a card has several lines, and otherwise just the outcome. */
export function outcomeLabel(
  { market, line }: MarketEstimate,
  outcome: Outcome,
  words: MarketWords,
): string {
  return isOverUnder(market) && line !== null ? words.total(outcome, line) : words.outcome(outcome);
}

function outcomesOf(
  estimate: MarketEstimate,
  words: MarketWords,
): { label: string; chance: number; whole: number }[] {
  const { market, chances } = estimate;
  const wholes = wholePercents(chances);
  return (
    MARKETS[market].outcomes
      .map((outcome, index) => ({
        label: outcomeLabel(estimate, outcome, words),
        chance: chances[index] ?? 0,
        whole: wholes[index] ?? 0,
      }))
      // Each Asian line allows at most one of the three outcomes between a win and a loss.
      .filter(({ chance }, index) => market !== 'asianHandicap' || chance > 0 || index % 4 === 0)
  );
}

export function chanceRows(
  estimates: MarketEstimate[],
  words: MarketWords,
  format: Format,
): ChanceRow[] {
  return estimates.flatMap((estimate) => {
    const rows = outcomesOf(estimate, words).map(({ whole, ...row }) => ({
      ...row,
      percent: format.percent(whole / 100),
    }));
    const [over, under] = rows;
    if (!isOverUnder(estimate.market) || !over || estimate.line === null) return rows;
    const spoken = rows.map(({ label, percent }) => `${label} ${percent}`).join(', ');
    return {
      ...over,
      label: words.line(estimate.market, estimate.line),
      opposite: under?.percent,
      spoken,
    };
  });
}

export function comparedRows(
  stat: MarketEstimate[],
  odds: MarketEstimate[],
  words: MarketWords,
): ComparedRow[] {
  const others = odds.flatMap((estimate) => outcomesOf(estimate, words));
  return stat
    .flatMap((estimate) => outcomesOf(estimate, words))
    .map(({ label, whole }) => ({
      label,
      stat: whole,
      odds: others.find((other) => other.label === label)?.whole ?? 0,
    }));
}
