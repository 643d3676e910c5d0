import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Tone, usePalette } from './theme';

const variants = StyleSheet.create({
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

/** Large type grows less than body text does, as in both platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof variants, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.9,
};

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** Captions are muted unless told otherwise. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone, align, style, ...props }: Props): ReactElement {
  const color = usePalette()[tone ?? (variant === 'caption' ? 'muted' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[variants[variant], styles.figures, { color, textAlign: align }, style]}
    />
  );
}
