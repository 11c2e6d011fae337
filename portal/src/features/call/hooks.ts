import { CallController, type CallClient, type CallMode } from '@calendula/common';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAdapters } from '../../services/adapters';
import { api } from '../../services/api';

export const CALLS_KEY = ['calls'];

const CALL_EVENTS = ['call:ringing', 'call:changed'];

let controller: CallController | undefined;

/** Returns the tab's one controller, so that a call goes on while its user moves between pages. */
function getController(client: CallClient) {
  return (controller ??= new CallController({ api, client, side: 'staff' }));
}

export function useCallController() {
  return getController(useAdapters().callClient);
}

export function useCurrentCall() {
  const { subscribe, getCurrent } = useCallController();
  return useSyncExternalStore(subscribe, getCurrent);
}

export function useCallOverview() {
  return useQuery({
    queryKey: CALLS_KEY,
    queryFn: () => api.get('/calls'),
    meta: { refetchOn: CALL_EVENTS },
  });
}

export function useCall(callId: string | undefined, participantId: string | undefined) {
  return useQuery({
    queryKey: [...CALLS_KEY, callId],
    queryFn: callId ? () => api.get('/calls/{callId}', { path: { callId } }) : skipToken,
    gcTime: 0,
    meta: { refetchOn: CALL_EVENTS, participantId },
  });
}

export function useCallHistory(participantId: string) {
  return useInfiniteQuery({
    queryKey: [...CALLS_KEY, 'history', participantId],
    queryFn: ({ pageParam: before }) =>
      api.get('/participants/{participantId}/calls', {
        path: { participantId },
        query: { before },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextBefore,
    meta: { refetchOn: CALL_EVENTS, participantId },
  });
}

/** Returns whether a call can start now, and a function that starts one. */
export function useCallStarter(participantId: string) {
  const callController = useCallController();
  const current = useCurrentCall();
  const isAvailable = useCallOverview().data?.isAvailable !== false;
  return {
    isAvailable,
    isBusy: current !== null && !current.outcome,
    startCall: (mode: CallMode) => callController.start(mode, participantId),
  };
}
