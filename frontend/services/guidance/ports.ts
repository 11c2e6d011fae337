import type { VideoSource } from 'expo-video';
import type { ComponentType, ReactElement } from 'react';

export interface PagerProps {
  pageIndex: number;
  /** Called when a swipe settles on another page. */
  onPageChange: (pageIndex: number) => void;
  /** One element a page. */
  children: ReactElement[];
}

/** A file on the server, with the headers that authenticate its request. */
export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

export interface MediaLoader {
  /** Puts an image into the cache that expo-image reads. Rejects if the download fails. */
  prefetchImage: (source: MediaSource) => Promise<void>;
  resolveVideo: (source: MediaSource) => Promise<VideoSource>;
}

export interface GuidancePorts {
  Pager: ComponentType<PagerProps>;
  mediaLoader: MediaLoader;
}
