import { type ReactElement, useMemo } from 'react';
import { type Tone, usePalette } from '../theme';
import { Chart, type ChartOption } from './Chart';

interface Props {
  /** Each bar's parts, as shares of 1. Keep it memoised. */
  bars: readonly (readonly number[])[];
  /** The colour of each part. */
  tones: readonly Tone[];
  /** The bars are spread evenly over it. */
  height: number;
  thickness?: number;
  summary: string;
}

/** Horizontal bars on a track that stands for 100%, all in one canvas. */
export function ShareBars({ bars, tones, height, thickness = 10, summary }: Props): ReactElement {
  const palette = usePalette();
  const option = useMemo((): ChartOption => {
    const radius = thickness / 2;
    return {
      grid: { left: 0, right: 0, top: 0, bottom: 0, outerBoundsMode: 'none' },
      xAxis: { type: 'value', min: 0, max: 1, show: false },
      yAxis: { type: 'category', inverse: true, show: false },
      series: tones.map((tone, part) => {
        const left = part === 0 ? radius : 0;
        const right = part === tones.length - 1 ? radius : 0;
        return {
          type: 'bar',
          stack: 'whole',
          silent: true,
          clip: false,
          barWidth: thickness,
          data: bars.map((parts) => parts[part]),
          itemStyle: {
            color: palette[tone],
            borderRadius: [left, right, right, left],
            borderColor: palette.surface,
            borderWidth: tones.length > 1 ? 1.5 : 0,
          },
          showBackground: tones.length === 1,
          backgroundStyle: { color: palette.hairline, borderRadius: radius },
        };
      }),
    };
  }, [bars, tones, thickness, palette]);

  return <Chart option={option} height={height} summary={summary} />;
}
