import type { Endpoint, RequestOf, ResponseOf } from '@fmp/contract/endpoint';
import {
  type DataTag,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useSession } from './use-session';

/** How often live scores are asked for while the app is open. */
export const POLL_MS = 30_000;

/** The cache key of one request. With none given, it is the prefix of all of the endpoint's. */
export function keyOf<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
): DataTag<QueryKey, ResponseOf<E>> {
  const key: QueryKey = [endpoint.path, request ?? {}];
  return key as DataTag<QueryKey, ResponseOf<E>>;
}

export function useApiQuery<E extends Endpoint, Data = ResponseOf<E>>(
  endpoint: E,
  request: RequestOf<E>,
  options?: Omit<UseQueryOptions<ResponseOf<E>, Error, Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { call } = useSession();
  return useQuery({
    queryKey: keyOf(endpoint, request),
    queryFn: () => call(endpoint, request),
    ...options,
  });
}

export function useApiMutation<E extends Endpoint, Rollback = unknown>(
  endpoint: E,
  options?: Omit<UseMutationOptions<ResponseOf<E>, Error, RequestOf<E>, Rollback>, 'mutationFn'>,
): UseMutationResult<ResponseOf<E>, Error, RequestOf<E>, Rollback> {
  const { call } = useSession();
  return useMutation({ mutationFn: (request) => call(endpoint, request), ...options });
}
