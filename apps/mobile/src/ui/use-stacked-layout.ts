import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from './theme';

/** The width, at a font scale of 1, below which a club name no longer fits beside other columns. */
const MIN_ROW_LAYOUT_WIDTH = 290;
const MIN_REGULAR_LAYOUT_WIDTH = 350;

/** The column's width divided by the font scale. */
function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / fontScale;
}

/** Whether the font scale is so large for this window that rows must stack their columns. */
export function useStackedLayout(): boolean {
  return useEffectiveWidth() < MIN_ROW_LAYOUT_WIDTH;
}

/** Whether the densest rows no longer fit, as on a 320 px screen at a font scale of 1. */
export function useNarrowLayout(): boolean {
  return useEffectiveWidth() < MIN_REGULAR_LAYOUT_WIDTH;
}
