import { StyleSheet } from 'react-native';
import { GAP, GUTTER } from './theme';

/** The arrangements that every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Unlike `fill`, its content counts towards the width of a content-sized parent. */
  grow: { flexGrow: 1, flexShrink: 1 },
  /**
   * For a child of a wrapping row. Yoga ignores the flex basis of a sole child that has both
   * `flexGrow` and `flexShrink`, so the row would never wrap.
   */
  growInWrap: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  /** Two ends of a line. The second drops below the first when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: GAP },
  /** What scrolls under a screen's header. */
  page: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  /** Controls that stay in place between the header and a list. */
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: 8 },
});
