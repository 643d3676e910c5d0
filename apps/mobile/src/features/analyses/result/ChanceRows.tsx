import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ShareBars } from '../../../ui/chart/ShareBars';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { GAP } from '../../../ui/theme';
import { useStackedLayout } from '../../../ui/use-stacked-layout';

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

function getSummary({ label, percent, spoken }: ChanceRow): string {
  return spoken ?? `${label} ${percent}`;
}

function StackedRow({ row }: { row: ChanceRow }): ReactElement {
  const bars = useMemo(() => [[row.chance]], [row.chance]);
  return (
    <View>
      <View aria-hidden style={layout.spread}>
        <Text style={layout.growInWrap}>{row.label}</Text>
        <Text variant="strong">{row.percent}</Text>
        {row.opposite !== undefined && <Text tone="muted">{row.opposite}</Text>}
      </View>
      <ShareBars bars={bars} tones={TONES} height={16} summary={getSummary(row)} />
    </View>
  );
}

/** One canvas draws all of the bars, so every row takes the height of the tallest. */
function AlignedRows({ rows }: { rows: ChanceRow[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [minHeight, setMinHeight] = useState(28);
  const bars = useMemo(() => rows.map(({ chance }) => [chance]), [rows]);
  const summary = rows.map(getSummary).join(', ');

  return (
    <View style={styles.columns}>
      <View aria-hidden style={layout.shrink}>
        {rows.map(({ label, percent }) => (
          <View
            key={label}
            style={[layout.row, styles.row, { minHeight }]}
            onLayout={({ nativeEvent }) =>
              setMinHeight((tallest) => Math.max(tallest, Math.floor(nativeEvent.layout.height)))
            }
          >
            <Text style={layout.grow}>{label}</Text>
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

export function ChanceRows({ rows }: { rows: ChanceRow[] }): ReactNode {
  const isStacked = useStackedLayout();
  if (!isStacked) return <AlignedRows rows={rows} />;
  return rows.map((row) => <StackedRow key={row.label} row={row} />);
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: GAP },
  row: { paddingVertical: 3 },
  bars: { flex: 1, minWidth: 48 },
  opposites: { justifyContent: 'space-around' },
});
