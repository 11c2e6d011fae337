import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, Vibration } from 'react-native';
import { useApi } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useSocket } from '../../context/RealtimeContext';
import {
  CALLS_KEY,
  useCall,
  useCallController,
  useCallOverview,
  useCurrentCall,
} from '../../services/call/hooks';
import { RING_NOTIFICATION_ID } from '../../services/call/socketPushGateway';

const RING_VIBRATION_PATTERN = [0, 800, 1200];

/** Rings for incoming calls, and keeps the current call in step with the server. */
export function CallEffects() {
  const controller = useCallController();
  const current = useCurrentCall();
  const session = current?.session;
  const { data: call } = useCall(current?.outcome ? undefined : current?.call?.id);
  useEffect(() => call && session?.applyCall(call), [call, session]);
  useEffect(() => controller.dismiss, [controller]);
  usePushMessages();
  useIncomingCalls();
  useRingAlert(current?.phase === 'incoming');
  return null;
}

/** A push only prompts a fetch. The overview is also fetched on open, so push is optional. */
function usePushMessages() {
  const { createPushGateway, notifier } = useAdapters();
  const socket = useSocket();
  const queryClient = useQueryClient();
  useEffect(() => {
    const gateway = createPushGateway(socket, notifier);
    gateway.register().catch(console.warn);
    return gateway.onMessage(({ type }) => {
      if (type === 'call:ringing') void queryClient.invalidateQueries({ queryKey: CALLS_KEY });
    });
  }, [createPushGateway, socket, notifier, queryClient]);
}

function useIncomingCalls() {
  const api = useApi();
  const { notifier } = useAdapters();
  const controller = useCallController();
  const phase = useCurrentCall()?.phase;
  const { data: overview, dataUpdatedAt } = useCallOverview();
  const ringingCall = overview?.openCalls.find(
    ({ status, direction }) => status === 'ringing' && direction === 'to_patient',
  );
  // A ring that arrives during another call is shown once `phase` says that it has finished.
  useEffect(() => {
    if (!ringingCall || !controller.ring(ringingCall)) return;
    Keyboard.dismiss();
    router.navigate('/call');
    api.post('/calls/{callId}/delivery', { path: { callId: ringingCall.id } }).catch(console.warn);
  }, [ringingCall, phase, controller, api]);
  useEffect(() => {
    if (dataUpdatedAt && !ringingCall) notifier.cancel(RING_NOTIFICATION_ID).catch(console.warn);
  }, [ringingCall, dataUpdatedAt, notifier]);
}

function useRingAlert(isRinging: boolean) {
  useEffect(() => {
    if (!isRinging) return;
    Vibration.vibrate(RING_VIBRATION_PATTERN, true);
    return () => Vibration.cancel();
  }, [isRinging]);
}
