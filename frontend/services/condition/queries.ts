import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, useEnrolment } from '../../context/AccountContext';
import { overlayReadings, overlayStepTotals } from '../../utils/readings';
import { useLocalWrites } from '../sync/hooks';

/** Returns the readings, newest first. `data` is undefined while none is known, here or on the server. */
export function useReadings() {
  const api = useApi();
  const { participant, site } = useEnrolment();
  const query = useInfiniteQuery({
    queryKey: ['readings'],
    queryFn: ({ pageParam }) => api.get('/readings', { query: { before: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    meta: { refetchOn: ['/readings'] },
  });
  const pages = query.data?.pages;
  const writes = useLocalWrites('/readings');
  const data = useMemo(() => {
    if (!pages && writes.length === 0) return undefined;
    const stored = pages?.flatMap((page) => page.items) ?? [];
    const context = { enrolledAt: participant.enrolledAt, thresholds: site.thresholds };
    return overlayReadings(stored, writes, context);
  }, [pages, writes, participant.enrolledAt, site.thresholds]);
  const { error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  return { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage };
}

/** Returns the step totals by date, newest first. */
export function useStepTotals() {
  const api = useApi();
  const {
    data: stored,
    error,
    refetch,
  } = useQuery({
    queryKey: ['stepTotals'],
    queryFn: () => api.get('/readings/steps'),
    meta: { refetchOn: ['/readings/steps'] },
  });
  const writes = useLocalWrites('/readings/steps');
  const data = useMemo(
    () => (stored || writes.length > 0 ? overlayStepTotals(stored ?? [], writes) : undefined),
    [stored, writes],
  );
  return { data, error, refetch, isWaiting: writes.some((write) => write.isWaiting) };
}
