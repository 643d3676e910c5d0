import type { Analysis } from '@fmp/contract/analyses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { explain } from './explain';

export function WhyCard({ analysis }: { analysis: Analysis }): ReactElement | null {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const explanation = analysis.forecasts[0]?.explanation;
  if (!explanation) return null;

  const { favourite, percent, steps } = explain(explanation);
  const isEdited = explanation.edits.some((chance, at) => chance !== explanation.awayTeam[at]);
  const teams = { home: analysis.homeName, away: analysis.awayName };
  return (
    <Card
      title={t('why.title', { percent: format.percent(percent / 100) })}
      aside={t('why.win', { team: teams[favourite] })}
    >
      {steps
        .filter(({ cause }) => cause !== 'edits' || isEdited)
        .map(({ cause, points }) => (
          <View key={cause} accessible style={layout.row}>
            <Text style={layout.fill}>{t(`why.${cause}`, teams)}</Text>
            <Text variant="strong">
              {cause === 'average' ? format.share(points / 100) : format.signed(points)}
            </Text>
          </View>
        ))}
    </Card>
  );
}
