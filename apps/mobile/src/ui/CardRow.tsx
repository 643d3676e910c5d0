import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from './layout';
import { SpokenTap } from './Tap';
import { GAP, GUTTER, RADIUS, usePalette } from './theme';

/** Where a row stands in its list. */
export interface Position {
  index: number;
  count: number;
}

interface Props extends Position, Omit<ComponentProps<typeof SpokenTap>, 'style'> {
  before?: ReactElement;
  /** At the row's end, or under the rest when large text leaves no room. */
  after: ReactElement;
}

/** A row of a list that is too long for a `Card`. Together the rows look like one. */
export function CardRow({ index, count, before, after, children, ...tap }: Props): ReactElement {
  const { surface, hairline } = usePalette();
  const flexBasis = 130 * useWindowDimensions().fontScale;
  return (
    <SpokenTap
      {...tap}
      style={[
        styles.row,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
        { backgroundColor: surface, borderColor: hairline },
      ]}
    >
      <View style={[layout.row, styles.content]}>
        {before}
        <View style={[layout.fill, layout.spread]}>
          <View style={[styles.middle, { flexBasis }]}>{children}</View>
          {after}
        </View>
      </View>
    </SpokenTap>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 0, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  middle: { ...layout.growInWrap, gap: 2 },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
