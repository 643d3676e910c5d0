import type { Lineup } from '@fmp/contract/match-facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { keeperFirst, type Player } from './formation';

function Players({ title, players }: { title: string; players: Player[] }): ReactElement | null {
  const { t } = useTranslation('detail');
  const width = 22 * useWindowDimensions().fontScale;
  if (players.length === 0) return null;
  return (
    <>
      <Text variant="label" tone="muted" role="heading" style={styles.title}>
        {title}
      </Text>
      {keeperFirst(players).map(({ number, name, position }) => (
        <View key={`${number} ${name}`} accessible style={layout.row}>
          <Text variant="label" tone="muted" align="right" style={{ minWidth: width }}>
            {number}
          </Text>
          <View style={[layout.fill, layout.spread]}>
            <Text style={layout.shrink}>{name}</Text>
            {position && <Text variant="caption">{t(`lineups.${position}`)}</Text>}
          </View>
        </View>
      ))}
    </>
  );
}

interface Props {
  club: string;
  lineup: Lineup | null;
  /** They are not drawn on the pitch. */
  listsStarters: boolean;
}

export function TeamSheet({ club, lineup, listsStarters }: Props): ReactElement {
  const { t } = useTranslation('detail');
  if (!lineup) return <Card title={club} aside={t('lineups.missing')} />;
  return (
    <Card title={club} aside={lineup.formation}>
      {lineup.coach !== null && <Text>{t('lineups.coach', { name: lineup.coach })}</Text>}
      {listsStarters && <Players title={t('lineups.starters')} players={lineup.starters} />}
      <Players title={t('lineups.substitutes')} players={lineup.substitutes} />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: 4 } });
