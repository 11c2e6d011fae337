export type MediaDevice = 'microphone' | 'camera';

/** A track of the call client's own type. Only the same adapter's views can play it. */
export type MediaTrack = object;

/** The other person, while she is in the room. */
export interface Peer {
  videoTrack?: MediaTrack;
  audioTrack?: MediaTrack;
  isMuted: boolean;
}

export type MediaEvent =
  | { type: 'joined' }
  | { type: 'participants'; localVideoTrack?: MediaTrack; peer?: Peer }
  | { type: 'network'; isInterrupted: boolean }
  | { type: 'camera-failed' }
  /** The join failed, the room closed, or the connection is lost for good. */
  | { type: 'left' };

export interface JoinOptions {
  roomUrl: string;
  token: string;
  hasCamera: boolean;
}

export interface CallConnection {
  setMicrophoneOn: (isOn: boolean) => void;
  setCameraOn: (isOn: boolean) => void;
  flipCamera: () => void;
  /** May be called at any time, even before the room is joined. No event follows it. */
  leave: () => void;
}

/** Carries a call's sound and picture. */
export interface CallClient {
  /** Prompts if needed, and resolves to whether the device may be used. */
  requestPermission: (device: MediaDevice) => Promise<boolean>;
  join: (options: JoinOptions, onEvent: (event: MediaEvent) => void) => CallConnection;
}
