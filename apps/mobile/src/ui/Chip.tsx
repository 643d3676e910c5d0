import type { ReactElement } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { SMALL_RADIUS, usePalette } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  highlighted?: boolean;
  before?: ReactElement;
  iconAfter?: IconName;
}

export function Chip({ label, highlighted, before, iconAfter, ...props }: Props): ReactElement {
  const palette = usePalette();
  const tone = highlighted ? 'primary' : 'text';
  const backgroundColor = highlighted ? palette.primaryContainer : palette.surface;
  return (
    <Tap {...props} style={[layout.row, styles.chip, { backgroundColor }]}>
      {before}
      <Text variant="strong" tone={tone} align="center" style={layout.shrink}>
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={18} tone={tone} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: SMALL_RADIUS,
  },
});
