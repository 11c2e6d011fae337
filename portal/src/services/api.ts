import {
  ApiError,
  createApiClient,
  createSocket,
  isAffectedBy,
  type Schema,
} from '@calendula/common';
import { QueryClient } from '@tanstack/react-query';

export const ACCOUNT_KEY = ['account'];
export const ENDED_SESSION_KEY = ['endedSession'];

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

function getAccount() {
  return queryClient.getQueryData<Schema<'Account'> | null>(ACCOUNT_KEY);
}

/** Stores the signed-in account, or none. A change of account drops all that the last one loaded. */
export function setAccount(account: Schema<'Account'> | null) {
  const isSameAccount = account?.id === getAccount()?.id;
  queryClient.setQueryData(ACCOUNT_KEY, account);
  if (isSameAccount) return;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_KEY[0] });
}

/** Signs out after the server has ended the session, and notes that for the sign-in page. */
export function handleSessionEnd() {
  const account = getAccount();
  if (!account) return;
  setAccount(null);
  queryClient.setQueryData(ENDED_SESSION_KEY, { email: account.email });
}

export const api = createApiClient({ baseUrl: '', onSessionEnd: handleSessionEnd });

export const socket = createSocket(location.origin);
