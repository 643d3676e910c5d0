import { isGoal, type MatchDetail } from '@fmp/contract/match-detail';
import { SIDES } from '@fmp/contract/primitives';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { Chart, type ChartOption } from '../../../ui/chart/Chart';
import { Text } from '../../../ui/Text';
import { type Palette, usePalette } from '../../../ui/theme';
import { coveredSpells, gapsBetween } from './coverage';
import { Legend } from './Legend';
import { CHART_GRID, minuteLabels } from './minute-axis';

/** Goals are marked just beyond the longest bar that there can be. */
const GOAL_HEIGHT = 1.1;

function chartOf({ match, pressure, events }: MatchDetail, palette: Palette): ChartOption {
  const goals = events.filter(isGoal);
  const latest = Math.max(...[...pressure, ...goals].map(({ minute }) => minute));
  const length = Math.max(match.score.et ? 120 : 90, latest);
  const gaps = gapsBetween(coveredSpells(pressure), match.status === 'ft' ? length : latest);
  return {
    grid: CHART_GRID,
    xAxis: {
      type: 'category',
      data: Array.from({ length: length + 1 }, (_, minute) => minute),
      axisLine: { lineStyle: { color: palette.hairline } },
      axisTick: { show: false },
      axisLabel: minuteLabels(palette),
    },
    yAxis: { show: false, min: -GOAL_HEIGHT, max: GOAL_HEIGHT },
    series: [
      {
        type: 'bar',
        barWidth: '70%',
        data: pressure.map(({ minute, value }) => ({
          value: [minute, value],
          itemStyle: { color: value > 0 ? palette.home : palette.away },
        })),
      },
      {
        type: 'scatter',
        symbolSize: 9,
        // On the bars' own series, an area would snap to the labelled minutes.
        markArea: {
          itemStyle: { color: palette.hairline, opacity: 0.6 },
          data: gaps.map(({ from, to }) => [
            { xAxis: from - 1 },
            { xAxis: Math.min(to + 1, length) },
          ]),
        },
        itemStyle: { color: palette.text, opacity: 1 },
        data: goals.map(({ minute, side }) => [
          minute,
          side === 'home' ? GOAL_HEIGHT : -GOAL_HEIGHT,
        ]),
      },
    ],
  };
}

export function PressureCard({ detail }: { detail: MatchDetail }): ReactElement {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const palette = usePalette();
  const option = useMemo(() => chartOf(detail, palette), [detail, palette]);
  const { match, pressure, events } = detail;

  const spells = coveredSpells(pressure).map(({ from, to }) =>
    from === to ? `${to}` : `${from}–${to}`,
  );
  const last = spells.pop() ?? '';
  const ranges = spells.length > 0 ? t('pressure.and', { first: spells.join(', '), last }) : last;
  const shareOnTop = (sign: number): string =>
    format.share(
      pressure.filter(({ value }) => Math.sign(value) === sign).length / pressure.length,
    );
  const summary = t('pressure.summary', {
    home: `${match.home.name} ${shareOnTop(1)}`,
    away: `${match.away.name} ${shareOnTop(-1)}`,
  });

  return (
    <Card title={t('pressure.title')}>
      <Chart option={option} height={128} summary={summary} />
      <Legend
        sides={SIDES.map((tone) => ({ tone, label: match[tone].name }))}
        marks={events.some(isGoal) ? ['goal'] : []}
      />
      <Text variant="caption">{t('pressure.covers', { count: pressure.length, ranges })}</Text>
    </Card>
  );
}
