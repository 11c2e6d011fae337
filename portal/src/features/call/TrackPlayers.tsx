import type { MediaTrack } from '@calendula/common';
import { useEffect, useRef } from 'react';
import classes from './Call.module.css';
import type { CallVideoProps } from './ports';

function useTrackRef<Element extends HTMLMediaElement>(track: MediaTrack) {
  const ref = useRef<Element>(null);
  useEffect(() => {
    if (ref.current) ref.current.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);
  return ref;
}

export function TrackVideo({ track, isLocal }: CallVideoProps) {
  const ref = useTrackRef<HTMLVideoElement>(track);
  return (
    <video ref={ref} className={classes.video} data-mirrored={isLocal} autoPlay playsInline muted />
  );
}

export function TrackAudio({ track }: { track: MediaTrack }) {
  return <audio ref={useTrackRef<HTMLAudioElement>(track)} autoPlay />;
}
