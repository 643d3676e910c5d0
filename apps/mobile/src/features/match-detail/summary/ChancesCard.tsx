import type { ResultChances } from '@fmp/contract/estimates';
import type { ChancePoint, LiveChances } from '@fmp/contract/match-detail';
import type { Match } from '@fmp/contract/matches';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Format, useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { Chart, type ChartOption } from '../../../ui/chart/Chart';
import { ResultSplit } from '../../../ui/ResultSplit';
import { Text } from '../../../ui/Text';
import { type Palette, usePalette } from '../../../ui/theme';
import { Legend } from './Legend';
import { CHART_GRID, LABEL_EVERY_MINUTES, minuteLabels } from './minute-axis';

const RESULTS = ['home', 'draw', 'away'] as const;

function chartOf(path: ChancePoint[], palette: Palette, format: Format): ChartOption {
  const bare = { axisLine: { show: false }, axisTick: { show: false } };
  const marks = {
    goal: { symbol: 'circle', symbolSize: 10, itemStyle: { color: palette.text } },
    redCard: { symbol: 'rect', symbolSize: [9, 12], itemStyle: { color: palette.loss } },
  };
  return {
    grid: { ...CHART_GRID, left: 40 },
    xAxis: {
      ...bare,
      type: 'value',
      max: 90,
      interval: LABEL_EVERY_MINUTES,
      splitLine: { show: false },
      axisLabel: minuteLabels(palette),
    },
    yAxis: {
      ...bare,
      max: 1,
      interval: 0.5,
      splitLine: { lineStyle: { color: palette.hairline } },
      axisLabel: { formatter: format.share, color: palette.muted, fontSize: 11 },
    },
    series: [
      ...RESULTS.map((result, index) => ({
        type: 'line' as const,
        symbol: 'none',
        lineStyle: {
          color: palette[result],
          width: 2.5,
          type: result === 'draw' ? [4, 3] : undefined,
        },
        data: path.map(({ minute, chances }) => [minute, chances[index] ?? 0]),
      })),
      {
        type: 'scatter',
        z: 5,
        itemStyle: { opacity: 1, borderColor: palette.surface, borderWidth: 1.5 },
        data: path.flatMap(({ minute, chances, cause }) =>
          cause
            ? { ...marks[cause.type], value: [minute, chances[cause.side === 'home' ? 0 : 2]] }
            : [],
        ),
      },
    ],
  };
}

/** The chances of each result as they stand, and how they have moved since kick-off. */
export function ChancesCard({
  match,
  chances,
}: {
  match: Match;
  chances: LiveChances;
}): ReactElement {
  const { t } = useTranslation(['detail', 'common', 'matches']);
  const format = useFormat();
  const palette = usePalette();
  const { kickOff, now, path } = chances;
  const option = useMemo(() => chartOf(path, palette, format), [path, palette, format]);
  const names = { home: match.home.name, draw: t('common:draw'), away: match.away.name };
  const hasPath = path.length > 0;
  const figures = now ?? (hasPath ? null : kickOff);
  const pastTitle = hasPath ? 'story' : 'before';

  function spell(all: ResultChances): string {
    const percents = format.percents(all);
    return RESULTS.map((result, index) => `${names[result]} ${percents[index]}`).join(', ');
  }

  const turns = path.flatMap(({ minute, chances: after, cause }) =>
    cause ? `${t('matches:long.minute', { minute })}, ${t(cause.type)}: ${spell(after)}` : [],
  );
  const atKickOff = (text: string): string => t('chances.atKickOff', { figures: text });

  return (
    <Card
      title={t(`chances.${now ? 'now' : pastTitle}`)}
      aside={figures !== kickOff && atKickOff(format.percents(kickOff).join(' · '))}
    >
      {figures && <ResultSplit chances={figures} home={names.home} away={names.away} />}
      {hasPath && (
        <>
          <Chart
            option={option}
            height={132}
            summary={[atKickOff(spell(kickOff)), ...turns].join('. ')}
          />
          <Legend
            sides={now ? [] : RESULTS.map((tone) => ({ tone, label: names[tone] }))}
            marks={path.flatMap(({ cause }) => cause?.type ?? [])}
          />
        </>
      )}
      <Text variant="caption">{t('chances.basis')}</Text>
    </Card>
  );
}
