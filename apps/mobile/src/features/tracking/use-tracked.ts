import type { MatchList } from '@fmp/contract/matches';
import { listTracked } from '@fmp/contract/tracking';
import { type QueryFunction, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { keyOf, POLL_MS } from '../../api/use-api';
import { useSession } from '../../api/use-session';
import { newest } from '../match-detail/newest';

const queryKey = keyOf(listTracked);

function usePoll(): QueryFunction<MatchList> {
  const { call } = useSession();
  return async ({ client }) => {
    const reply = await call(listTracked, {});
    const known = new Map(client.getQueryData(queryKey)?.matches.map((match) => [match.id, match]));
    return { ...reply, matches: reply.matches.map((match) => newest(match, known.get(match.id))) };
  };
}

/** The tracked matches, kept current while the app is open. All who call it share one request. */
export function useTracked(): UseQueryResult<MatchList> {
  return useQuery({
    queryKey,
    queryFn: usePoll(),
    refetchInterval: POLL_MS,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
}

/** For a row of a long list: it asks the server nothing, and renders only when the answer changes. */
export function useIsTracked(matchId: string): boolean {
  const select = ({ matches }: MatchList): boolean => matches.some(({ id }) => id === matchId);
  return useQuery({ queryKey, queryFn: usePoll(), select, enabled: false }).data ?? false;
}
