import type { EventIds } from '@calendula/common';
import { useEffect, useEffectEvent } from 'react';
import { useSocket } from '../context/RealtimeContext';

/** Calls `listener` for each socket event of that name. To refetch, use `meta.refetchOn` instead. */
export function useSocketEvent(event: string, listener: (ids: EventIds) => void) {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (ids: EventIds = {}) => onEvent(ids);
    socket.on(event, handleEvent);
    return () => void socket.off(event, handleEvent);
  }, [socket, event]);
}
