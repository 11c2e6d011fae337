import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

const PAGE_SIZE = 25;

export function useVitals(participantId: string, dayCount: number) {
  return useQuery({
    queryKey: ['vitals', participantId, dayCount],
    queryFn: () =>
      api.get('/participants/{participantId}/vitals', {
        path: { participantId },
        query: { dayCount },
      }),
    placeholderData: keepPreviousData,
    meta: { refetchOn: ['reading:saved'], participantId },
  });
}

export function useReadings(participantId: string) {
  return useInfiniteQuery({
    queryKey: ['readings', participantId],
    queryFn: ({ pageParam }) =>
      api.get('/participants/{participantId}/readings', {
        path: { participantId },
        query: { before: pageParam || undefined, limit: PAGE_SIZE },
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { refetchOn: ['reading:saved'], participantId },
  });
}
