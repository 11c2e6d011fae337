import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { IconCircle, Touchable } from '../ui';
import { usePhotoSource } from './usePhotoSource';

interface Props {
  photoId: string;
  /** The photo's 1-based position among its symptom's photos. */
  number: number;
}

/** A small symptom photo that opens at full size. */
export function PhotoThumbnail({ photoId, number }: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const source = usePhotoSource(photoId);
  return (
    <Touchable
      label={t('photos.enlarge', { number })}
      onPress={() => router.push(`/photo/${photoId}`)}
    >
      <Image source={source} accessibilityLabel="" cachePolicy="memory" style={styles.photo} />
      <View style={styles.badge}>
        <IconCircle name="arrow-expand" size={26} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  photo: {
    width: 84,
    height: 84,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
