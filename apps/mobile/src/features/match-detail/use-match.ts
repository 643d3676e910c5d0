import { getMatch, type MatchDetail } from '@fmp/contract/match-detail';
import { replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api';
import { newest } from './newest';

function unlessOlder(
  known: MatchDetail | undefined,
  arrived: MatchDetail,
): MatchDetail | undefined {
  const isCurrent = newest(arrived.match, known?.match) === arrived.match;
  return isCurrent ? replaceEqualDeep(known, arrived) : known;
}

const structuralSharing = unlessOlder as (known: unknown, arrived: unknown) => unknown;

/** All about one match. It is asked for anew by each screen that comes to show it. */
export function useMatch(
  id: string,
  options?: { refetchInterval?: number; subscribed?: boolean },
): UseQueryResult<MatchDetail> {
  return useApiQuery(getMatch, { params: { id } }, { structuralSharing, staleTime: 0, ...options });
}
