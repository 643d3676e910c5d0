import type { ClubInfo, RecentResult } from '@fmp/contract/info';
import { formResult } from '@fmp/contract/league-facts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { SpokenTap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GAP, GUTTER, usePalette } from '../../ui/theme';
import { ResultBadge } from '../leagues/ResultBadge';

function ResultRow({
  matchId,
  kickoffAt,
  side,
  opponent,
  scored,
  conceded,
}: RecentResult): ReactElement {
  const { t } = useTranslation(['info', 'leagues']);
  const navigation = useNavigation();
  const format = useFormat();
  const borderColor = usePalette().hairline;
  const result = formResult(scored, conceded);
  const score = format.score([scored, conceded]);
  const occasion = [t(`report.${side}`), format.date(kickoffAt)];
  return (
    <SpokenTap
      spoken={[t(`leagues:result.${result}`), score, opponent, ...occasion].join(', ')}
      onPress={() => navigation.navigate('Match', { matchId })}
    >
      <View style={[layout.row, styles.row, { borderColor }]}>
        <ResultBadge result={result} />
        <View style={[layout.fill, layout.spread]}>
          <View style={layout.shrink}>
            <Text>{opponent}</Text>
            <Text variant="caption">{occasion.join(' · ')}</Text>
          </View>
          <Text variant="strong">{score}</Text>
        </View>
      </View>
    </SpokenTap>
  );
}

export function RecentResults({ club }: { club: ClubInfo }): ReactElement | null {
  const { t } = useTranslation('info');
  if (club.recent.length === 0) return null;
  return (
    <Card flush title={club.name} aside={t('report.recent')}>
      {club.recent.map((result) => (
        <ResultRow key={result.matchId} {...result} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 8, borderTopWidth: 1 },
});
