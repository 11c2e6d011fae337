import type { CallClient, MediaDevice, MediaEvent } from '../src';

const JOIN_DELAY_MS = 600;
const SIMULATED_TRACK = {};

export interface CallScript {
  refusedDevices?: MediaDevice[];
  /** `fail` leaves the room at once, and `hang` never joins it. */
  joinFault?: 'fail' | 'hang';
  /** Set while a room is open. It fires an event as if Daily had sent it. */
  emitMediaEvent?: (event: MediaEvent) => void;
}

/** Returns a client that carries no media. It joins after a delay and finds the other person there. */
export function createSimulatedCallClient(script: CallScript): CallClient {
  return {
    requestPermission: (device) => Promise.resolve(!script.refusedDevices?.includes(device)),
    join({ hasCamera }, onEvent) {
      let isCameraOn = hasCamera;
      let hasJoined = false;
      const emitParticipants = () =>
        onEvent({
          type: 'participants',
          localVideoTrack: isCameraOn ? SIMULATED_TRACK : undefined,
          peer: { videoTrack: SIMULATED_TRACK, isMuted: false },
        });
      const timer = setTimeout(() => {
        if (script.joinFault === 'hang') return;
        if (script.joinFault === 'fail') return onEvent({ type: 'left' });
        hasJoined = true;
        onEvent({ type: 'joined' });
        emitParticipants();
      }, JOIN_DELAY_MS);
      script.emitMediaEvent = onEvent;
      return {
        setMicrophoneOn: () => undefined,
        flipCamera: () => undefined,
        setCameraOn(isOn) {
          isCameraOn = isOn;
          if (hasJoined) emitParticipants();
        },
        leave() {
          clearTimeout(timer);
          hasJoined = false;
          script.emitMediaEvent = undefined;
        },
      };
    },
  };
}
