import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useServices } from '../../ports/services';
import { useAccount } from '../account/use-account';
import { useVerify } from './use-verify';

/** Locks, limits and the Filter all follow the plan, so a change or renewal fetches everything anew. */
function useRefreshWithPlan(): void {
  const client = useQueryClient();
  const { data: account } = useAccount();
  const period = account && `${account.plan} ${account.planEndsAt}`;
  const seen = useRef(period);

  useEffect(() => {
    if (seen.current && period && seen.current !== period) void client.invalidateQueries();
    seen.current = period;
  }, [client, period]);
}

/** Completes purchases that were cut short: at launch, and whenever the phone is back online. */
export function PurchaseRecovery(): null {
  const { billing } = useServices();
  const verify = useVerify();
  const isOnline = useIsOnline();

  useEffect(() => (isOnline ? billing.recover(verify) : undefined), [billing, verify, isOnline]);
  useRefreshWithPlan();
  return null;
}
