import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';

interface Props {
  label: string;
  icon?: IconName;
  tone: 'primary' | 'paid';
}

export function Pill({ label, icon, tone }: Props): ReactElement {
  const backgroundColor = usePalette()[`${tone}Container`];
  return (
    <View style={[layout.row, styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 4, paddingHorizontal: 10, paddingVertical: 5, borderRadius: 99 },
});
