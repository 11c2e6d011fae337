import type { Schema } from '@calendula/common';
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

/** Returns undefined until the count has loaded. */
export function useOpenAlertCount(): number | undefined {
  return useQuery({
    queryKey: [...ALERTS_KEY, 'count'],
    queryFn: () => api.get('/alerts/count'),
    meta: { refetchOn: COUNT_EVENTS },
  }).data?.openCount;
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
  });
}

/** An alert that opens between two requests shifts the next page, which then repeats a row. */
function joinPages({ pages }: InfiniteData<Schema<'AlertPage'>>) {
  const alerts = pages.flatMap((page) => page.items);
  return [...new Map(alerts.map((alert) => [alert.id, alert])).values()];
}
