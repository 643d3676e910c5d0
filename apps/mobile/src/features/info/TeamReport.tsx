import type { Info, Report } from '@fmp/contract/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { useSeasonName } from '../leagues/use-season-name';
import { RecentResults } from './RecentResults';

const RESULTS = ['played', 'won', 'drawn', 'lost'] as const;
const TOTALS = ['scored', 'conceded', 'cleanSheets', 'failedToScore'] as const;
const AVERAGES = ['xgFor', 'xgAgainst', 'shotsOnTarget'] as const;

function SeasonFigures({ info: { home, away, league, standings } }: { info: Info }): ReactElement {
  const { t } = useTranslation(['info', 'leagues']);
  const format = useFormat();
  const season = useSeasonName(standings.season);
  const borderColor = usePalette().hairline;

  function line(figure: keyof Report, name: string, decimals?: number): ReactElement | null {
    const figures = [home.report[figure], away.report[figure]];
    if (figures.every((value) => value === null)) return null;
    const [left, right] = figures.map((value) =>
      value === null ? '–' : format.number(value, decimals),
    );
    return (
      <View
        key={figure}
        accessible
        role="listitem"
        aria-label={`${name}: ${home.name} ${left}, ${away.name} ${right}`}
        style={[layout.row, styles.line, { borderColor }]}
      >
        <Text variant="strong" style={styles.figure}>
          {left}
        </Text>
        <Text variant="caption" align="center" style={layout.fill}>
          {name}
        </Text>
        <Text variant="strong" align="right" style={styles.figure}>
          {right}
        </Text>
      </View>
    );
  }

  return (
    <Card title={t('report.title')} aside={`${league.name} · ${season}`}>
      <View style={layout.row}>
        <Text variant="strong" tone="home" style={layout.fill}>
          {home.name}
        </Text>
        <Text variant="strong" tone="away" align="right" style={layout.fill}>
          {away.name}
        </Text>
      </View>
      <View role="list">
        {RESULTS.map((figure) => line(figure, t(`leagues:long.${figure}`)))}
        {TOTALS.map((figure) => line(figure, t(`report.${figure}`)))}
        {AVERAGES.map((figure) => line(figure, t(`report.${figure}`), 1))}
      </View>
    </Card>
  );
}

export function TeamReport({ info }: { info: Info }): ReactElement {
  const { t } = useTranslation('info');
  const { home, away } = info;
  if (home.recent.length + away.recent.length === 0) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('report.empty')}
        hint={t('report.emptyHint')}
      />
    );
  }
  return (
    <>
      {home.report.played + away.report.played > 0 && <SeasonFigures info={info} />}
      <RecentResults club={home} />
      <RecentResults club={away} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 8, borderTopWidth: 1 },
  figure: { minWidth: 36 },
});
