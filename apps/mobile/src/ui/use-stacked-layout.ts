import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from './theme';

/** The width, at a font scale of 1, below which a club name no longer fits beside other columns. */
const MIN_ROW_LAYOUT_WIDTH = 290;

/** Whether the font scale is so large for this window that rows must stack their columns. */
export function useStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
