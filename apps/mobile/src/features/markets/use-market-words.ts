import type { MarketId, Outcome } from '@fmp/contract/markets';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';

interface MarketWords {
  name: (market: MarketId) => string;
  outcome: (outcome: Outcome) => string;
  /** "2.5" for goals, and "−0.5" for the home side's handicap. */
  line: (market: MarketId, line: number) => string;
}

const HANDICAPS: MarketId[] = ['asianHandicap', 'handicapResult'];

export function useMarketWords(): MarketWords {
  const { t } = useTranslation('markets');
  const format = useFormat();
  return {
    name: (market) => t(`name.${market}`),
    outcome: (outcome) => t(`outcome.${outcome}`),
    line: (market, line) =>
      HANDICAPS.includes(market) ? format.signed(line) : format.number(line, 1),
  };
}
