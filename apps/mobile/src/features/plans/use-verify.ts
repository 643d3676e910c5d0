import { getEntitlements, verifyPurchase } from '@fmp/contract/entitlements';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { keyOf } from '../../api/use-api';
import { useSession } from '../../api/use-session';
import type { Verify } from '../../ports/billing';
import { useRefreshAccount } from '../account/use-account';

/** Sends a receipt to the server, and shows whatever that changed. */
export function useVerify(): Verify {
  const { call } = useSession();
  const client = useQueryClient();
  const refreshAccount = useRefreshAccount();
  return useCallback(
    async (receipt) => {
      const { state } = await call(verifyPurchase, { body: receipt });
      await Promise.all([
        refreshAccount(),
        client.invalidateQueries({ queryKey: keyOf(getEntitlements) }),
      ]);
      return state;
    },
    [call, client, refreshAccount],
  );
}
