import type { Palette } from '../../../ui/theme';

export const LABEL_EVERY_MINUTES = 15;

export const CHART_GRID = {
  left: 8,
  right: 12,
  top: 8,
  bottom: 24,
  outerBoundsMode: 'none',
} as const;

export function minuteLabels(palette: Palette): object {
  return {
    formatter: '{value}′',
    interval: LABEL_EVERY_MINUTES - 1,
    color: palette.muted,
    fontSize: 11,
  };
}
