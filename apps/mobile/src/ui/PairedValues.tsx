import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { useStackedLayout } from './use-stacked-layout';

interface Props {
  label: string;
  home: string;
  away: string;
}

/** The home and away values of one statistic, with `label` between them or, if stacked, above. */
export function PairedValues({ label, home, away }: Props): ReactElement {
  const isStacked = useStackedLayout();
  const labelText = (
    <Text variant="caption" align="center">
      {label}
    </Text>
  );
  return (
    <View>
      {isStacked && labelText}
      <View style={layout.row}>
        <Text variant="strong" style={styles.value}>
          {home}
        </Text>
        <View style={layout.fill}>{!isStacked && labelText}</View>
        <Text variant="strong" align="right" style={styles.value}>
          {away}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
