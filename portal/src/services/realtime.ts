import type { EventIds } from '@calendula/common';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { socket } from './api';

function subscribeToConnection(onChange: () => void) {
  socket.on('connect', onChange).on('disconnect', onChange);
  return () => void socket.off('connect', onChange).off('disconnect', onChange);
}

export function useIsLive(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => socket.connected);
}

/** Calls `listener` for each socket event of that name. To refetch, use `meta.refetchOn` instead. */
export function useSocketEvent(event: string, listener: (ids: EventIds) => void) {
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (ids: EventIds = {}) => onEvent(ids);
    socket.on(event, handleEvent);
    return () => void socket.off(event, handleEvent);
  }, [event]);
}
