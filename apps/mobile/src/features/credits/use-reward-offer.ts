import { getRewardOffer, type RewardOffer } from '@fmp/contract/rewards';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api';
import { useNow } from '../../ui/use-now';
import { usePlan } from '../account/use-account';

/** What videos pay now. A Happy Hour ends on time, even while the server cannot be asked. */
export function useRewardOffer(): UseQueryResult<RewardOffer> {
  const now = useNow(5000);
  return useApiQuery(
    getRewardOffer,
    {},
    {
      staleTime: 0,
      refetchInterval: usePlan() === 'free' && 60_000,
      select: (offer) =>
        offer.happyHour && Date.parse(offer.happyHour.endsAt) <= now
          ? { ...offer, happyHour: null }
          : offer,
    },
  );
}
