import { getCycleDay, type IsoDate, type Schema } from '@calendula/common';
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

export interface DiaryRow {
  entry: DiaryEntry;
  /** Undefined for a date outside every cycle. */
  cycleNumber: number | undefined;
  startsSection: boolean;
}

/** Lists the entries newest first, in sections by cycle. With no `cycles` there are no sections. */
export function listDiaryRows(
  recent: Map<IsoDate, DiaryEntry>,
  older: Schema<'Entry'>[],
  cycles: Schema<'Cycle'>[],
): DiaryRow[] {
  const entries = [
    ...[...recent.values()].sort((first, second) => (first.date < second.date ? 1 : -1)),
    ...older.map((entry) => ({ ...entry, isWaiting: false })),
  ];
  const cycleNumbers = entries.map(({ date }) => getCycleDay(cycles, date)?.cycle.number);
  return entries.map((entry, index) => ({
    entry,
    cycleNumber: cycleNumbers[index],
    startsSection:
      cycles.length > 0 && (index === 0 || cycleNumbers[index] !== cycleNumbers[index - 1]),
  }));
}
