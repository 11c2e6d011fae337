import {
  createSimulatedCallClient,
  type CallScript,
} from '@calendula/common/dev/simulatedCallClient';
import type { CallPorts } from '../src/features/call/ports';
import { SimulatedVideo } from './callVideo';

declare global {
  /** The end-to-end tests set the script before start-up, and may change it afterwards. */
  var calendulaCall: CallScript | undefined;
}

export function createCallStandIns(): CallPorts {
  return {
    callClient: createSimulatedCallClient((globalThis.calendulaCall ??= {})),
    CallVideo: SimulatedVideo,
  };
}
