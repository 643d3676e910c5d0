import type { Statistic } from '@fmp/contract/match-facts';
import type { Match } from '@fmp/contract/matches';
import type { Pair } from '@fmp/contract/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Format, useFormat } from '../../../i18n/format';
import { PairedValues } from '../../../ui/PairedValues';
import { usePalette } from '../../../ui/theme';

function formatStatistic(name: Statistic, value: number, format: Format): string {
  if (name === 'possession' || name === 'passAccuracy') return format.share(value / 100);
  return format.number(value, name === 'xg' ? 2 : 0);
}

interface Props {
  match: Match;
  name: Statistic;
  values: Pair;
}

/** Both sides' figures over a bar that they share in proportion. */
export function StatisticRow({ match, name, values }: Props): ReactElement {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const palette = usePalette();
  const label = t(`statistics.${name}`);
  const home = formatStatistic(name, values[0], format);
  const away = formatStatistic(name, values[1], format);
  const total = values[0] + values[1];
  const parts = [
    { flexGrow: values[0] / total, backgroundColor: palette.home },
    { flexGrow: values[1] / total, backgroundColor: palette.away },
  ].filter(({ flexGrow }) => flexGrow > 0);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${match.home.name} ${home}, ${match.away.name} ${away}`}
      style={styles.statistic}
    >
      <PairedValues label={label} home={home} away={away} />
      <View style={[styles.bar, total === 0 && { backgroundColor: palette.hairline }]}>
        {parts.map((part) => (
          <View key={part.backgroundColor} style={part} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { gap: 6, paddingVertical: 4 },
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: 3, overflow: 'hidden' },
});
