import { filterMatches, type Ranking } from '@fmp/contract/filter';
import { unlocks } from '@fmp/contract/plans';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { problemOf } from '../../api/problem';
import { POLL_MS, useApiQuery } from '../../api/use-api';
import { useAccount, usePlan } from '../account/use-account';
import { shareMatchList } from '../matches/share-match-list';
import { lineQuery } from '../scorecard/queries';
import type { Question } from './question';

/** Today's ranking, kept current and read again when VIP renews. Undefined without VIP. */
export function useRanking(question: Question): UseQueryResult<Ranking> | undefined {
  const isVip = unlocks(usePlan(), 'vip');
  const planEndsAt = useAccount().data?.planEndsAt;
  const ranking = useApiQuery(
    filterMatches,
    { query: { ...lineQuery(question), outcome: question.outcome } },
    {
      enabled: isVip,
      refetchInterval: POLL_MS,
      subscribed: useIsFocused(),
      structuralSharing: shareMatchList,
    },
  );

  const { refetch, error } = ranking;
  useEffect(() => {
    if (isVip && planEndsAt) void refetch({ cancelRefetch: false });
  }, [isVip, planEndsAt, refetch]);

  const isRefused = error !== null && problemOf(error) === 'vip_required';
  return isVip && !isRefused ? ranking : undefined;
}
