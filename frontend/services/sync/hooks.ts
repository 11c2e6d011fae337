import type { RequestBody, Schema } from '@calendula/common';
import { formatISO } from 'date-fns/formatISO';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useAccountServices } from '../../context/AccountContext';
import { getTimeZone } from '../timeZone';
import type { WriteBody, WritePath } from './syncQueue';

interface NewWrite<P extends WritePath> {
  path: P;
  /** The body without its envelope. */
  body: Omit<RequestBody<'post', P>, keyof Schema<'WriteEnvelope'>>;
  /** Writes with the same key are never reordered, such as `entry/2027-01-12`. */
  resourceKey: string;
  title: string;
  summary: string;
  isAlerting?: boolean;
  id?: string;
  recordedAt?: Date;
}

/** Returns a function that stores a write on disk, resolving with its id, and then uploads it. */
export function useEnqueueWrite() {
  const { syncQueue } = useAccountServices();
  return useCallback(
    async <P extends WritePath>(write: NewWrite<P>): Promise<string> => {
      const { path, title, summary, isAlerting = false, id = randomUUID() } = write;
      const recordedAt = formatISO(write.recordedAt ?? new Date());
      const body = { ...write.body, id, recordedAt, timeZone: getTimeZone() };
      await syncQueue.add(id, write.resourceKey, { path, body, title, summary, isAlerting });
      return id;
    },
    [syncQueue],
  );
}

export function useQueuedWrites() {
  const { syncQueue } = useAccountServices();
  return useSyncExternalStore(syncQueue.subscribe, syncQueue.getState);
}

export function useQueuedPhotos() {
  const { photoQueue } = useAccountServices();
  return useSyncExternalStore(photoQueue.subscribe, photoQueue.getState);
}

export interface LocalWrite<P extends WritePath> {
  body: WriteBody<P>;
  isWaiting: boolean;
}

/**
 * Returns the writes to `path` that query data may not show yet, oldest first, to be merged with it.
 * A sent write stays listed until the queries with `path` in `meta.refetchOn` have refetched.
 */
export function useLocalWrites<P extends WritePath>(path: P): LocalWrite<P>[] {
  const items = useQueuedWrites();
  return useMemo(
    () =>
      items
        .filter((item) => item.payload.path === path && item.status !== 'refused')
        .map((item) => ({
          body: item.payload.body as unknown as WriteBody<P>,
          isWaiting: item.status === 'waiting',
        })),
    [items, path],
  );
}
