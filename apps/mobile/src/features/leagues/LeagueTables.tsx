import type { TableRow } from '@fmp/contract/league-facts';
import type { Standings } from '@fmp/contract/leagues';
import { SIDES, type Side } from '@fmp/contract/primitives';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/Banner';
import { Crest } from '../../ui/Crest';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { type Column, FigureTable } from './FigureTable';
import { ResultBadge } from './ResultBadge';
import { useColumns } from './use-columns';
import { useSeasonName } from './use-season-name';

const MODES = ['points', 'form'] as const;
type Mode = (typeof MODES)[number];

/** A narrower screen gives up wins, draws and defeats, or crests, to keep names whole. */
const FULL_TABLE_WIDTH = 385;

function useTableColumns(mode: Mode, isNarrow: boolean): Column<TableRow>[] {
  const { t } = useTranslation('leagues');
  const format = useFormat();
  const { headingOf, columnOf } = useColumns();

  if (mode === 'form') {
    return [
      {
        ...headingOf('form'),
        text: ({ form }) => form.map((result) => t(`result.${result}`)).join(', '),
        draw: ({ form }) => (
          <View style={styles.form}>
            {form.map((result, index) => (
              <ResultBadge key={index} result={result} />
            ))}
          </View>
        ),
      },
    ];
  }
  const results = isNarrow ? [] : (['won', 'drawn', 'lost'] as const);
  return [
    columnOf('played'),
    ...results.map((result) => columnOf(result)),
    { ...headingOf('difference'), text: (row) => format.signed(row.scored - row.conceded) },
    { ...columnOf('points'), strong: true },
  ];
}

interface Props {
  standings: Standings;
  /** Says whose tables these are. */
  caption: string;
  /** The two clubs of a match, to pick out in their colours. */
  clubs?: Record<Side, { id: string }>;
}

export function LeagueTables({ standings, caption, clubs }: Props): ReactElement {
  const { t } = useTranslation('leagues');
  const [mode, setMode] = useState<Mode>('points');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_TABLE_WIDTH;
  const showsCrests = !isNarrow || mode === 'points';
  const columns = useTableColumns(mode, isNarrow);
  const season = useSeasonName(standings.season);

  if (standings.tables.length === 0) {
    return (
      <EmptyState icon="table-off" title={t('empty.table.title')} hint={t('empty.table.hint')} />
    );
  }
  return (
    <>
      <View style={layout.spread}>
        <Text variant="caption" style={styles.caption}>
          {caption}
          {'\n'}
          {season}
        </Text>
        <View style={styles.modes}>
          <Segments
            options={MODES.map((value) => ({ value, label: t(`long.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      </View>
      {standings.computed && <Banner icon="calculator-variant-outline" message={t('computed')} />}
      {standings.tables.map(({ group, rows }, index) => (
        <FigureTable
          key={index}
          // The feed names its groups in English.
          title={
            group?.replace(/Group (\w{1,2})$/, (_, name) => t('group', { name })) ??
            t('views.table')
          }
          rows={rows}
          columns={columns}
          subject={({ rank, team }) => ({
            number: rank,
            badge: showsCrests && <Crest name={team.name} size={22} />,
            name: team.name,
            highlight: SIDES.find((side) => clubs?.[side].id === team.id),
          })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { ...layout.growInWrap, flexBasis: 110, paddingVertical: 4 },
  modes: { minWidth: 164 },
  form: { flexDirection: 'row', alignSelf: 'stretch', gap: 3 },
});
