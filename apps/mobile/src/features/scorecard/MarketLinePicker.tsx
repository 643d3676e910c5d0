import { MARKET_IDS } from '@fmp/contract/markets';
import { recordedLines } from '@fmp/contract/record';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '../../ui/Picker';
import { useMarketWords } from '../markets/use-market-words';
import type { MarketLine } from './queries';

const RECORDED = MARKET_IDS.flatMap((market) =>
  recordedLines(market).map((line) => ({ market, line })),
);

interface Props {
  value: MarketLine;
  onChange: (value: MarketLine) => void;
}

export function MarketLinePicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('record');
  const words = useMarketWords();
  const labelOf = ({ market, line }: MarketLine): string =>
    line === null ? words.name(market) : `${words.name(market)} ${words.line(market, line)}`;

  return (
    <Picker
      highlighted
      title={t('market')}
      options={RECORDED.map((option) => ({ value: option, label: labelOf(option) }))}
      value={
        RECORDED.find(({ market, line }) => market === value.market && line === value.line) ?? value
      }
      onChange={onChange}
    />
  );
}
