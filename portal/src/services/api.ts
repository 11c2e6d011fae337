import {
  ApiError,
  createApiClient,
  createSocket,
  isAffectedBy,
  type Schema,
} from '@calendula/common';
import { QueryClient } from '@tanstack/react-query';

export const ACCOUNT_KEY = ['account'];
export const ENDED_ACCOUNT_KEY = [...ACCOUNT_KEY, 'ended'];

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

/** Refetches the queries that `event` makes stale, without waiting for the socket to deliver it. */
export function refetchAfterEvent(event: string) {
  return queryClient.invalidateQueries({ predicate: (query) => isAffectedBy(query, event) });
}

function getAccount(queryKey: string[]) {
  return queryClient.getQueryData<Schema<'Account'> | null>(queryKey);
}

/** Stores the signed-in account, or none. A change of account drops all that the last one loaded. */
export function setAccount(account: Schema<'Account'> | null) {
  const previousAccount = getAccount(ACCOUNT_KEY) ?? getAccount(ENDED_ACCOUNT_KEY);
  queryClient.setQueryData(ACCOUNT_KEY, account);
  queryClient.setQueryData(ENDED_ACCOUNT_KEY, null);
  if (account?.id === previousAccount?.id) return;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_KEY[0] });
}

/** Signs out after the server has ended the session. Loaded data stays until the account changes. */
export function handleSessionEnd() {
  const account = getAccount(ACCOUNT_KEY);
  if (!account) return;
  queryClient.setQueryData(ENDED_ACCOUNT_KEY, account);
  queryClient.setQueryData(ACCOUNT_KEY, null);
}

export const api = createApiClient({ baseUrl: '', onSessionEnd: handleSessionEnd });

export const socket = createSocket(location.origin);
