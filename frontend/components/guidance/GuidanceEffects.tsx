import { useEffect, useRef } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { useMediaSource } from '../../services/guidance/media';
import { useGuidanceLibrary, useMissionCompletions } from '../../services/guidance/queries';
import { listImageIds } from '../../utils/guidanceMedia';

/** Keeps the library, its images and the completions on the phone, for use offline. */
export function GuidanceEffects() {
  const { mediaLoader } = useAdapters();
  const getMediaSource = useMediaSource();
  const { data: library, dataUpdatedAt } = useGuidanceLibrary();
  const cachedIdsRef = useRef(new Set<string>());
  useMissionCompletions();

  // The library is refetched on every reconnect, so dataUpdatedAt retries the images that failed.
  useEffect(() => {
    let isCancelled = false;
    // One download at a time leaves the connection free for an entry.
    const prefetchImages = async () => {
      const imageIds = new Set(library?.flatMap(({ content }) => listImageIds(content)));
      for (const imageId of imageIds) {
        if (isCancelled) return;
        if (cachedIdsRef.current.has(imageId)) continue;
        await mediaLoader
          .prefetchImage(getMediaSource(imageId))
          .then(() => cachedIdsRef.current.add(imageId), console.warn);
      }
    };
    void prefetchImages();
    return () => {
      isCancelled = true;
    };
  }, [library, dataUpdatedAt, mediaLoader, getMediaSource]);
  return null;
}
