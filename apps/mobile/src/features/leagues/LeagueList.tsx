import { listLeagues } from '@fmp/contract/leagues';
import type { League } from '@fmp/contract/matches';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/use-api';
import { useCountryName } from '../../i18n/countries';
import { searchFor } from '../../i18n/search';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryList } from '../../ui/QueryList';
import { SearchField } from '../../ui/SearchField';
import { LeagueRow } from './LeagueRow';
import { useSortedLeagues } from './use-sorted-leagues';
import { useStarredLeagues } from './use-starred-leagues';

/** Without a league, it is its section's heading. */
interface Item {
  section: 'starred' | 'all';
  league?: League;
  isLast: boolean;
}

function itemsOf(section: Item['section'], leagues: League[]): Item[] {
  if (leagues.length === 0) return [];
  return [undefined, ...leagues].map((league) => ({
    section,
    league,
    isLast: league === leagues.at(-1),
  }));
}

export function LeagueList(): ReactElement {
  const { t } = useTranslation('leagues');
  const countryName = useCountryName();
  const starred = useStarredLeagues();
  const query = useApiQuery(listLeagues, {});
  // The top section keeps the stars it had when the list appeared, so no row moves under a finger.
  const [{ search, pinned }, setView] = useState({ search: '', pinned: starred });

  const sorted = useSortedLeagues(query.data?.leagues);
  const items = useMemo(() => {
    const matchesSearch = searchFor(search);
    const found = sorted.filter(({ name, country }) =>
      matchesSearch(`${name} ${countryName(country)}`),
    );
    const favourites = search ? [] : found.filter(({ id }) => pinned.includes(id));
    return [...itemsOf('starred', favourites), ...itemsOf('all', found)];
  }, [sorted, search, pinned, countryName]);
  const emptiness = search ? 'search' : 'list';

  return (
    <QueryList
      scrollResetKey={search}
      toolbar={
        <SearchField
          label={t('search')}
          placeholder={t('searchPlaceholder')}
          value={search}
          onChange={(typed) => setView({ search: typed, pinned: starred })}
        />
      }
      query={query}
      data={items}
      keyExtractor={({ section, league }) => `${section} ${league?.id}`}
      getItemType={({ league }) => (league ? 'league' : 'heading')}
      renderItem={({ item: { section, league, isLast } }) =>
        league ? (
          <LeagueRow league={league} isStarred={starred.includes(league.id)} isLast={isLast} />
        ) : (
          <Card
            title={t(section)}
            aside={pinned.length === 0 ? t('starHint') : undefined}
            style={styles.heading}
          />
        )
      }
      empty={
        <EmptyState
          icon="trophy-outline"
          title={t(`empty.${emptiness}.title`)}
          hint={t(`empty.${emptiness}.hint`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
