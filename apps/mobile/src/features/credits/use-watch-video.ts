import { takeRewardTicket } from '@fmp/contract/rewards';
import { useNavigation } from '@react-navigation/native';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useSession } from '../../api/use-session';
import type { VideoOutcome } from '../../ports/rewarded-ads';
import { useServices } from '../../ports/services';
import { useRefreshAccount } from '../account/use-account';

export interface Viewing {
  ticketId: string;
  outcome: VideoOutcome;
  endedAt: number;
}

/** Takes a ticket for this user and plays a video on it. */
export function useWatchVideo(userId: string): UseMutationResult<Viewing, Error, void> {
  const { call } = useSession();
  const { rewardedAds } = useServices();
  const navigation = useNavigation();
  const refreshAccount = useRefreshAccount();

  return useMutation({
    async mutationFn() {
      const { id: ticketId } = await call(takeRewardTicket, {});
      const outcome = await rewardedAds
        .show({ userId, ticketId }, () => navigation.isFocused())
        .catch(() => 'noVideo' as const);
      return { ticketId, outcome, endedAt: Date.now() };
    },
    // A refusal means that another phone has used the day's videos, or bought a plan.
    onError: () => void refreshAccount(),
  });
}
