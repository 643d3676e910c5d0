import { createContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useProvided } from '../ui/use-provided';
import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useUserId(): ReturnType<Session['userId']> {
  const { subscribe, userId } = useSession();
  return useSyncExternalStore(subscribe, userId);
}

/** For what an account leaves on the phone. It runs however the session ends. */
export function useOnSignOut(cleanUp: () => void): void {
  const { subscribe, userId } = useSession();
  const onChange = useEffectEvent(() => {
    if (userId() === null) cleanUp();
  });
  useEffect(() => subscribe(() => onChange()), [subscribe]);
}
