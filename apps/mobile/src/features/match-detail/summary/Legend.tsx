import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { GAP, type Tone, usePalette } from '../../../ui/theme';

const MARK_TONES = { goal: 'text', redCard: 'loss' } as const;

interface Props {
  sides: { tone: Tone; label: string }[];
  /** Every mark in the chart. Each kind is explained once. */
  marks: (keyof typeof MARK_TONES)[];
}

/** The key to a chart. A screen reader has the chart's summary instead. */
export function Legend({ sides, marks }: Props): ReactElement | null {
  const { t } = useTranslation('detail');
  const palette = usePalette();
  const entries = [
    ...sides.map((side) => ({ ...side, shape: styles.side })),
    ...[...new Set(marks)].map((mark) => ({
      tone: MARK_TONES[mark],
      label: t(mark),
      shape: styles[mark],
    })),
  ];
  if (entries.length === 0) return null;
  return (
    <View aria-hidden style={[layout.wrap, styles.legend]}>
      {entries.map(({ tone, label, shape }) => (
        <View key={tone} style={[layout.row, styles.entry]}>
          <View style={[shape, { backgroundColor: palette[tone] }]} />
          <Text variant="caption" style={layout.shrink}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: GAP, rowGap: 2 },
  entry: { flexShrink: 1, gap: 5 },
  side: { width: 12, height: 4, borderRadius: 2 },
  goal: { width: 8, height: 8, borderRadius: 4 },
  redCard: { width: 7, height: 10 },
});
