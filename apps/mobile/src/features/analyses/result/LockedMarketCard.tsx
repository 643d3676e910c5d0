import { MARKETS, type MarketId } from '@fmp/contract/markets';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Pill } from '../../../ui/Pill';
import { SpokenTap } from '../../../ui/Tap';
import { GAP, RADIUS, usePalette } from '../../../ui/theme';
import { useMarketWords } from '../../markets/use-market-words';

/** The same blurred shapes for every market: the app has none of its numbers to hide. */
export function LockedMarketCard({ market }: { market: MarketId }): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const navigation = useNavigation();
  const { primary, muted, hairline } = usePalette();
  const name = useMarketWords().name(market);
  const { tier } = MARKETS[market];
  const plan = t(`common:plan.${tier}`);

  return (
    <SpokenTap
      spoken={t('locked', { name, plan })}
      onPress={() =>
        navigation.navigate('Plans', { reason: tier === 'vip' ? 'vipMarket' : 'premiumMarket' })
      }
      style={styles.card}
    >
      <Card title={name} aside={<Pill icon="lock-outline" label={plan} tone="paid" />}>
        {[0, 1].map((row) => (
          <View key={row} style={[layout.row, styles.blurred]}>
            <View style={[styles.shape, styles.figure, { backgroundColor: muted }]} />
            <View style={[styles.shape, layout.fill, { backgroundColor: hairline }]}>
              <View style={[styles.shape, styles.half, { backgroundColor: primary }]} />
            </View>
          </View>
        ))}
      </Card>
    </SpokenTap>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  blurred: { gap: GAP, paddingVertical: 5, opacity: 0.45, filter: 'blur(4px)' },
  shape: { height: 10, borderRadius: 5 },
  figure: { width: 64 },
  half: { width: '50%' },
});
