import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { version } from '../../package.json';
import { deviceStorage } from './device-storage';
import type { Session } from './session';
import { serializeWithinBudget } from './stored-cache';
import { useOnSignOut, useSession } from './use-session';

const KEPT_MS = 14 * 24 * 3_600_000;
const FRESH_MS = 10_000;

function createCache(userId: string, session: Session): PersistQueryClientProviderProps {
  const client = new QueryClient({
    defaultOptions: {
      // The transport has already retried, and nothing that spends may wait to be sent later.
      queries: { retry: false, staleTime: FRESH_MS, gcTime: KEPT_MS },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({
    key: `cache:${userId}`,
    serialize: serializeWithinBudget,
    storage: {
      getItem: (key) => deviceStorage.getItem(key),
      removeItem: (key) => deviceStorage.removeItem(key),
      // Saving is throttled, so one can fall due after sign-out has cleared the cache.
      async setItem(key, value) {
        if (session.userId() === userId) await deviceStorage.setItem(key, value);
      },
    },
  });
  return {
    client,
    persistOptions: {
      persister,
      maxAge: KEPT_MS,
      buster: version,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    },
  };
}

/** One account's server data, kept on the phone for offline use until they sign out. */
export function AccountCache({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactElement {
  const session = useSession();
  const [cache] = useState(() => createCache(userId, session));
  useOnSignOut(() => {
    cache.client.clear();
    void cache.persistOptions.persister.removeClient();
  });
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
