import type { InvalidateOptions, Query, QueryClient } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { isSessionEndCode } from './apiClient';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;
/** A connection that closes before its handshake is retried only after this. The default is 20 s. */
const HANDSHAKE_TIMEOUT_MS = 8_000;

export type EventIds = Partial<Record<string, string>>;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The socket events, and in the app the queued write paths, that make the query stale. */
      refetchOn?: string[];
      /** If set, events about other participants are ignored. */
      participantId?: string;
      /** Keeps an app query out of the cache on disk. */
      isTransient?: boolean;
    };
  }
}

export function isAffectedBy({ meta }: Query, event: string, ids: EventIds = {}): boolean {
  const isOtherParticipant =
    meta?.participantId && ids.participantId && meta.participantId !== ids.participantId;
  return !isOtherParticipant && (meta?.refetchOn?.includes(event) ?? false);
}

/**
 * Refetches queries after a change on the server. A fetch in flight may have read the data before
 * it. invalidateQueries restarts that, except for a query's first fetch, which is cancelled here.
 */
export async function refetchQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
  options?: InvalidateOptions,
) {
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => predicate(query) && query.state.data === undefined && !query.isStatic(),
  });
  await queryClient.invalidateQueries({ predicate }, options);
}

/**
 * Lets the fetch in flight finish, then refetches once. Restarting it instead would never deliver
 * data while events arrive faster than responses.
 */
export async function refetchWhenIdle(queryClient: QueryClient, query: Query) {
  if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    { predicate: (other) => other === query },
    { cancelRefetch: false },
  );
}

/** Returns an unconnected socket. The portal passes no token: its cookie authenticates it. */
export function createSocket(url: string, token?: string): Socket {
  return io(url, {
    transports: ['websocket'],
    auth: token ? { token } : {},
    autoConnect: false,
    forceNew: true,
    timeout: HANDSHAKE_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}

/**
 * Keeps `socket` connected, refetching the queries that an event affects, and all of them after
 * each connect. Returns a function that disconnects.
 */
export function connectRealtime(
  socket: Socket,
  queryClient: QueryClient,
  onSessionEnd: () => void,
) {
  let delayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io-client stops reconnecting after the server refuses or closes a socket.
  const reconnectIfInactive = () => {
    if (socket.active) return;
    reconnectTimer = setTimeout(() => socket.connect(), delayMs * (0.5 + Math.random() / 2));
    delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
  };

  const handleConnect = () => {
    delayMs = MIN_RECONNECT_DELAY_MS;
    void refetchQueries(queryClient, () => true);
  };
  const handleRefusal = (error: Error) => {
    if (isSessionEndCode(error.message)) onSessionEnd();
    else reconnectIfInactive();
  };
  const handleEvent = (event: string, ids?: EventIds) => {
    const queries = queryClient.getQueryCache().getAll();
    for (const query of queries.filter((query) => isAffectedBy(query, event, ids))) {
      void refetchWhenIdle(queryClient, query);
    }
  };

  socket.on('connect', handleConnect).on('connect_error', handleRefusal);
  socket.on('disconnect', reconnectIfInactive).onAny(handleEvent).connect();

  return () => {
    socket.off('connect', handleConnect).off('connect_error', handleRefusal);
    socket.off('disconnect', reconnectIfInactive).offAny(handleEvent).disconnect();
    clearTimeout(reconnectTimer);
  };
}
