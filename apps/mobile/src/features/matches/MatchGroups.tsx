import type { Match, MatchList } from '@fmp/contract/matches';
import { type ReactElement, useMemo } from 'react';
import { localDate } from '../../i18n/format';
import { type ListSlots, QueryList } from '../../ui/QueryList';
import type { Query } from '../../ui/QueryStatus';
import { useSortedLeagues } from '../leagues/use-sorted-leagues';
import { useStarredLeagues } from '../leagues/use-starred-leagues';
import { LeagueHeader } from './LeagueHeader';
import { buildLeagueRows } from './league-rows';
import { MatchRow } from './MatchRow';

interface Props extends ListSlots {
  query: Query<MatchList>;
  /** Which of the query's matches to show. Keep it memoised. */
  matches: Match[];
  /** A match on any other day shows its date. */
  date: string;
  showsHalfTime?: boolean;
}

/** Matches in a card for each league. */
export function MatchGroups({
  query,
  matches,
  date,
  showsHalfTime,
  ...slots
}: Props): ReactElement {
  const starredIds = useStarredLeagues();
  const leagues = useSortedLeagues(query.data?.leagues);
  const rows = useMemo(
    () => buildLeagueRows(leagues, matches, starredIds),
    [leagues, matches, starredIds],
  );

  return (
    <QueryList
      {...slots}
      query={query}
      staleSince={query.data?.staleSince}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'league' ? (
          <LeagueHeader league={row.league} isStarred={row.isStarred} />
        ) : (
          <MatchRow
            match={row.match}
            isLast={row.isLast}
            showsDate={localDate(row.match.kickoffAt) !== date}
            showsHalfTime={showsHalfTime}
          />
        )
      }
    />
  );
}
