import { createDailyJoin, type CallClient } from '@calendula/common';
import Daily from '@daily-co/react-native-daily-js';
import { permissions } from '@daily-co/react-native-webrtc';
import type { CallPorts } from '../../services/call/ports';
import { createSocketPushGateway } from '../../services/call/socketPushGateway';
import type { PermissionState } from '../../services/permissions';
import { passkeys } from '../passkey';
import { DailyVideo } from './DailyVideo';

const refusedDevices = new Set<string>();

const callClient: CallClient = {
  // The permission is checked here because WebRTC drops a refused camera without an error.
  async requestPermission(name) {
    const isGranted = (await permissions.request({ name })) === true;
    if (!isGranted) refusedDevices.add(name);
    return isGranted;
  },
  join: createDailyJoin((hasCamera) => Daily.createCallObject({ videoSource: hasCamera })),
};

/** Android reports a refused permission as `prompt`, so refusals since launch are remembered. */
async function getMicrophonePermission(): Promise<PermissionState> {
  const state: unknown = await permissions.query({ name: 'microphone' });
  if (state === 'granted') return 'granted';
  return state === 'denied' || refusedDevices.has('microphone') ? 'denied' : 'undetermined';
}

export function createCallAdapters(): CallPorts {
  return {
    callClient,
    CallVideo: DailyVideo,
    getMicrophonePermission,
    createPushGateway: createSocketPushGateway,
    passkeys,
  };
}
