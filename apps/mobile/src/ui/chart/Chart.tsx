import {
  BarChart,
  type BarSeriesOption,
  LineChart,
  type LineSeriesOption,
  ScatterChart,
  type ScatterSeriesOption,
} from 'echarts/charts';
import {
  GridComponent,
  type GridComponentOption,
  MarkAreaComponent,
  MarkLineComponent,
} from 'echarts/components';
import { type ComposeOption, type EChartsType, init, use as register } from 'echarts/core';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkiaChart, SkiaRenderer } from './renderer';

register([
  SkiaRenderer,
  BarChart,
  LineChart,
  ScatterChart,
  GridComponent,
  MarkAreaComponent,
  MarkLineComponent,
]);

export type ChartOption = ComposeOption<
  BarSeriesOption | LineSeriesOption | ScatterSeriesOption | GridComponentOption
>;

interface Props {
  /** Keep it memoised: a new object draws the chart again. */
  option: ChartOption;
  height: number;
  /** What a screen reader says instead. */
  summary: string;
}

function Canvas({
  option,
  width,
  height,
}: Omit<Props, 'summary'> & { width: number }): ReactElement {
  const surface = useRef(null);
  const chart = useRef<EChartsType>(null);

  useEffect(() => {
    // ECharts' types know only its own two renderers.
    const instance = init(surface.current, null, { renderer: 'skia' as 'svg', width, height });
    chart.current = instance;
    return () => instance.dispose();
  }, [width, height]);

  useEffect(() => {
    chart.current?.setOption({ animation: false, ...option }, { notMerge: true });
  }, [option]);

  return <SkiaChart ref={surface} handleGesture={false} />;
}

/** An ECharts picture as wide as its container. Touches pass through it to the scroll view. */
export function Chart({ option, height, summary }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) =>
        setWidth((last) => Math.round(nativeEvent.layout.width) || last)
      }
    >
      <View aria-hidden style={styles.canvas}>
        {width > 0 && (
          <Canvas key={`${width}x${height}`} option={option} width={width} height={height} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
