import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GAP } from '../../ui/theme';
import type { Tally } from './use-record-words';

/** The share of hits, large, beside the lines that put it in proportion. */
export function HitRate({ hits, count, children }: Tally & { children: ReactNode }): ReactElement {
  const format = useFormat();
  return (
    <View style={[layout.spread, styles.rate]}>
      <Text variant="display">{format.share(hits / count)}</Text>
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { columnGap: GAP },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
