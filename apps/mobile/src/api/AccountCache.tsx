import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { createAccountCache } from './create-account-cache';
import { useOnSignOut, useSession } from './use-session';

/** One account's server data, kept on the phone for offline use until they sign out. */
export function AccountCache({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactElement {
  const session = useSession();
  const [cache] = useState(() => createAccountCache(userId, session));
  useOnSignOut(() => {
    cache.client.clear();
    void cache.persistOptions.persister.removeClient();
  });
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
