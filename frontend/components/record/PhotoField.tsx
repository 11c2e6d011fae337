import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../hooks/useTheme';
import { openSystemSettings } from '../../services/permissions';
import { pickPhoto, type PhotoSource } from '../../services/record/photos';
import { EMPTY_ITEM, MAX_PHOTOS_PER_SYMPTOM } from '../../utils/recordDraft';
import { Button, IconButton, Notice, Text } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useRecordForm } from './RecordFormContext';

export function PhotoField({ symptomId }: { symptomId: string }) {
  const { t } = useTranslation(['record', 'common']);
  const styles = useStyles();
  const { photoFiles, requestCameraAccess } = useAdapters();
  const { draft, setDraft } = useRecordForm();
  const item = draft.items[symptomId] ?? EMPTY_ITEM;
  const setPhotoIds = (photoIds: string[], newPhotoIds = draft.newPhotoIds) =>
    setDraft({
      ...draft,
      newPhotoIds,
      items: { ...draft.items, [symptomId]: { ...item, photoIds } },
    });

  const adding = useMutation({
    mutationFn: async (source: PhotoSource) => {
      // The system's library picker needs no permission.
      if (source === 'camera' && !(await requestCameraAccess())) return { isDenied: true };
      const uri = await pickPhoto(source);
      if (!uri) return {};
      const photoId = randomUUID();
      await photoFiles.store(photoId, uri);
      return { photoId };
    },
    onSuccess: ({ photoId }) => {
      if (photoId) setPhotoIds([...item.photoIds, photoId], [...draft.newPhotoIds, photoId]);
    },
  });

  return (
    <View style={styles.field}>
      <View>
        <Text variant="label">{t('photos.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('photos.hint', { count: MAX_PHOTOS_PER_SYMPTOM })}
        </Text>
      </View>
      {item.photoIds.length > 0 && (
        <View style={styles.row}>
          {item.photoIds.map((photoId, index) => (
            <View key={photoId} style={styles.thumbnail}>
              <PhotoThumbnail photoId={photoId} number={index + 1} />
              <IconButton
                label={t('photos.remove', { number: index + 1 })}
                icon="trash-can-outline"
                onPress={() => setPhotoIds(item.photoIds.filter((id) => id !== photoId))}
              />
            </View>
          ))}
        </View>
      )}
      {item.photoIds.length < MAX_PHOTOS_PER_SYMPTOM && (
        <View style={styles.row}>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              label={t(`photos.${source}`)}
              icon={source === 'camera' ? 'camera-plus-outline' : 'image-outline'}
              variant="plain"
              isDisabled={adding.isPending}
              onPress={() => adding.mutate(source)}
              style={styles.button}
            />
          ))}
        </View>
      )}
      {adding.data?.isDenied && (
        <>
          <Notice icon="camera-off-outline" message={t('photos.denied')} />
          <Button
            label={t('common:actions.openSettings')}
            variant="secondary"
            onPress={openSystemSettings}
          />
        </>
      )}
      {adding.isError && <Notice tone="danger" message={t('photos.failed')} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { alignItems: 'center' },
  button: { flexGrow: 1, backgroundColor: colors.surfaceMuted },
}));
