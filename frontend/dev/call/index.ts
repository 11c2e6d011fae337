import {
  createSimulatedCallClient,
  type CallScript,
} from '@calendula/common/dev/simulatedCallClient';
import type { CallPorts } from '../../services/call/ports';
import { browserPasskeys } from '../passkey';
import { createScriptedPushGateway, type PushScript } from './pushGateway';
import { SimulatedVideo } from './SimulatedVideo';

declare global {
  /** The end-to-end tests set the script before start-up, and may change it afterwards. */
  var calendulaCall: (CallScript & PushScript) | undefined;
}

export function createCallStandIns(script = (globalThis.calendulaCall ??= {})): CallPorts {
  return {
    callClient: createSimulatedCallClient(script),
    CallVideo: SimulatedVideo,
    getMicrophonePermission: () =>
      Promise.resolve(script.refusedDevices?.includes('microphone') ? 'denied' : 'granted'),
    createPushGateway: (socket, notifier) => createScriptedPushGateway(script, socket, notifier),
    passkeys: browserPasskeys,
  };
}
