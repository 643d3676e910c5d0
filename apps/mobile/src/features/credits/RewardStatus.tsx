import { getRewardTicket } from '@fmp/contract/rewards';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api';
import { Banner } from '../../ui/Banner';
import { useNow } from '../../ui/use-now';
import { useRefreshAccount } from '../account/use-account';
import type { Viewing } from './use-watch-video';

const PATIENCE_MS = 10_000;

/** Follows a watched video's ticket until the server has heard from the ad network. */
export function RewardStatus({ ticketId, endedAt }: Viewing): ReactElement {
  const { t } = useTranslation('credits');
  const refreshAccount = useRefreshAccount();
  const isOverdue = useNow(1000) - endedAt >= PATIENCE_MS;
  const { data: credits } = useApiQuery(
    getRewardTicket,
    { params: { id: ticketId } },
    {
      select: (ticket) => ticket.credits,
      refetchInterval: ({ state }) => !state.data?.credits && (isOverdue ? 5000 : 1000),
      gcTime: 0,
    },
  );

  useEffect(() => {
    if (credits) void refreshAccount();
  }, [credits, refreshAccount]);

  if (credits)
    return <Banner icon="check-circle-outline" message={t('granted', { count: credits })} />;
  if (isOverdue) return <Banner isError icon="clock-alert-outline" message={t('unconfirmed')} />;
  return <Banner icon="timer-sand" message={t('confirming')} />;
}
