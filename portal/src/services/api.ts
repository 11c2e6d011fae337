import { ApiError, createApiClient, createSocket, isAffectedBy, type Schema } from '@calendula/common';
import { notifications } from '@mantine/notifications';
import { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { showBrowserNotification } from './browserNotification';

export const ACCOUNT_KEY = ['account'];
const SESSION_TOAST_ID = 'session';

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

/** Switches to another account, or to none, and drops all data that the last one loaded. */
export function setAccount(account: Schema<'Account'> | null) {
  notifications.hide(SESSION_TOAST_ID);
  queryClient.setQueryData(ACCOUNT_KEY, account);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_KEY[0] });
}

/** Signs out after the server has ended the session, and warns that alerts have stopped. */
export function handleSessionEnd() {
  if (!queryClient.getQueryData(ACCOUNT_KEY)) return;
  setAccount(null);
  const title = t('sessionEnded.title');
  const message = t('sessionEnded.message');
  showBrowserNotification(title, { body: message });
  notifications.show({
    id: SESSION_TOAST_ID,
    color: 'red',
    position: 'top-center',
    title,
    message,
    autoClose: false,
    withCloseButton: false,
  });
}

export const api = createApiClient({ baseUrl: '', onSessionEnd: handleSessionEnd });

export const socket = createSocket(location.origin);
