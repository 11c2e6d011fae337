import { fromByteArray } from 'base64-js';
import type { GuidancePorts, MediaLoader, MediaSource } from '../../services/guidance/ports';
import { ScrollPager } from './ScrollPager';

async function downloadMedia({ uri, headers }: MediaSource): Promise<Uint8Array> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

// A browser's <img> and <video> cannot send a bearer token. So an image is fetched into the HTTP
// cache, where expo-image's own fetch finds it, and a video is downloaded whole.
const mediaLoader: MediaLoader = {
  prefetchImage: async (source) => void (await downloadMedia(source)),
  resolveVideo: async (source) =>
    `data:video/mp4;base64,${fromByteArray(await downloadMedia(source))}`,
};

export function createGuidanceStandIns(): GuidancePorts {
  return { Pager: ScrollPager, mediaLoader };
}
