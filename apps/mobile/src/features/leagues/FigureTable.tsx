import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GAP, GUTTER, type Tone, usePalette } from '../../ui/theme';
import { useStackedLayout } from '../../ui/use-stacked-layout';

export interface Column<Row> {
  /** A few letters over the column. */
  heading: string;
  /** The same in full, for a screen reader. */
  name: string;
  width: number;
  strong?: boolean;
  text: (row: Row) => string | number;
  /** Shown in place of the text, which is then only spoken. */
  draw?: (row: Row) => ReactNode;
}

/** Who a row is about. */
interface Subject {
  /** A rank or a shirt number. Null keeps its place free. */
  number?: number | null;
  badge?: ReactNode;
  name: string;
  detail?: string;
  /** Words at the row's end, where there are no columns. */
  remark?: { text: string; tone?: Tone };
  highlight?: Tone;
}

interface Props<Row> {
  title: string;
  rows: Row[];
  subject: (row: Row) => Subject;
  columns?: Column<Row>[];
}

/** Clubs or players with their figures, which drop below the name when large text leaves no room. */
export function FigureTable<Row>({ title, rows, subject, columns = [] }: Props<Row>): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const isStacked = useStackedLayout();

  const cells = (content: (column: Column<Row>) => ReactNode): ReactElement => (
    <View style={styles.cells}>
      {columns.map((column) => (
        <View key={column.name} style={[layout.centred, { minWidth: column.width * fontScale }]}>
          {content(column)}
        </View>
      ))}
    </View>
  );

  function line(row: Row, index: number): ReactElement {
    const { number, badge, name, detail, remark, highlight } = subject(row);
    const figures = columns.map((column) => `${column.name} ${column.text(row)}`);
    const colors = {
      borderColor: palette.hairline,
      backgroundColor: highlight && `${palette[highlight]}1F`,
    };
    return (
      <View
        key={index}
        accessible
        role="listitem"
        aria-label={[number, name, detail, remark?.text, ...figures].filter(Boolean).join(', ')}
        style={[styles.line, styles.row, colors]}
      >
        <View style={[layout.row, styles.subject, { flexBasis: 130 * fontScale }]}>
          {number !== undefined && (
            <Text variant="caption" align="center" style={{ minWidth: 17 * fontScale }}>
              {number}
            </Text>
          )}
          {!isStacked && badge}
          <View style={layout.fill}>
            <Text variant={highlight ? 'strong' : 'body'}>{name}</Text>
            {detail !== undefined && <Text variant="caption">{detail}</Text>}
          </View>
        </View>
        {remark && (
          <Text variant="label" tone={remark.tone} style={styles.remark}>
            {remark.text}
          </Text>
        )}
        {cells(
          ({ draw, text, strong }) =>
            draw?.(row) ?? <Text variant={strong ? 'strong' : 'caption'}>{text(row)}</Text>,
        )}
      </View>
    );
  }

  return (
    <Card flush>
      <View style={[styles.line, styles.header]}>
        <Text
          variant="heading"
          role="heading"
          style={[styles.subject, { flexBasis: 100 * fontScale }]}
        >
          {title}
        </Text>
        <View aria-hidden>
          {cells(({ heading }) => (
            <Text variant="caption">{heading}</Text>
          ))}
        </View>
      </View>
      <View role="list" aria-label={title}>
        {rows.map(line)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 4,
    paddingLeft: GUTTER,
    paddingRight: 10,
  },
  header: { paddingVertical: GAP },
  row: { paddingVertical: 8, borderTopWidth: 1 },
  subject: { ...layout.growInWrap, gap: 6, paddingRight: 4 },
  remark: { paddingHorizontal: 6 },
  cells: { flexDirection: 'row' },
});
