import type { IsoDate, Schema } from '@calendula/common';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../context/AccountContext';
import { overlayEntries, type DiaryEntry } from '../../utils/diary';
import { useLocalWrites } from '../sync/hooks';

export function useCatalogue() {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue'],
    queryFn: () => api.get('/catalogue'),
    meta: { refetchOn: ['catalogue:changed'] },
  });
}

export const RECENT_ENTRY_COUNT = 90;

const NO_ENTRIES: Schema<'Entry'>[] = [];

/** Returns the recent entries by date, including those that are still on the phone. */
export function useDiary() {
  const api = useApi();
  const query = useQuery({
    queryKey: ['entries'],
    queryFn: () => api.get('/entries', { query: { limit: RECENT_ENTRY_COUNT } }),
    meta: { refetchOn: ['/entries', 'alert:acknowledged'] },
  });
  const stored = query.data ?? NO_ENTRIES;
  const writes = useLocalWrites('/entries');
  const entries = useMemo(() => overlayEntries(stored, writes), [stored, writes]);
  return { entries, query };
}

export function useEntry(date: IsoDate): DiaryEntry | undefined {
  return useDiary().entries.get(date);
}
