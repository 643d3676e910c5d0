import type { History } from '@fmp/contract/record';
import type { Format } from '../../i18n/format';
import type { ChartOption } from '../../ui/chart/Chart';
import type { Palette } from '../../ui/theme';

interface Look {
  palette: Palette;
  format: Format;
}

const GRID = { left: 44, right: 10, top: 10, bottom: 24, outerBoundsMode: 'none' } as const;

/** Always the whole scale, so that neither a good day nor a bad one looks larger than it was. */
function shareAxis({ palette, format }: Look) {
  return {
    type: 'value',
    min: 0,
    max: 1,
    interval: 0.25,
    axisLabel: { color: palette.muted, formatter: format.share, alignMaxLabel: 'right' },
    axisLine: { show: false },
    axisTick: { show: false },
    splitLine: { lineStyle: { color: palette.hairline } },
  } as const;
}

function dashedLine({ palette }: Look) {
  return {
    type: 'line',
    symbol: 'none',
    lineStyle: { color: palette.muted, type: 'dashed', width: 1 },
  } as const;
}

export function accuracyChart(days: History['days'], baseline: number, look: Look): ChartOption {
  const { palette, format } = look;
  const isEnd = (index: number): boolean => index === 0 || index === days.length - 1;
  return {
    grid: GRID,
    xAxis: {
      type: 'category',
      data: days.map(({ date }) => date),
      boundaryGap: false,
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        color: palette.muted,
        interval: isEnd,
        formatter: (date) => format.date(date, { day: 'numeric', month: 'short' }),
        alignMinLabel: 'left',
        alignMaxLabel: 'right',
      },
    },
    yAxis: shareAxis(look),
    series: [
      { ...dashedLine(look), data: days.map(() => baseline) },
      {
        type: 'line',
        color: palette.primary,
        data: days.map(({ hits, count }) => (count > 0 ? hits / count : null)),
        // A day between two gaps has no line, so every day gets a dot.
        showAllSymbol: true,
        symbol: 'circle',
        symbolSize: days.length > 31 ? 2.5 : 5,
      },
    ],
  };
}

export function bandsChart(bands: History['bands'], look: Look): ChartOption {
  const most = Math.max(...bands.map(({ count }) => count));
  return {
    grid: GRID,
    xAxis: shareAxis(look),
    yAxis: shareAxis(look),
    series: [
      { ...dashedLine(look), data: [0, 1].map((share) => [share, share]) },
      {
        type: 'scatter',
        itemStyle: { color: look.palette.primary, opacity: 1 },
        data: bands.map(({ said, happened, count }) => ({
          value: [said, happened],
          symbolSize: 4 + 12 * Math.sqrt(count / most),
        })),
      },
    ],
  };
}
