import { ApiError, createApiClient, createSocket, type Schema } from '@calendula/common';
import { QueryClient } from '@tanstack/react-query';

export const ACCOUNT_KEY = ['account'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Socket events refetch data (see `meta.refetchOn`). Nothing polls.
      networkMode: 'always',
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.isTransient,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Switches to another account, or to none, and drops all data that the last one loaded. */
export function setAccount(account: Schema<'Account'> | null) {
  queryClient.setQueryData(ACCOUNT_KEY, account);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_KEY[0] });
}

export const api = createApiClient({ baseUrl: '', onSessionEnd: () => setAccount(null) });

export const socket = createSocket(location.origin);
