import { getInitials, PETAL_PATH, type CurrentCall } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, Text } from '../ui';

const PETAL_ANGLES = Array.from({ length: 18 }, (_, index) => index * 20);
const MAX_AVATAR_SIZE = 248;

/** The other person's video or initials, with the patient's own picture in a corner. */
export function CallStage({ current }: { current: CurrentCall }) {
  const { t } = useTranslation('call');
  const { CallVideo } = useAdapters();
  const styles = useStyles();
  const { call, phase, mode, peer, localVideoTrack, isCameraOn, isFrontCamera } = current;
  const isActive = phase === 'active';
  const peerTrack = isActive && mode === 'video' ? peer?.videoTrack : undefined;
  const hint = getHintName(current);
  return (
    <View style={styles.stage}>
      {peerTrack ? (
        <View
          accessible
          role="img"
          aria-label={t('peerVideo', { name: call?.staffName })}
          style={StyleSheet.absoluteFill}
        >
          <CallVideo track={peerTrack} />
        </View>
      ) : (
        <>
          <Avatar name={call?.staffName} />
          {hint && (
            <Text color="onHero" isCentered>
              {t(`hints.${hint}`)}
            </Text>
          )}
        </>
      )}
      {isActive && peer?.isMuted && (
        <View style={styles.badge}>
          <Icon name="microphone-off" size={18} color="onHero" />
          <Text variant="captionStrong" color="onHero">
            {t('peerMuted')}
          </Text>
        </View>
      )}
      {isActive && isCameraOn && localVideoTrack && (
        <View accessible role="img" aria-label={t('ownVideo')} style={styles.ownVideo}>
          <CallVideo track={localVideoTrack} isLocal isMirrored={isFrontCamera} />
        </View>
      )}
    </View>
  );
}

function getHintName({ phase, mode }: CurrentCall) {
  if (phase === 'incoming' || phase === 'outgoing' || phase === 'reconnecting') return phase;
  return phase === 'active' && mode === 'video' ? 'peerCameraOff' : undefined;
}

/** A person's initials, or the team's icon, at the centre of a calendula. */
function Avatar({ name }: { name?: string }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const size = Math.min(MAX_AVATAR_SIZE, useWindowDimensions().height * 0.3);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={styles.petals}>
        <Circle r={100} fill={colors.onHero} opacity={0.08} />
        {PETAL_ANGLES.map((angle, index) => (
          <Path
            key={angle}
            d={PETAL_PATH}
            fill={index % 2 === 0 ? colors.accent : colors.accentLight}
            transform={`rotate(${angle}) translate(0 -52) scale(36)`}
          />
        ))}
        <Circle r={46} fill={colors.heroEnd} />
      </Svg>
      {name ? (
        <Text variant="display" color="onHero" maxFontSizeMultiplier={1}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="account-group" size={size / 4} color="onHero" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  stage: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  avatar: { alignItems: 'center', justifyContent: 'center' },
  petals: { position: 'absolute', zIndex: -1 },
  badge: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
  ownVideo: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: 96,
    height: 128,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.onHero,
    overflow: 'hidden',
  },
}));
