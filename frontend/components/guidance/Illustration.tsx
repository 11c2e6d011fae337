import { colorsByScheme } from '@calendula/common';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { useMediaSource } from '../../services/guidance/media';
import { IconCircle } from '../ui';

interface Props {
  imageId: string | undefined;
  /** The size of the icon that replaces an image that is absent or not downloaded. */
  fallbackSize: number;
  style: StyleProp<ViewStyle>;
}

/** A decorative image. Images are drawn for white, so the ground is white, dimmed in the dark theme. */
export function Illustration({ imageId, fallbackSize, style }: Props) {
  const styles = useStyles();
  const getMediaSource = useMediaSource();
  const source = useMemo(() => imageId && getMediaSource(imageId), [imageId, getMediaSource]);
  const [failedId, setFailedId] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source && failedId !== imageId ? (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedId(imageId)}
        />
      ) : (
        <IconCircle name="hand-heart-outline" tone="accent" size={fallbackSize} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ scheme }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colorsByScheme.light.surface,
    opacity: scheme === 'dark' ? 0.8 : 1,
  },
}));
