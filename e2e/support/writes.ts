import { toIsoDate, type Schema } from '@calendula/common';
import { formatISO } from 'date-fns/formatISO';
import { randomUUID } from 'node:crypto';
import { TIME_ZONE, type Person } from './site';

export function buildEnvelope(recordedAt = new Date()): Schema<'WriteEnvelope'> {
  return {
    id: randomUUID(),
    recordedAt: formatISO(recordedAt),
    sentAt: formatISO(new Date()),
    timeZone: TIME_ZONE,
  };
}

export function buildItem(
  symptomId: string,
  grade: number,
  answers: Schema<'Answer'>[] = [],
): Schema<'SymptomItem'> {
  return { symptomId, grade, answers, photoIds: [] };
}

interface EntryOptions {
  recordedAt?: Date;
  emotionTemp?: number;
  /** Without it, a second save for a date is merged with the first. */
  baseRevisionId?: string;
}

/** Saves an entry through the API, for today unless `recordedAt` is given. */
export function saveEntry(
  patient: Person,
  items: Schema<'SymptomItem'>[],
  { recordedAt = new Date(), emotionTemp = 60, baseRevisionId }: EntryOptions = {},
) {
  const body = {
    ...buildEnvelope(recordedAt),
    date: toIsoDate(recordedAt),
    baseRevisionId,
    catalogueVersion: 1,
    isPartial: false,
    emotionTemp,
    items,
  };
  return patient.api.post('/entries', { body });
}
