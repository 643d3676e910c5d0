import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { GAP, GUTTER, RADIUS, type Tone, usePalette } from './theme';
import { useStackedLayout } from './use-stacked-layout';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

/** A card that leads somewhere. Several in a flush `Card` make a list. */
export function LinkRow({ icon, title, detail, tone = 'primary', ...tap }: Props): ReactElement {
  const backgroundColor = usePalette().surface;
  const isStacked = useStackedLayout();
  return (
    <Tap {...tap} style={[layout.row, styles.row, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {!isStacked && <Icon name="chevron-right" tone="muted" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: GAP,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
});
