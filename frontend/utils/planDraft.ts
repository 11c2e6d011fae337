import { parseIso, toIsoDate, type IsoDate, type Schema } from '@calendula/common';
import { setClockTime } from './clockTime';

// The limits of PersonalEventContent in the API.
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
const MAX_DURATION_MS = 365 * 86_400_000;
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

const HOUR_MS = 3_600_000;

/** The values of the form for a personal event. */
export interface PlanDraft {
  title: string;
  note: string;
  start: Date;
  end: Date;
}

/** Returns an hour-long plan: at the next full hour if `date` is today, and otherwise at 10:00. */
export function createDraft(date: IsoDate, now: Date): PlanDraft {
  const nextHour = `${Math.min(now.getHours() + 1, 23)}:00`;
  const start = setClockTime(parseIso(date), date === toIsoDate(now) ? nextHour : '10:00');
  return { title: '', note: '', start, end: new Date(start.getTime() + HOUR_MS) };
}

export function toDraft({ title, note, start, end }: Schema<'PersonalEventContent'>): PlanDraft {
  return { title, note, start: parseIso(start), end: parseIso(end) };
}

export function toContent({ title, note, start, end }: PlanDraft): Schema<'PersonalEventContent'> {
  return {
    title: title.trim(),
    note: note.trim(),
    start: start.toISOString(),
    end: end.toISOString(),
  };
}

/** Changes the start and keeps the duration, or makes it an hour if it was not positive. */
export function moveStart(draft: PlanDraft, start: Date): PlanDraft {
  const durationMs = draft.end.getTime() - draft.start.getTime();
  const end = new Date(start.getTime() + (durationMs > 0 ? durationMs : HOUR_MS));
  return { ...draft, start, end };
}

export interface PlanErrors {
  title?: 'titleMissing';
  period?: 'endBeforeStart' | 'tooLong' | 'yearOutOfRange';
}

export function validateDraft(draft: PlanDraft): PlanErrors {
  return { title: draft.title.trim() ? undefined : 'titleMissing', period: validatePeriod(draft) };
}

function validatePeriod({ start, end }: PlanDraft): PlanErrors['period'] {
  if (start.getFullYear() < MIN_YEAR || start.getFullYear() > MAX_YEAR) return 'yearOutOfRange';
  if (end <= start) return 'endBeforeStart';
  return end.getTime() - start.getTime() > MAX_DURATION_MS ? 'tooLong' : undefined;
}
