import type { Schema } from '@calendula/common';
import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { findCaption, formatDuration } from '../../utils/guidanceMedia';
import { IconButton, IconCircle, ProgressBar, Text, Touchable } from '../ui';

const SEEK_SECONDS = 10;
const TIME_UPDATE_SECONDS = 0.25;

interface Props {
  source: VideoSource;
  video: Schema<'GuidanceVideo'>;
  onError: () => void;
}

/** Plays a video with its captions. The buttons replace native controls, which need a precise drag. */
export function VideoPlayback({ source, video: { captions, durationSeconds }, onError }: Props) {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const styles = useStyles();
  const player = useVideoPlayer(source, (created) => {
    created.timeUpdateEventInterval = TIME_UPDATE_SECONDS;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [seconds, setSeconds] = useState(0);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => setSeconds(currentTime));
  useEffect(() => player.play(), [player]);
  // The screen stays mounted under one that opens later, such as an incoming call.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);
  useEffect(() => {
    if (status === 'error') onError();
  }, [status, onError]);

  const seekBy = (offsetSeconds: number) => {
    const targetSeconds = Math.min(
      Math.max(player.currentTime + offsetSeconds, 0),
      durationSeconds,
    );
    player.seekBy(targetSeconds - player.currentTime);
    // A paused player emits no time update.
    setSeconds(targetSeconds);
  };
  const replayVideo = () => {
    seekBy(-durationSeconds);
    player.play();
  };
  const getMainControl = () => {
    if (isPlaying)
      return { label: t('video.pause'), icon: 'pause', onPress: () => player.pause() } as const;
    const hasEnded = seconds >= durationSeconds - 2 * TIME_UPDATE_SECONDS;
    if (hasEnded)
      return { label: t('video.replay'), icon: 'replay', onPress: replayVideo } as const;
    return { label: t('video.play'), icon: 'play', onPress: () => player.play() } as const;
  };
  const { label, icon, onPress } = getMainControl();

  return (
    <View style={styles.frame}>
      <View style={styles.picture}>
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          playsInline
          surfaceType="textureView"
          style={styles.video}
        />
        {status === 'loading' && (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.accent}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="label" color="onHero" isCentered>
          {findCaption(captions, seconds)?.text}
        </Text>
      </View>
      <View style={styles.controls}>
        <ProgressBar
          label={t('video.position')}
          value={Math.floor(Math.min(seconds, durationSeconds))}
          max={Math.floor(durationSeconds)}
        />
        <View style={styles.buttons}>
          <IconButton
            label={t('video.rewind')}
            icon="rewind-10"
            onPress={() => seekBy(-SEEK_SECONDS)}
          />
          <Touchable label={label} onPress={onPress}>
            <IconCircle name={icon} tone="highlight" size={56} />
          </Touchable>
          <IconButton
            label={t('video.forward')}
            icon="fast-forward-10"
            onPress={() => seekBy(SEEK_SECONDS)}
          />
        </View>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('video.time', {
            elapsed: formatDuration(seconds),
            duration: formatDuration(durationSeconds),
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: {
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  picture: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.surface },
  video: { width: '100%', height: '100%' },
  caption: {
    minHeight: 92,
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.heroEnd,
  },
  controls: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    marginTop: spacing.xs,
  },
}));
