import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useAccountServices } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useQueuedPhotos } from '../../services/sync/hooks';

/** Returns a symptom photo's source: the phone's file until it is uploaded, then the server's. */
export function usePhotoSource(photoId: string): ImageSource {
  const { apiUrl, photoFiles } = useAdapters();
  const { token } = useAccountServices();
  // The file is deleted when its upload ends, so a change in the queue must look for it again.
  useQueuedPhotos();
  const localUri = photoFiles.getUri(photoId);
  return useMemo(
    () =>
      localUri
        ? { uri: localUri }
        : { uri: `${apiUrl}/photos/${photoId}`, headers: { Authorization: `Bearer ${token}` } },
    [localUri, apiUrl, photoId, token],
  );
}
