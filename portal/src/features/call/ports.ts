import type { CallClient, MediaTrack } from '@calendula/common';
import type { ComponentType } from 'react';

export interface CallVideoProps {
  track: MediaTrack;
  /** The staff member's own picture, which is mirrored. */
  isLocal?: boolean;
}

export interface CallPorts {
  callClient: CallClient;
  /** Fills its parent with a video track. */
  CallVideo: ComponentType<CallVideoProps>;
}
