import { useQueuedWrites } from '../../services/sync/hooks';
import type { Delivery } from './UrgentSheet';

/** Returns the delivery state of a write that `useEnqueueWrite` has stored, or `failed` with no id. */
export function useDelivery(writeId: string | undefined): Delivery {
  const status = useQueuedWrites().find(({ id }) => id === writeId)?.status;
  if (!writeId || status === 'refused') return 'failed';
  return status === 'waiting' ? 'waiting' : 'sent';
}
