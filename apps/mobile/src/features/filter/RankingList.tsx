import type { Ranking } from '@fmp/contract/filter';
import type { Match } from '@fmp/contract/matches';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { EmptyState } from '../../ui/EmptyState';
import { QueryList } from '../../ui/QueryList';
import type { Query } from '../../ui/QueryStatus';
import { Text } from '../../ui/Text';
import { useNow } from '../../ui/use-now';
import { QuestionPickers } from './QuestionPickers';
import type { Question } from './question';
import { RankedRow } from './RankedRow';
import { SwitchRow } from './SwitchRow';

function isAhead({ status, timeUnknown, kickoffAt }: Match, now: number): boolean {
  return status === 'scheduled' && (timeUnknown || Date.parse(kickoffAt) > now);
}

interface Props {
  question: Question;
  query: Query<Ranking>;
  onChange: (question: Question) => void;
}

export function RankingList({ question, query, onChange }: Props): ReactElement {
  const { t } = useTranslation('filter');
  const format = useFormat();
  const now = useNow();
  const [onlyAhead, setOnlyAhead] = useState(false);
  const { matches = [], leagues, date, staleSince } = query.data ?? {};
  const leaguesById = useMemo(
    () => new Map(leagues?.map((league) => [league.id, league])),
    [leagues],
  );
  const shown = onlyAhead ? matches.filter((match) => isAhead(match, now)) : matches;
  const emptiness = matches.length > 0 ? 'notStarted' : 'all';

  const header = date !== undefined && (
    <View>
      <SwitchRow label={t('notStarted')} value={onlyAhead} onChange={setOnlyAhead} />
      <Text variant="caption">{`${format.date(date)} · ${t('method')}`}</Text>
    </View>
  );

  return (
    <QueryList
      scrollResetKey={JSON.stringify(question)}
      toolbar={<QuestionPickers question={question} onChange={onChange} />}
      query={query}
      staleSince={staleSince}
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RankedRow
          match={item}
          league={leaguesById.get(item.league)}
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
