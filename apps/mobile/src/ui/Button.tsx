import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { type Tone, usePalette } from './theme';

const KINDS = {
  filled: { tone: 'onPrimary', fill: 'primary' },
  tonal: { tone: 'primary', fill: 'primaryContainer' },
  plain: { tone: 'primary', fill: undefined },
  danger: { tone: 'loss', fill: undefined },
} satisfies Record<string, { tone: Tone; fill?: Tone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

/** Paper's button cuts its label to one line. This one wraps, for large text and long languages. */
export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  disabled,
  busy,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { tone, fill } = KINDS[kind];
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        layout.row,
        styles.button,
        fill && [styles.filled, { backgroundColor: palette[fill] }],
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant={fill ? 'heading' : 'strong'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={fill && 1.6}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%' },
  filled: { minHeight: 50, borderRadius: 25, paddingHorizontal: 24, paddingVertical: 8 },
});
