import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { deviceStorage } from './device-storage';
import { getPersistedSchema } from './persisted-endpoints';
import type { Session } from './session';
import { deserializeCache, selectWithinBudget, serializeCache } from './stored-cache';

const MAX_AGE_MS = 14 * 24 * 3_600_000;
const STALE_TIME_MS = 10_000;

/** Creates the query client of `userId`, and the persister that keeps it on the device. */
export function createAccountCache(
  userId: string,
  session: Pick<Session, 'userId'>,
): PersistQueryClientProviderProps {
  const client = new QueryClient({
    defaultOptions: {
      // The transport has already retried, and nothing that spends may wait to be sent later.
      queries: { retry: false, staleTime: STALE_TIME_MS, gcTime: MAX_AGE_MS },
      mutations: { networkMode: 'always' },
    },
  });

  /** The storage budget also bounds memory: an unobserved query that exceeds it is removed. */
  function evictAndSerialize({ timestamp, clientState }: PersistedClient): string {
    const retained = selectWithinBudget(clientState.queries);
    const evicted = clientState.queries.filter((query) => !retained.includes(query));
    for (const { queryKey } of evicted)
      client.removeQueries({ queryKey, exact: true, type: 'inactive' });
    return serializeCache(timestamp, retained);
  }

  const persister = createAsyncStoragePersister({
    key: `cache:${userId}`,
    serialize: evictAndSerialize,
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => deviceStorage.getItem(key),
      removeItem: (key) => deviceStorage.removeItem(key),
      // Writes are throttled, so one can run after sign-out has cleared the cache.
      async setItem(key, value) {
        if (session.userId() === userId) await deviceStorage.setItem(key, value);
      },
    },
  });

  return {
    client,
    persistOptions: {
      persister,
      maxAge: MAX_AGE_MS,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          state.data !== undefined && getPersistedSchema(queryKey) !== undefined,
      },
    },
  };
}
