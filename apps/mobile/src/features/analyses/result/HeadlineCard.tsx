import type { Analysis, Forecast } from '@fmp/contract/analyses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { ResultSplit } from '../../../ui/ResultSplit';
import { useMarketWords } from '../../markets/use-market-words';
import { Footnote } from './Footnote';
import { RecordNote } from './RecordNote';

/** One engine's answer, first and large. */
export function HeadlineCard({
  analysis,
  forecast,
}: {
  analysis: Analysis;
  forecast: Forecast;
}): ReactElement {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const words = useMarketWords();
  const goals = forecast.expectedGoals.map((expected) => format.number(expected, 2)).join(' – ');

  return (
    <Card
      title={analysis.engine === 'stat' ? words.name('result') : t(`engineName.${forecast.engine}`)}
      aside={t('result.expectedGoals', { goals })}
    >
      <ResultSplit chances={forecast.result} home={analysis.homeName} away={analysis.awayName} />
      <RecordNote estimate={forecast.markets.find(({ market }) => market === 'result')} />
      {forecast.thinHistory.map((side) => (
        <Footnote key={side} icon="information-outline">
          {t('result.thinHistory', { team: analysis[`${side}Name`] })}
        </Footnote>
      ))}
      {analysis.sample && <Footnote icon="flask-outline">{t('result.sample')}</Footnote>}
    </Card>
  );
}
