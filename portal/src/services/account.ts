import { ApiError, type Schema } from '@calendula/common';
import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { ACCOUNT_KEY, api, ENDED_ACCOUNT_KEY, setAccount } from './api';

export const AccountContext = createContext<Schema<'Account'> | null>(null);

/** The data is null when nobody is signed in. */
export function useAccountQuery() {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async () => {
      try {
        const account = await api.get('/me');
        // The cookie is shared, so a sign-in in another tab can change the account.
        setAccount(account);
        return account;
      } catch (error) {
        if (error instanceof ApiError && error.endsSession) return null;
        throw error;
      }
    },
    meta: { refetchOn: ['account:changed', 'site:changed'] },
  });
}

/** Returns the account whose session the server ended, until the next sign-in. */
export function useEndedAccount() {
  return useQuery<Schema<'Account'> | null>({ queryKey: ENDED_ACCOUNT_KEY, queryFn: skipToken })
    .data;
}

/** Returns the signed-in staff member and her site. */
export function useStaff() {
  const account = use(AccountContext);
  if (!account?.site) throw new Error('useStaff needs a signed-in staff account');
  return { ...account, site: account.site, isCoordinator: account.role === 'coordinator' };
}
