import { createContext, useCallback, useSyncExternalStore, type PropsWithChildren } from 'react';
import { useLoaded } from '../hooks/useLoaded';
import { Session } from '../services/session';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const { apiUrl, tokenStore } = useAdapters();
  const loadSession = useCallback(async () => {
    const session = new Session(apiUrl, tokenStore);
    await session.load();
    return session;
  }, [apiUrl, tokenStore]);
  const session = useLoaded(loadSession);
  return session ? <SessionContext value={session}>{children}</SessionContext> : null;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState() {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}
