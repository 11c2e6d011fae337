import type { Schema } from '@calendula/common';

type Item = Schema<'GuidanceItem'>;

export function isUnreviewed(item: Item): boolean {
  return item.isModelWritten && !item.approval && item.status !== 'retired';
}

export function hasUnpublishedWork(item: Item): boolean {
  return item.status !== 'retired' && item.publishedVersion !== item.version;
}
