import { MARKET_IDS, MARKETS } from '@fmp/contract/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { isHandicap, useMarketWords } from '../markets/use-market-words';
import { possibleOutcomes, type Question, withLine, withMarket } from './question';

interface Props {
  question: Question;
  onChange: (question: Question) => void;
}

export function QuestionPickers({ question, onChange }: Props): ReactElement {
  const { t } = useTranslation(['filter', 'record']);
  const words = useMarketWords();
  const { market, line, outcome } = question;
  const lines = MARKETS[market].lines.filter((value) => value !== null);
  const linePrefix = isHandicap(market) ? `${words.outcome('home')} ` : '';

  return (
    <View style={layout.wrap}>
      <Picker
        highlighted
        title={t('record:market')}
        options={MARKET_IDS.map((value) => ({ value, label: words.name(value) }))}
        value={market}
        onChange={(next) => onChange(withMarket(question, next))}
      />
      {line !== null && (
        <Picker
          title={t('line')}
          options={lines.map((value) => ({ value, label: linePrefix + words.line(market, value) }))}
          value={line}
          onChange={(next) => onChange(withLine(question, next))}
        />
      )}
      <Picker
        title={t('outcome')}
        options={possibleOutcomes(question).map((value) => ({
          value,
          label: words.outcome(value),
        }))}
        value={outcome}
        onChange={(next) => onChange({ ...question, outcome: next })}
      />
    </View>
  );
}
