import type { AnalysisSummary } from '@fmp/contract/analyses';
import { SIDES } from '@fmp/contract/primitives';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { ClubRow } from '../../ui/ClubRow';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GAP } from '../../ui/theme';

export function AnalysisRow({ analysis }: { analysis: AnalysisSummary }): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const [home, , away] = format.percents(analysis.result ?? []);
  const notes = [
    format.moment(analysis.createdAt),
    t(`engine.${analysis.engine}`),
    analysis.source === 'manual' && t('past.ownInputs'),
    analysis.sample && t('common:sample'),
  ];

  return (
    <Tap
      onPress={() => navigation.navigate('AnalysisResult', { analysisId: analysis.id })}
      style={styles.row}
    >
      <Card>
        {SIDES.map((side) => (
          <ClubRow key={side} name={analysis[`${side}Name`]}>
            <Text variant="strong" tone={side} maxFontSizeMultiplier={1.4}>
              {{ home, away }[side]}
            </Text>
          </ClubRow>
        ))}
        <Text variant="caption">{notes.filter(Boolean).join(' · ')}</Text>
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: GAP } });
