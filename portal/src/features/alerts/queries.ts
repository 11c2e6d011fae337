import { ApiError, type Schema } from '@calendula/common';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { api } from '../../services/api';

export const ALERTS_KEY = ['alerts'];

const COUNT_EVENTS = ['alert:open', 'alert:acknowledged', 'participant:changed'];
const LIST_EVENTS = [
  ...COUNT_EVENTS,
  'alert:escalated',
  'entry:saved',
  'photo:uploaded',
  'site:changed',
];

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
  /** Without it, the list is the caller's whole inbox. */
  participantId?: string;
  limit?: number;
}

export function useAlerts({ status, participantId, limit = 25 }: AlertListOptions) {
  return useInfiniteQuery({
    queryKey: [...ALERTS_KEY, 'list', { status, participantId, limit }],
    queryFn: ({ pageParam }) => {
      const query = { status, offset: pageParam, limit };
      return participantId
        ? api.get('/participants/{participantId}/alerts', { path: { participantId }, query })
        : api.get('/alerts', { query });
    },
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.hasMore ? pages.length * limit : undefined),
    select: joinPages,
    meta: { participantId, refetchOn: LIST_EVENTS },
    ...RETRY_OPTIONS,
  });
}

/** An alert that opens between two requests shifts the next page, which then repeats a row. */
function joinPages({ pages }: InfiniteData<Schema<'AlertPage'>>) {
  const alerts = pages.flatMap((page) => page.items);
  return [...new Map(alerts.map((alert) => [alert.id, alert])).values()];
}
