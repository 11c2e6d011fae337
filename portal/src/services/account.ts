import { ApiError, type Schema } from '@calendula/common';
import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { ACCOUNT_KEY, api, ENDED_SESSION_KEY } from './api';

export const AccountContext = createContext<Schema<'Account'> | null>(null);

/** The data is null when nobody is signed in. */
export function useAccountQuery() {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async () => {
      try {
        return await api.get('/me');
      } catch (error) {
        if (error instanceof ApiError && error.endsSession) return null;
        throw error;
      }
    },
    meta: { refetchOn: ['account:changed', 'site:changed'] },
  });
}

/** Returns the session that the server last ended. It is undefined after the user's own sign-out. */
export function useEndedSession() {
  return useQuery<{ email: string }>({ queryKey: ENDED_SESSION_KEY, queryFn: skipToken }).data;
}

/** Returns the signed-in staff member and her site. */
export function useStaff() {
  const account = use(AccountContext);
  if (!account?.site) throw new Error('useStaff needs a signed-in staff account');
  return { ...account, site: account.site, isCoordinator: account.role === 'coordinator' };
}
