import type { CurrentCall } from '@calendula/common';
import { Badge, Text } from '@mantine/core';
import { mdiMicrophoneOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../services/adapters';
import { Icon } from '../../ui';
import classes from './Call.module.css';
import { CallAvatar } from './CallAvatar';
import { TrackAudio } from './TrackPlayers';

/** Plays the participant's sound, and shows her video or initials with the user's own picture. */
export function CallStage({ current }: { current: CurrentCall }) {
  const { t } = useTranslation('call');
  const { CallVideo } = useAdapters();
  const { call, phase, mode, peer, localVideoTrack, isCameraOn } = current;
  const isActive = phase === 'active';
  const peerTrack = isActive && mode === 'video' ? peer?.videoTrack : undefined;
  return (
    <div className={classes.stage} data-mode={mode}>
      {peer?.audioTrack && <TrackAudio track={peer.audioTrack} />}
      {peerTrack ? (
        <div
          role="img"
          aria-label={t('peerVideo', { name: call?.participantName })}
          className={classes.peerVideo}
        >
          <CallVideo track={peerTrack} />
        </div>
      ) : (
        <>
          <CallAvatar name={call?.participantName} size={84} />
          {isActive && mode === 'video' && <Text size="sm">{t('peerCameraOff')}</Text>}
        </>
      )}
      {isActive && peer?.isMuted && (
        <Badge
          pos="absolute"
          top={10}
          left={10}
          leftSection={<Icon path={mdiMicrophoneOff} size={16} />}
        >
          {t('peerMuted')}
        </Badge>
      )}
      {isCameraOn && localVideoTrack && (
        <div role="img" aria-label={t('ownVideo')} className={classes.ownVideo}>
          <CallVideo track={localVideoTrack} isLocal />
        </div>
      )}
    </div>
  );
}
