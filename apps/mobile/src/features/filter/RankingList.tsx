import type { Ranking } from '@fmp/contract/filter';
import type { Match } from '@fmp/contract/matches';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { QueryList } from '../../ui/QueryList';
import type { Query } from '../../ui/QueryStatus';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useNow } from '../../ui/use-now';
import { RankedRow } from './RankedRow';

function isAhead({ status, timeUnknown, kickoffAt }: Match, now: number): boolean {
  return status === 'scheduled' && (timeUnknown || Date.parse(kickoffAt) > now);
}

export function RankingList({ query }: { query: Query<Ranking> }): ReactElement {
  const { t } = useTranslation('filter');
  const format = useFormat();
  const now = useNow();
  const [onlyAhead, setOnlyAhead] = useState(false);
  const { matches = [], leagues = [], date, staleSince } = query.data ?? {};
  const shown = onlyAhead ? matches.filter((match) => isAhead(match, now)) : matches;
  const emptiness = matches.length > 0 ? 'notStarted' : 'all';

  const header = date !== undefined && (
    <View>
      <Tap
        role="switch"
        aria-checked={onlyAhead}
        onPress={() => setOnlyAhead(!onlyAhead)}
        style={layout.row}
      >
        <Text variant="strong" style={layout.fill}>
          {t('notStarted')}
        </Text>
        <Icon
          name={onlyAhead ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={44}
          tone={onlyAhead ? 'primary' : 'muted'}
        />
      </Tap>
      <Text variant="caption">{`${format.date(date)} · ${t('method')}`}</Text>
    </View>
  );

  return (
    <QueryList
      query={query}
      staleSince={staleSince}
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RankedRow
          match={item}
          league={leagues.find(({ id }) => id === item.league)}
          index={index}
          count={shown.length}
        />
      )}
      header={header}
      empty={
        <EmptyState
          icon="soccer-field"
          title={t(`empty.${emptiness}.title`)}
          hint={t(`empty.${emptiness}.hint`)}
        />
      }
    />
  );
}
