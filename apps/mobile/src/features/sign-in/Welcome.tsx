import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GAP, GUTTER, usePalette } from '../../ui/theme';

const PROMISES = [
  ['chances', 'chart-box-outline'],
  ['live', 'access-point'],
  ['record', 'check-decagram-outline'],
] as const;

/** Home, draw and away, as on the app's icon. */
const BAR_HEIGHTS = [40, 20, 28];

export function Welcome(): ReactElement {
  const { t } = useTranslation('account');
  const { primary, onPrimary } = usePalette();
  return (
    <View style={styles.welcome}>
      <View style={[styles.mark, { backgroundColor: primary }]}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height, backgroundColor: onPrimary }]} />
        ))}
      </View>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.4}>
        {displayName}
      </Text>
      <Card>
        {PROMISES.map(([promise, icon]) => (
          <View key={promise} style={[layout.row, styles.promise]}>
            <Icon name={icon} tone="primary" />
            <Text style={layout.fill}>{t(`welcome.${promise}`)}</Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: GUTTER, paddingBottom: GUTTER },
  mark: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    gap: 5,
    padding: 18,
    borderRadius: 20,
  },
  bar: { width: 10, borderRadius: 5 },
  promise: { gap: GAP, paddingVertical: 6 },
});
