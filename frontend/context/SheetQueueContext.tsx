import {
  createContext,
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { SheetQueue } from '../utils/sheetQueue';
import { useRequiredContext } from './useRequiredContext';

const SheetQueueContext = createContext<SheetQueue | null>(null);

export function SheetQueueProvider({ children }: PropsWithChildren) {
  const [queue] = useState(() => new SheetQueue());
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}

/** Queues a sheet while `isRequested`. It may be shown while `isFirst`. */
export function useSheetQueue(isRequested: boolean, isUrgent: boolean) {
  const queue = useRequiredContext(SheetQueueContext, 'SheetQueueContext');
  const id = useId();
  useEffect(
    () => (isRequested ? queue.request(id, isUrgent) : undefined),
    [queue, id, isRequested, isUrgent],
  );
  useEffect(() => () => queue.confirmHidden(id), [queue, id]);
  const isFirst = useSyncExternalStore(queue.subscribe, () => queue.getState() === id);
  return { isFirst, confirmHidden: () => queue.confirmHidden(id) };
}
