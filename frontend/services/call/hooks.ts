import { CallController, type ApiClient, type CallClient, type CallMode } from '@calendula/common';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useApi } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';

export const CALLS_KEY = ['calls'];

/** Each session has its own API client, and so its own controller. */
const controllers = new WeakMap<ApiClient, CallController>();

function getController(api: ApiClient, client: CallClient) {
  const controller = controllers.get(api) ?? new CallController({ api, client, side: 'patient' });
  controllers.set(api, controller);
  return controller;
}

export function useCallController() {
  return getController(useApi(), useAdapters().callClient);
}

export function useCurrentCall() {
  const controller = useCallController();
  return useSyncExternalStore(controller.subscribe, controller.getCurrent);
}

export function useStartCall() {
  const controller = useCallController();
  return (mode: CallMode) => {
    controller.start(mode);
    router.navigate('/call');
  };
}

/** Stays off the disk, since a ring from an earlier launch must not ring again. */
export function useCallOverview() {
  const api = useApi();
  return useQuery({
    queryKey: CALLS_KEY,
    queryFn: () => api.get('/calls'),
    meta: { refetchOn: ['call:ringing', 'call:changed'], isTransient: true },
  });
}

export function useCall(callId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: [...CALLS_KEY, callId],
    queryFn: callId ? () => api.get('/calls/{callId}', { path: { callId } }) : skipToken,
    gcTime: 0,
    meta: { refetchOn: ['call:changed'], isTransient: true },
  });
}

export function useResolveMissedCall() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (callId: string) => api.post('/calls/{callId}/resolve', { path: { callId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CALLS_KEY }),
  });
}
