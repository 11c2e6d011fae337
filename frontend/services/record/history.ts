import { shiftDate, type IsoDate } from '@calendula/common';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AccountContext';
import { RECENT_ENTRY_COUNT, useCatalogue, useDiary } from './queries';

/** Pages through the entries before those that `useDiary` keeps on the phone. */
export function useOlderEntries() {
  const api = useApi();
  const recent = useDiary().query.data ?? [];
  const oldestRecentDate = recent.length === RECENT_ENTRY_COUNT ? recent.at(-1)?.date : undefined;
  return useInfiniteQuery({
    queryKey: ['entries', 'before', oldestRecentDate],
    queryFn: ({ pageParam }) =>
      api.get('/entries', { query: { before: pageParam, limit: RECENT_ENTRY_COUNT } }),
    initialPageParam: oldestRecentDate,
    getNextPageParam: (page) =>
      page.length === RECENT_ENTRY_COUNT ? page.at(-1)?.date : undefined,
    enabled: oldestRecentDate !== undefined,
    meta: { isTransient: true },
  });
}

/** Returns any date's entry, from the phone if it is there. `data` is null for a day with none. */
export function useEntryOfAnyDate(date: IsoDate) {
  const api = useApi();
  const local = useDiary().entries.get(date);
  const query = useQuery({
    queryKey: ['entries', 'on', date],
    queryFn: async () => {
      const [entry] = await api.get('/entries', {
        query: { before: shiftDate(date, 1), limit: 1 },
      });
      return entry?.date === date ? { ...entry, isWaiting: false } : null;
    },
    enabled: !local,
    meta: { isTransient: true },
  });
  return { data: local ?? query.data, error: query.error, refetch: query.refetch };
}

/** Returns the symptoms as they were worded in a catalogue version, or as now until that loads. */
export function useSymptomsOfVersion(version: number) {
  const api = useApi();
  const latest = useCatalogue().data;
  const earlier = useQuery({
    queryKey: ['catalogue', version],
    queryFn: () => api.get('/catalogue', { query: { version } }),
    enabled: latest !== undefined && latest.version !== version,
    staleTime: 'static',
  }).data;
  return (earlier ?? latest)?.symptoms ?? [];
}
