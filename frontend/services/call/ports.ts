import type { CallClient, MediaTrack } from '@calendula/common';
import type { ComponentType } from 'react';
import type { Socket } from 'socket.io-client';
import type { Notifier } from '../calendar/ports';
import type { PasskeyPorts } from '../passkey/ports';
import type { PermissionState } from '../permissions';

export interface CallVideoProps {
  track: MediaTrack;
  /** The patient's own small picture, which lies over the other person's. */
  isLocal?: boolean;
  isMirrored?: boolean;
}

/** A message holds ids only. The app fetches the data. */
export interface PushMessage {
  type: 'call:ringing' | 'alert:acknowledged' | 'schedule:changed';
  callId?: string;
}

export interface PushGateway {
  /** Resolves to this phone's push token, or to null if the gateway has none. */
  register: () => Promise<string | null>;
  /** Returns a function that removes the listener. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

export interface CallPorts extends PasskeyPorts {
  callClient: CallClient;
  /** Fills its parent with a video track. */
  CallVideo: ComponentType<CallVideoProps>;
  /** Reads the permission without prompting. */
  getMicrophonePermission: () => Promise<PermissionState>;
  createPushGateway: (socket: Socket, notifier: Notifier) => PushGateway;
}
