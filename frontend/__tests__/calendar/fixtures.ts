import type { Schema } from '@calendula/common';

/** Returns an hour-long event. */
export function buildEvent(
  type: Schema<'CalendarEventType'>,
  title: string,
  start: Date,
): Schema<'CalendarEvent'> {
  const end = new Date(start.getTime() + 3_600_000);
  return {
    id: `${type}-1`,
    type,
    title,
    note: '',
    start: start.toISOString(),
    end: end.toISOString(),
  };
}
