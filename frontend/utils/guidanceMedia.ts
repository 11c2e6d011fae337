import type { Schema } from '@calendula/common';

/** Lists the ids of the card images, or of the poster. */
export function listImageIds({ cards, video }: Schema<'GuidanceContent'>): string[] {
  return video ? [video.posterId] : cards.flatMap(({ imageId }) => imageId ?? []);
}

export function findCaption(captions: Schema<'GuidanceCaption'>[], seconds: number) {
  return captions.find(
    ({ startSeconds, endSeconds }) => startSeconds <= seconds && seconds < endSeconds,
  );
}

/** Formats a duration as `m:ss`. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
