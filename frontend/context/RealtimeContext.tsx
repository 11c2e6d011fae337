import { connectRealtime, createSocket } from '@calendula/common';
import { useQuery } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import type { Socket } from 'socket.io-client';
import { useOnForeground } from '../hooks/useOnForeground';
import { useOnOnline } from '../hooks/useOnOnline';
import { useAccountServices } from './AccountContext';
import { useAdapters } from './AdaptersContext';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const SocketContext = createContext<Socket | null>(null);

/** Keeps the account, its queries and its queues synchronised with the server. Nothing polls. */
export function RealtimeProvider({ children }: PropsWithChildren) {
  const { apiUrl } = useAdapters();
  const session = useSession();
  const { api, token, queryClient, syncQueue, photoQueue } = useAccountServices();
  const [socket] = useState(() => createSocket(apiUrl, token));

  const { refetch: refetchAccount } = useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const account = await api.get('/me');
      await session.updateAccount(token, account);
      return account;
    },
    meta: {
      refetchOn: ['account:changed', 'site:changed', '/withdrawal-requests'],
      isTransient: true,
    },
  });

  useEffect(() => {
    socket.on('connect', syncQueue.flush).on('connect', photoQueue.flush);
    // The account's own response says why the session ended.
    const disconnect = connectRealtime(socket, queryClient, () => void refetchAccount());
    return () => {
      socket.off('connect', syncQueue.flush).off('connect', photoQueue.flush);
      disconnect();
    };
  }, [socket, queryClient, syncQueue, photoQueue, refetchAccount]);

  const flushAndRefetch = () => {
    syncQueue.flush();
    photoQueue.flush();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  };
  useOnForeground(flushAndRefetch);
  useOnOnline(flushAndRefetch);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): Socket {
  return useRequiredContext(SocketContext, 'SocketContext');
}
