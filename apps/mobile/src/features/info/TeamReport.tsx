import type { Info, Report } from '@fmp/contract/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { PairedValues } from '../../ui/PairedValues';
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

  function renderRow(key: keyof Report, label: string, decimals?: number): ReactElement | null {
    if (home.report[key] === null && away.report[key] === null) return null;
    const formatValue = (value: number | null): string =>
      value === null ? '–' : format.number(value, decimals);
    const values = { home: formatValue(home.report[key]), away: formatValue(away.report[key]) };
    return (
      <View
        key={key}
        accessible
        role="listitem"
        aria-label={`${label}: ${home.name} ${values.home}, ${away.name} ${values.away}`}
        style={[styles.row, { borderColor }]}
      >
        <PairedValues label={label} {...values} />
      </View>
    );
  }

  return (
    <Card title={t('report.title')} aside={`${league.name} · ${season}`}>
      <View style={layout.spread}>
        <Text variant="strong" tone="home" style={layout.shrink}>
          {home.name}
        </Text>
        <Text variant="strong" tone="away" align="right" style={layout.grow}>
          {away.name}
        </Text>
      </View>
      <View role="list">
        {RESULTS.map((figure) => renderRow(figure, t(`leagues:long.${figure}`)))}
        {TOTALS.map((figure) => renderRow(figure, t(`report.${figure}`)))}
        {AVERAGES.map((figure) => renderRow(figure, t(`report.${figure}`), 1))}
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
  row: { paddingVertical: 8, borderTopWidth: 1 },
});
