import type { Endpoint, RequestOf, ResponseOf } from '@fmp/contract/endpoint';
import { useIsFocused } from '@react-navigation/native';
import { onlineManager, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { keyOf } from '../../api/use-api';
import { useSession } from '../../api/use-session';
import { useRefreshAccount } from '../account/use-account';

/**
 * A request that may cost one of the day's free matches, so it is sent only when the user opens the
 * screen or asks again. A saved copy never refreshes by itself: after midnight that would cost one.
 */
export function useCountedQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): UseQueryResult<ResponseOf<E>> {
  const { call } = useSession();
  const refreshAccount = useRefreshAccount();
  return useQuery({
    queryKey: keyOf(endpoint, request),
    queryFn: () => call(endpoint, request).finally(() => void refreshAccount()),
    subscribed: useIsFocused(),
    // Offline it fails at once, where it would otherwise wait and be sent later.
    networkMode: 'always',
    refetchOnMount: () => onlineManager.isOnline(),
    refetchOnReconnect: ({ state }) => state.data === undefined,
    refetchOnWindowFocus: false,
  });
}
