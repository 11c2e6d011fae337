import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { formatDuration } from '../../utils/guidanceMedia';
import { IconCircle, Text, Touchable } from '../ui';
import { Illustration } from './Illustration';

interface Props {
  video: Schema<'GuidanceVideo'>;
  isLoading: boolean;
  onPlay: () => void;
}

export function VideoPoster({ video, isLoading, onPlay }: Props) {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={t('video.play')}
      disabled={isLoading}
      aria-busy={isLoading}
      style={styles.frame}
      onPress={onPlay}
    >
      <Illustration imageId={video.posterId} fallbackSize={96} style={styles.poster} />
      <View style={styles.band}>
        <IconCircle name="play" tone="highlight" size={56} />
        <View style={styles.texts}>
          <Text variant="heading" color="onHero">
            {t('video.play')}
          </Text>
          <Text variant="caption" color="onHero">
            {t('videoLength', { duration: formatDuration(video.durationSeconds) })}
          </Text>
        </View>
        {isLoading && <ActivityIndicator aria-hidden color={colors.onHero} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: {
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  poster: { width: '100%', aspectRatio: 4 / 3 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.heroEnd,
  },
  texts: { flex: 1 },
}));
