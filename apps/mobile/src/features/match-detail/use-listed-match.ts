import { type League, listMatches, type Match, type MatchList } from '@fmp/contract/matches';
import { listTracked } from '@fmp/contract/tracking';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { keyOf } from '../../api/use-api';

interface Listed {
  match: Match;
  league: League | undefined;
  updatedAt: number;
}

/** A match as the saved lists last knew it, so that its head shows at once, and offline too. */
export function useListedMatch(matchId: string): Listed | undefined {
  const client = useQueryClient();
  return useMemo(() => {
    const copies = [keyOf(listMatches), keyOf(listTracked)]
      .flatMap((queryKey) => client.getQueryCache().findAll({ queryKey }))
      .flatMap(({ state }) => {
        const list = state.data as MatchList | undefined;
        const match = list?.matches.find(({ id }) => id === matchId);
        const league = list?.leagues.find(({ id }) => id === match?.league);
        return match ? { match, league, updatedAt: state.dataUpdatedAt } : [];
      });
    return copies.sort((a, b) => b.updatedAt - a.updatedAt)[0];
  }, [client, matchId]);
}
