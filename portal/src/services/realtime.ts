import { refetchWhenIdle, type EventIds } from '@calendula/common';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { queryClient, socket } from './api';
import { throttleTask } from './throttle';

/** A socket that reconnects within this time, as after a server restart, shows no warning. */
const INTERRUPTION_DELAY_MS = 3_000;

function subscribeToConnection(onChange: () => void) {
  socket.on('connect', onChange).on('disconnect', onChange);
  return () => void socket.off('connect', onChange).off('disconnect', onChange);
}

export function useIsLive(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => socket.connected);
}

/** Returns whether the socket has been disconnected for longer than `INTERRUPTION_DELAY_MS`. */
export function useIsInterrupted(): boolean {
  const isLive = useIsLive();
  const [isInterrupted, setIsInterrupted] = useState(false);
  useEffect(() => {
    if (isLive) return;
    const timer = setTimeout(() => setIsInterrupted(true), INTERRUPTION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsInterrupted(false);
    };
  }, [isLive]);
  return isInterrupted;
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

/**
 * Refetches the queries under `queryKey` after `event`, at most once in `intervalMs`. It replaces
 * `meta.refetchOn` for an event that a whole site can send many times a second. `queryKey` must be
 * a constant.
 */
export function useThrottledRefetch(queryKey: string[], event: string, intervalMs: number) {
  useEffect(() => {
    const requestRefetch = throttleTask(() => {
      const queries = queryClient.getQueryCache().findAll({ queryKey });
      return Promise.all(queries.map((query) => refetchWhenIdle(queryClient, query)));
    }, intervalMs);
    socket.on(event, requestRefetch);
    return () => void socket.off(event, requestRefetch);
  }, [queryKey, event, intervalMs]);
}
