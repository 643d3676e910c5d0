import type { MarketId, Outcome } from '@fmp/contract/markets';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';

export interface MarketWords {
  name: (market: MarketId) => string;
  outcome: (outcome: Outcome) => string;
  /** "2.5" for goals, and "−0.5" for the home side's handicap. */
  line: (market: MarketId, line: number) => string;
  /** "Over 2.5" or "Under 2.5". */
  total: (outcome: Outcome, line: number) => string;
}

export function isHandicap(market: MarketId): boolean {
  return market === 'asianHandicap' || market === 'handicapResult';
}

export function useMarketWords(): MarketWords {
  const { t } = useTranslation('markets');
  const format = useFormat();
  return useMemo(
    () => ({
      name: (market) => t(`name.${market}`),
      outcome: (outcome) => t(`outcome.${outcome}`),
      line: (market, line) => (isHandicap(market) ? format.signed(line) : format.number(line, 1)),
      total: (outcome, line) =>
        t(outcome === 'over' ? 'over' : 'under', { line: format.number(line, 1) }),
    }),
    [t, format],
  );
}
