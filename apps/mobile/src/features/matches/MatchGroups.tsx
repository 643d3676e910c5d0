import type { Match, MatchList } from '@fmp/contract/matches';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountryName } from '../../i18n/countries';
import { localDate, useFormat } from '../../i18n/format';
import { QueryList } from '../../ui/QueryList';
import type { Query } from '../../ui/QueryStatus';
import { GAP } from '../../ui/theme';
import { useStarredLeagues } from '../leagues/use-starred-leagues';
import { LeagueHeader } from './LeagueHeader';
import { leagueRows } from './league-rows';
import { MatchRow } from './MatchRow';

interface Props {
  query: Query<MatchList>;
  /** Which of the query's matches to show. Keep it memoised. */
  matches: Match[];
  /** A match on any other day shows its date. */
  date: string;
  showsHalfTime?: boolean;
  header?: ReactNode;
  empty: ReactElement;
  footer?: ReactElement;
}

/** Matches in a card for each league. */
export function MatchGroups({
  query,
  matches,
  date,
  showsHalfTime,
  ...parts
}: Props): ReactElement {
  const starred = useStarredLeagues();
  const countryName = useCountryName();
  const { compare } = useFormat();
  const leagues = query.data?.leagues;
  const rows = useMemo(
    () => leagueRows(leagues ?? [], matches, { starred, countryName, compare }),
    [leagues, matches, starred, countryName, compare],
  );

  return (
    <QueryList
      {...parts}
      query={query}
      staleSince={query.data?.staleSince}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'league' ? (
          <LeagueHeader league={row.league} isStarred={row.isStarred} />
        ) : (
          <View style={row.isLast && styles.cardEnd}>
            <MatchRow
              match={row.match}
              isLast={row.isLast}
              showsDate={localDate(row.match.kickoffAt) !== date}
              showsHalfTime={showsHalfTime}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ cardEnd: { paddingBottom: GAP } });
