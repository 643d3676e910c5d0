import type { MatchDetail } from '@fmp/contract/match-detail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { usePalette } from '../../../ui/theme';
import { EventRow } from './EventRow';
import { timelineRows } from './timeline-rows';

export function Timeline({ match, events }: Pick<MatchDetail, 'match' | 'events'>): ReactElement {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const rule = <View style={[styles.rule, { backgroundColor: usePalette().hairline }]} />;
  return (
    <Card title={t('events.title')}>
      {timelineRows(events, match.score).map((row) =>
        'event' in row ? (
          <EventRow key={events.indexOf(row.event)} club={match[row.event.side].name} {...row} />
        ) : (
          <View key={row.whistle} style={[layout.row, styles.whistle]}>
            {rule}
            <Text variant="label" tone="muted" align="center" style={layout.shrink}>
              {t(`events.whistle.${row.whistle}`)} {format.score(row.score)}
            </Text>
            {rule}
          </View>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  whistle: { paddingVertical: 4 },
  rule: { flex: 1, height: 1 },
});
