import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useThrottledRefetch } from '../../services/realtime';

export const PAGE_SIZE = 25;
const TIMELINE_PAGE_SIZE = 7;

const LIST_KEY = ['patientList'];
const CASELOAD_KEY = ['caseload'];

const LIST_REFETCH_INTERVAL_MS = 200;
/** The tiles count the whole site, which is the page's most expensive request. */
const CASELOAD_REFETCH_INTERVAL_MS = 1_000;

const LIST_EVENTS = [
  'alert:open',
  'alert:acknowledged',
  'participant:changed',
  'schedule:changed',
  'call:changed',
];

interface PatientFilters {
  search: string;
  isUnreviewed: boolean;
  hasTreatmentThisWeek: boolean;
}

export function usePatientList(filters: PatientFilters, offset: number) {
  const query = { ...filters, offset, limit: PAGE_SIZE };
  useThrottledRefetch(LIST_KEY, 'entry:saved', LIST_REFETCH_INTERVAL_MS);
  return useQuery({
    queryKey: [...LIST_KEY, query],
    queryFn: () => api.get('/participants', { query }),
    placeholderData: keepPreviousData,
    meta: { refetchOn: LIST_EVENTS },
  });
}

export function useCaseload() {
  useThrottledRefetch(CASELOAD_KEY, 'entry:saved', CASELOAD_REFETCH_INTERVAL_MS);
  return useQuery({
    queryKey: CASELOAD_KEY,
    queryFn: () => api.get('/caseload'),
    meta: { refetchOn: ['alert:acknowledged', 'participant:changed'] },
  });
}

export function useParticipant(participantId: string) {
  return useQuery({
    queryKey: ['patient', participantId],
    queryFn: () => api.get('/participants/{participantId}', { path: { participantId } }),
    meta: { participantId, refetchOn: ['participant:changed', 'schedule:changed', 'entry:saved'] },
  });
}

export function getTimelineKey(participantId: string) {
  return ['timeline', participantId];
}

export function useTimeline(participantId: string) {
  return useInfiniteQuery({
    queryKey: getTimelineKey(participantId),
    queryFn: ({ pageParam }) =>
      api.get('/participants/{participantId}/timeline', {
        path: { participantId },
        query: { before: pageParam, limit: TIMELINE_PAGE_SIZE },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.items.at(-1)?.date : undefined),
    meta: {
      participantId,
      refetchOn: ['entry:saved', 'entry:annotated', 'photo:uploaded', 'schedule:changed'],
    },
  });
}

/** Returns one version of the site's catalogue. A version never changes. */
export function useCatalogueVersion(version: number) {
  return useQuery({
    queryKey: ['catalogueVersion', version],
    queryFn: () => api.get('/catalogue', { query: { version } }),
    staleTime: Infinity,
  });
}
