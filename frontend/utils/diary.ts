import type { IsoDate, Schema } from '@calendula/common';
import type { LocalWrite } from '../services/sync/hooks';

/** A day's entry as the phone knows it: the server's copy, or a newer one that is being sent. */
export type DiaryEntry = Omit<Schema<'Entry'>, 'id' | 'urgency'> & { isWaiting: boolean };

export function overlayEntries(stored: Schema<'Entry'>[], writes: LocalWrite<'/entries'>[]) {
  const entries = new Map<IsoDate, DiaryEntry>();
  for (const entry of stored) entries.set(entry.date, { ...entry, isWaiting: false });
  for (const { body, isWaiting } of writes) {
    entries.set(body.date, {
      date: body.date,
      revisionId: body.id,
      catalogueVersion: body.catalogueVersion,
      recordedAt: body.recordedAt,
      items: body.items,
      emotionTemp: body.emotionTemp ?? entries.get(body.date)?.emotionTemp,
      isWaiting,
    });
  }
  return entries;
}
