import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ShareBars } from '../../../ui/chart/ShareBars';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { GAP } from '../../../ui/theme';

const TONES = ['primary'] as const;

export interface ChanceRow {
  label: string;
  chance: number;
  percent: string;
  /** The chance of the opposite, at the far end of the bar. */
  opposite?: string;
  /** Where the label and figures alone would not make sense when read out. */
  spoken?: string;
}

/** Labelled bars. One canvas draws them all, so every row takes the height of the tallest. */
export function ChanceRows({ rows }: { rows: ChanceRow[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [minHeight, setMinHeight] = useState(28);
  const bars = useMemo(() => rows.map(({ chance }) => [chance]), [rows]);
  const summary = rows
    .map(({ label, percent, spoken }) => spoken ?? `${label} ${percent}`)
    .join(', ');

  return (
    <View style={styles.columns}>
      <View aria-hidden style={layout.shrink}>
        {rows.map(({ label, percent }) => (
          <View
            key={label}
            style={[layout.row, { minHeight }]}
            onLayout={({ nativeEvent }) =>
              setMinHeight((tallest) => Math.max(tallest, Math.floor(nativeEvent.layout.height)))
            }
          >
            <Text style={styles.label}>{label}</Text>
            <Text variant="strong" align="right" style={{ minWidth: 40 * fontScale }}>
              {percent}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.bars}>
        <ShareBars bars={bars} tones={TONES} height={minHeight * rows.length} summary={summary} />
      </View>
      {rows.some((row) => row.opposite) && (
        <View aria-hidden style={styles.opposites}>
          {rows.map(({ label, opposite }) => (
            <Text key={label} tone="muted" align="right">
              {opposite}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: GAP },
  label: { flexGrow: 1, flexShrink: 1 },
  bars: { flex: 1, minWidth: 48 },
  opposites: { justifyContent: 'space-around' },
});
