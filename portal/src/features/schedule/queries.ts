import type { IsoDate } from '@calendula/common';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

const SCHEDULE_KEY = 'schedule';
const refetchOn = ['schedule:changed'];

export function useParticipantCycles(participantId: string) {
  return useQuery({
    queryKey: [SCHEDULE_KEY, participantId, 'cycles'],
    queryFn: () => api.get('/participants/{participantId}/cycles', { path: { participantId } }),
    meta: { refetchOn, participantId },
  });
}

export function useScheduledEvents(participantId: string) {
  return useQuery({
    queryKey: [SCHEDULE_KEY, participantId, 'events'],
    queryFn: () => api.get('/participants/{participantId}/events', { path: { participantId } }),
    meta: { refetchOn, participantId },
  });
}

/** It makes no request while `startDate` is undefined. */
export function usePostponementPreview(
  participantId: string,
  cycleId: string,
  startDate?: IsoDate,
) {
  return useQuery({
    queryKey: ['postponement', cycleId, startDate],
    queryFn: () =>
      api.get('/participants/{participantId}/cycles/{cycleId}/postponement', {
        path: { participantId, cycleId },
        query: { startDate: startDate ?? '' },
      }),
    enabled: startDate !== undefined,
    gcTime: 0,
    meta: { refetchOn, participantId },
  });
}

export function useAgenda(from: IsoDate, dayCount: number) {
  return useInfiniteQuery({
    queryKey: [SCHEDULE_KEY, 'agenda', from, dayCount],
    queryFn: ({ pageParam }) => api.get('/schedule', { query: { from, dayCount, ...pageParam } }),
    initialPageParam: {},
    getNextPageParam: ({ items, hasMore }): object | undefined => {
      const last = items.at(-1)?.event;
      return hasMore && last ? { afterStart: last.start, afterId: last.id } : undefined;
    },
    meta: { refetchOn: [...refetchOn, 'participant:changed'] },
  });
}

export function useParticipantSearch(search: string) {
  return useQuery({
    queryKey: ['scheduleParticipants', search],
    queryFn: () => api.get('/participants', { query: { search } }),
    placeholderData: keepPreviousData,
  });
}
