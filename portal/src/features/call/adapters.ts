import { createDailyJoin, type MediaDevice } from '@calendula/common';
import type { CallPorts } from './ports';
import { TrackVideo } from './TrackPlayers';

/** A missing device, a refusal and an insecure page all mean that the device cannot be used. */
async function requestPermission(device: MediaDevice) {
  try {
    const constraints = device === 'camera' ? { video: true } : { audio: true };
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    stream.getTracks().forEach((track) => track.stop());
    return true;
  } catch {
    return false;
  }
}

async function createCallObject(hasCamera: boolean) {
  const { default: Daily } = await import('@daily-co/daily-js');
  return Daily.createCallObject({ videoSource: hasCamera, dailyConfig: { avoidEval: true } });
}

export function createCallAdapters(): CallPorts {
  return {
    callClient: { requestPermission, join: createDailyJoin(createCallObject) },
    CallVideo: TrackVideo,
  };
}
