import type { MarketId, Outcome } from '@fmp/contract/markets';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useMarketWords } from '../markets/use-market-words';

export interface Tally {
  hits: number;
  count: number;
}

interface RecordWords {
  /** "19 hits, 17 misses" */
  hitsAndMisses: (tally: Tally) => string;
  /** "19 hits in 36 matches" */
  hitsInMatches: (tally: Tally) => string;
  /** An outcome together with its line: "Over 2.5", "Away +0.5". */
  pick: (market: MarketId, outcome: Outcome, line: number | null) => string;
}

export function useRecordWords(): RecordWords {
  const { t } = useTranslation('record');
  const format = useFormat();
  const words = useMarketWords();
  const counted = (count: number) => ({ count, total: format.number(count) });

  function asianPick(outcome: Outcome, homeLine: number | null): string {
    const [side, sign] = outcome === 'win' ? (['home', 1] as const) : (['away', -1] as const);
    const name = words.outcome(side);
    return homeLine === null ? name : `${name} ${words.line('asianHandicap', sign * homeLine)}`;
  }

  return {
    hitsAndMisses: ({ hits, count }) =>
      `${t('hits', counted(hits))}, ${t('misses', counted(count - hits))}`,
    hitsInMatches: ({ hits, count }) =>
      t('inMatches', { ...counted(count), hits: t('hits', counted(hits)) }),
    pick(market, outcome, line) {
      if (market === 'asianHandicap') return asianPick(outcome, line);
      return line !== null && (outcome === 'over' || outcome === 'under')
        ? words.total(outcome, line)
        : words.outcome(outcome);
    },
  };
}
