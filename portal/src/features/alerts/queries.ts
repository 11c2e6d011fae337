import { ApiError, type Schema } from '@calendula/common';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useThrottledRefetch } from '../../services/realtime';

export const ALERTS_KEY = ['alerts'];
const LIST_KEY = [...ALERTS_KEY, 'list'];

const COUNT_EVENTS = ['alert:open', 'alert:acknowledged', 'participant:changed'];
const LIST_EVENTS = [...COUNT_EVENTS, 'alert:escalated', 'photo:uploaded', 'site:changed'];

/** For the changes that a save makes without an alert event, such as a new photo. */
const INBOX_REFETCH_INTERVAL_MS = 1_000;
const RETRY_INTERVAL_MS = 10_000;

/** No event repeats a failed fetch, so a query for alerts retries until it succeeds. */
const RETRY_OPTIONS = {
  refetchInterval: ({ state: { error } }: { state: { error: Error | null } }) =>
    error instanceof ApiError && error.isTransient && RETRY_INTERVAL_MS,
  refetchIntervalInBackground: true,
};

export function useOpenAlertCount() {
  return useQuery({
    queryKey: [...ALERTS_KEY, 'count'],
    queryFn: () => api.get('/alerts/count'),
    select: ({ openCount }) => openCount,
    meta: { refetchOn: COUNT_EVENTS },
    ...RETRY_OPTIONS,
  });
}

interface AlertListOptions {
  status: Schema<'AlertStatus'>;
  /** Only `useInbox` omits it. */
  participantId?: string;
  limit?: number;
}

export function useAlerts({ status, participantId, limit = 25 }: AlertListOptions) {
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, { status, participantId, limit }],
    queryFn: ({ pageParam }) => {
      const query = { status, offset: pageParam, limit };
      return participantId
        ? api.get('/participants/{participantId}/alerts', { path: { participantId }, query })
        : api.get('/alerts', { query });
    },
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.hasMore ? pages.length * limit : undefined),
    select: joinPages,
    meta: {
      participantId,
      refetchOn: participantId ? [...LIST_EVENTS, 'entry:saved'] : LIST_EVENTS,
    },
    ...RETRY_OPTIONS,
  });
}

/** Returns the caller's whole inbox. */
export function useInbox(status: Schema<'AlertStatus'>) {
  useThrottledRefetch(LIST_KEY, 'entry:saved', INBOX_REFETCH_INTERVAL_MS);
  return useAlerts({ status });
}

/** An alert that opens between two requests shifts the next page, which then repeats a row. */
function joinPages({ pages }: InfiniteData<Schema<'AlertPage'>>) {
  const alerts = pages.flatMap((page) => page.items);
  return [...new Map(alerts.map((alert) => [alert.id, alert])).values()];
}
