import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { TOUCH, type Tone, usePalette } from './theme';

interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: big enough for a thumb, and visibly pressed or disabled. */
export function Tap({ style, disabled, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

interface SpokenTapProps {
  /** One sentence that a screen reader says in place of all the parts. */
  spoken: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable row of crests, figures and abbreviations, which make no sense read out one by one. */
export function SpokenTap({ spoken, onPress, style, children }: SpokenTapProps): ReactElement {
  const backgroundColor = `${usePalette().text}14`;
  return (
    <View style={[styles.target, style]}>
      <View aria-hidden>{children}</View>
      <Pressable
        role="button"
        aria-label={spoken}
        onPress={onPress}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && { backgroundColor }]}
      />
    </View>
  );
}

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} style={[layout.centred, style]} {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  dimmed: { opacity: 0.45 },
});
