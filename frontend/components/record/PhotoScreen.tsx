import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Button, EmptyState, navigateBack, Screen, StackHeader } from '../ui';
import { usePhotoSource } from './usePhotoSource';

// A link can supply any `photoId`, which becomes part of a file path and of an authorised URL.
const photoIdSchema = v.pipe(v.string(), v.uuid());

/** One symptom photo, as large as the screen allows. */
export function PhotoScreen() {
  const { photoId } = useLocalSearchParams();
  return v.is(photoIdSchema, photoId) ? <PhotoViewer photoId={photoId} /> : <NotFoundScreen />;
}

function PhotoViewer({ photoId }: { photoId: string }) {
  const { t } = useTranslation(['record', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const source = usePhotoSource(photoId);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <Screen
      header={<StackHeader title={t('photos.viewer.title')} />}
      footer={<Button label={t('common:actions.close')} onPress={navigateBack} />}
      isScrollable={status === 'failed'}
    >
      {status === 'failed' ? (
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title={t('photos.viewer.failedTitle')}
          message={t('photos.viewer.failed')}
        >
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            onPress={() => setStatus('loading')}
          />
        </EmptyState>
      ) : (
        <View style={styles.frame}>
          <Image
            source={source}
            accessible
            accessibilityLabel={t('photos.viewer.label')}
            cachePolicy="memory"
            contentFit="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
          {status === 'loading' && (
            <ActivityIndicator
              aria-label={t('common:loading')}
              size="large"
              color={colors.primary}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  frame: { flex: 1, justifyContent: 'center' },
}));
