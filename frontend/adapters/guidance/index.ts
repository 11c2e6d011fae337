import { Image } from 'expo-image';
import type { GuidancePorts, MediaLoader } from '../../services/guidance/ports';
import { NativePager } from './NativePager';

const mediaLoader: MediaLoader = {
  async prefetchImage({ uri, headers }) {
    const isCached = await Image.prefetch(uri, { headers, cachePolicy: 'disk' });
    if (!isCached) throw new Error(`Image.prefetch failed for ${uri}`);
  },
  // The native players stream by byte range, and send the headers with each request.
  resolveVideo: (source) => Promise.resolve({ ...source, contentType: 'progressive' }),
};

export function createGuidanceAdapters(): GuidancePorts {
  return { Pager: NativePager, mediaLoader };
}
