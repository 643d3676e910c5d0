import { listMatches } from '@fmp/contract/matches';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLL_MS, useApiQuery } from '../../api/use-api';
import { localDate } from '../../i18n/format';
import { searchFor } from '../../i18n/search';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { IconButton } from '../../ui/Tap';
import { useNow } from '../../ui/use-now';
import { deviceTimeZone } from '../account/use-account';
import { TypedMatchLink } from '../analyses/TypedMatchLink';
import { HappyHourBanner } from '../credits/HappyHourBanner';
import { MatchGroups } from '../matches/MatchGroups';
import { shareMatchList } from '../matches/share-match-list';
import { ScorecardLink } from '../scorecard/ScorecardLink';
import { DateSwitcher } from './DateSwitcher';
import { DayCounts } from './DayCounts';
import { type DayFilter, filterDay } from './day-filters';

export function DayMatches(): ReactElement {
  const { t } = useTranslation('matches');
  const now = useNow();
  const today = localDate(now);
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [chosenFilter, setFilter] = useState<DayFilter>('today');
  const [search, setSearch] = useState<string | null>(null);
  const date = chosenDate ?? today;
  const filter = date === today ? chosenFilter : 'today';

  const day = useApiQuery(
    listMatches,
    { query: { date, timeZone: deviceTimeZone() } },
    { refetchInterval: POLL_MS, subscribed: useIsFocused(), structuralSharing: shareMatchList },
  );
  const filtered = useMemo(
    () => filterDay(day.data?.matches ?? [], date, now),
    [day.data, date, now],
  );
  const shown = useMemo(() => {
    const matchesSearch = searchFor(search ?? '');
    return filtered[filter].filter(({ home, away }) => matchesSearch(`${home.name} ${away.name}`));
  }, [filtered, filter, search]);
  const emptiness = search ? 'search' : filter;

  const toolbar = (
    <>
      <DateSwitcher
        date={date}
        today={today}
        onChange={(next) => setChosenDate(next === today ? null : next)}
      >
        <IconButton
          icon={search === null ? 'magnify' : 'magnify-close'}
          label={t(search === null ? 'search.open' : 'search.close')}
          tone="muted"
          onPress={() => setSearch(search === null ? '' : null)}
        />
      </DateSwitcher>
      {search !== null && (
        <SearchField
          autoFocus
          label={t('search.open')}
          placeholder={t('search.placeholder')}
          value={search}
          onChange={setSearch}
        />
      )}
      {date === today && day.data && (
        <DayCounts matches={filtered} value={filter} onChange={setFilter} />
      )}
    </>
  );
  // A busy day has over a thousand rows, so a link below them could not be reached.
  const header = !search && (
    <>
      <HappyHourBanner />
      {date === today && filter === 'today' && <ScorecardLink />}
    </>
  );

  return (
    <MatchGroups
      scrollResetKey={`${date} ${filter} ${search}`}
      query={day}
      matches={shown}
      date={date}
      toolbar={toolbar}
      header={header}
      empty={
        <EmptyState
          icon="soccer-field"
          title={t(`empty.${emptiness}.title`)}
          hint={t(`empty.${emptiness}.hint`)}
        />
      }
      footer={<TypedMatchLink />}
    />
  );
}
