import type { CallClient, MediaEvent, MediaTrack } from './client';

interface DailyTrack {
  state: string;
  persistentTrack?: MediaTrack;
}

interface DailyParticipant {
  local: boolean;
  tracks: { audio: DailyTrack; video: DailyTrack };
}

type ParticipantEvent = (typeof PARTICIPANT_EVENTS)[number];

/** The part of a call object that daily-js and react-native-daily-js have in common. */
export interface DailyCallObject {
  on(event: ParticipantEvent | 'left-meeting' | 'error', handler: () => void): unknown;
  on(event: 'network-connection', handler: (event: { event: string }) => void): unknown;
  on(event: 'camera-error', handler: (event: { errorMsg: { audioOk?: boolean } }) => void): unknown;
  participants(): Record<string, DailyParticipant>;
  join(options: {
    url: string;
    token: string;
    startAudioOff: boolean;
    startVideoOff: boolean;
  }): Promise<unknown>;
  setLocalAudio(isOn: boolean): unknown;
  setLocalVideo(isOn: boolean): unknown;
  cycleCamera(): Promise<unknown>;
  destroy(): Promise<void>;
}

const PARTICIPANT_EVENTS = [
  'participant-joined',
  'participant-updated',
  'participant-left',
] as const;

function getPlayableTrack({ state, persistentTrack }: DailyTrack) {
  return state === 'playable' ? persistentTrack : undefined;
}

function readParticipants(callObject: DailyCallObject): MediaEvent {
  const participants = Object.values(callObject.participants());
  const self = participants.find(({ local }) => local);
  // After a rejoin, the other person's old connection is listed first until Daily drops it.
  const other = participants.filter(({ local }) => !local).at(-1);
  return {
    type: 'participants',
    localVideoTrack: self && getPlayableTrack(self.tracks.video),
    peer: other && {
      videoTrack: getPlayableTrack(other.tracks.video),
      audioTrack: getPlayableTrack(other.tracks.audio),
      isMuted: other.tracks.audio.state === 'off',
    },
  };
}

function relayEvents(callObject: DailyCallObject, emit: (event: MediaEvent) => void) {
  for (const name of PARTICIPANT_EVENTS) {
    callObject.on(name, () => emit(readParticipants(callObject)));
  }
  callObject.on('network-connection', ({ event }) => {
    if (event === 'interrupted' || event === 'connected') {
      emit({ type: 'network', isInterrupted: event === 'interrupted' });
    }
  });
  // Daily reports a failed microphone as a camera error too.
  callObject.on('camera-error', ({ errorMsg }) =>
    emit({ type: errorMsg.audioOk === false ? 'left' : 'camera-failed' }),
  );
  callObject.on('left-meeting', () => emit({ type: 'left' }));
  callObject.on('error', () => emit({ type: 'left' }));
}

/** Returns `CallClient.join` for either Daily library. */
export function createDailyJoin(
  createCallObject: (hasCamera: boolean) => DailyCallObject | Promise<DailyCallObject>,
): CallClient['join'] {
  // Daily throws if a call object is created before the previous one has been destroyed.
  let previousDestroyed: Promise<unknown> = Promise.resolve();

  return ({ roomUrl, token, hasCamera }, onEvent) => {
    const devices = { isMicrophoneOn: true, isCameraOn: hasCamera };
    let joinedObject: DailyCallObject | undefined;
    let hasLeft = false;
    const emit = (event: MediaEvent) => !hasLeft && onEvent(event);
    const applyDevices = (changes: Partial<typeof devices>) => {
      Object.assign(devices, changes);
      joinedObject?.setLocalAudio(devices.isMicrophoneOn);
      if (hasCamera) joinedObject?.setLocalVideo(devices.isCameraOn);
    };
    const joinRoom = async (callObject: DailyCallObject) => {
      if (hasLeft) return;
      relayEvents(callObject, emit);
      await callObject.join({
        url: roomUrl,
        token,
        startAudioOff: !devices.isMicrophoneOn,
        startVideoOff: !devices.isCameraOn,
      });
      if (hasLeft) return;
      joinedObject = callObject;
      applyDevices({});
      emit({ type: 'joined' });
      emit(readParticipants(callObject));
    };

    const created = previousDestroyed.then(() => createCallObject(hasCamera));
    created.then(joinRoom).catch(() => emit({ type: 'left' }));
    return {
      setMicrophoneOn: (isMicrophoneOn) => applyDevices({ isMicrophoneOn }),
      setCameraOn: (isCameraOn) => applyDevices({ isCameraOn }),
      flipCamera: () => void joinedObject?.cycleCamera().catch(console.warn),
      leave() {
        hasLeft = true;
        joinedObject = undefined;
        // destroy() leaves the meeting first.
        previousDestroyed = created.then((callObject) => callObject.destroy()).catch(console.warn);
      },
    };
  };
}
