import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useAccountServices } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../hooks/useTheme';
import { useQueuedPhotos } from '../../services/sync/hooks';

/** A symptom photo: the phone's file until it is uploaded, then the server's. */
export function Photo({ photoId, label }: { photoId: string; label: string }) {
  const { apiUrl, photoFiles } = useAdapters();
  const { token } = useAccountServices();
  // The file is deleted when its upload ends, so a change in the queue must look for it again.
  useQueuedPhotos();
  const localUri = photoFiles.getUri(photoId);
  const source = useMemo(
    () =>
      localUri
        ? { uri: localUri }
        : { uri: `${apiUrl}/photos/${photoId}`, headers: { Authorization: `Bearer ${token}` } },
    [localUri, apiUrl, photoId, token],
  );
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={label}
      cachePolicy="memory"
      style={useStyles().photo}
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  photo: {
    width: 84,
    height: 84,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceMuted,
  },
}));
