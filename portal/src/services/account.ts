import { ApiError } from '@calendula/common';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Schema } from '@calendula/common';
import { ACCOUNT_KEY, api } from './api';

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

/** Returns the signed-in staff member and her site. */
export function useStaff() {
  const account = use(AccountContext);
  if (!account?.site) throw new Error('useStaff needs a signed-in staff account');
  return { ...account, site: account.site, isCoordinator: account.role === 'coordinator' };
}
