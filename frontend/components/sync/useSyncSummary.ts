import { useQueuedPhotos, useQueuedWrites } from '../../services/sync/hooks';

/** Counts the writes and photos that the server does not have. */
export function useSyncSummary() {
  const writes = useQueuedWrites();
  const items = [...writes, ...useQueuedPhotos()];
  return {
    waitingCount: items.filter(({ status }) => status === 'waiting').length,
    refusedCount: items.filter(({ status }) => status === 'refused').length,
    hasUnsentAlert: writes.some(({ status, payload }) => status !== 'sent' && payload.isAlerting),
  };
}
