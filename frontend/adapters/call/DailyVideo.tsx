import { DailyMediaView, type MediaStreamTrack } from '@daily-co/react-native-daily-js';
import { StyleSheet } from 'react-native';
import type { CallVideoProps } from '../../services/call/ports';

/** It takes no audio track: on a phone, WebRTC plays remote sound without a view. */
export function DailyVideo({ track, isLocal, isMirrored }: CallVideoProps) {
  return (
    <DailyMediaView
      videoTrack={track as MediaStreamTrack}
      audioTrack={null}
      mirror={isMirrored}
      zOrder={isLocal ? 1 : 0}
      objectFit="cover"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
