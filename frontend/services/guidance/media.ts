import { useCallback } from 'react';
import { useAccountServices } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import type { MediaSource } from './ports';

/** Returns a function that gives the address and headers of an image or a video. */
export function useMediaSource() {
  const { apiUrl } = useAdapters();
  const { token } = useAccountServices();
  return useCallback(
    (mediaId: string): MediaSource => ({
      uri: `${apiUrl}/guidance/media/${mediaId}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, token],
  );
}
