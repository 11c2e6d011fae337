import {
  countDays,
  listDates,
  parseIso,
  toIsoDate,
  type IsoDate,
  type Schema,
} from '@calendula/common';
import type { HardDay } from '../services/report/pattern';
import type { LocalWrite } from '../services/sync/hooks';

/** An event as the phone knows it: the server's copy, or a newer one that is being sent. */
export type CalendarEvent = Schema<'CalendarEvent'> & { isWaiting: boolean };

/** Everything that the calendar shows on one date. */
export interface CalendarDay {
  date: IsoDate;
  events: CalendarEvent[];
  startingCycle?: Schema<'Cycle'>;
  hardDay?: HardDay;
  isRecorded?: boolean;
}

export type CalendarDays = Map<IsoDate, CalendarDay>;

/** Returns the events by start, with the phone's own additions, edits and deletions applied. */
export function overlayEvents(
  stored: Schema<'CalendarEvent'>[],
  writes: LocalWrite<'/events'>[],
): CalendarEvent[] {
  const events = new Map(stored.map((event) => [event.id, { ...event, isWaiting: false }]));
  for (const { body, isWaiting } of writes) {
    const { eventId: id, content } = body;
    if (content) events.set(id, { ...content, id, type: 'personal', isWaiting });
    else events.delete(id);
  }
  return [...events.values()].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

/** Lists the device's dates that an event covers. One that ends at midnight excludes that date. */
export function listEventDates({ start, end }: { start: string; end: string }): IsoDate[] {
  const firstDate = toIsoDate(parseIso(start));
  const lastDate = toIsoDate(new Date(Date.parse(end) - 1));
  return listDates(firstDate, countDays(firstDate, lastDate) + 1);
}

/** Returns the first event that has not ended. `events` are ordered by start. */
export function findNextEvent(events: CalendarEvent[], now: Date): CalendarEvent | undefined {
  const today = toIsoDate(now);
  const unfinished = events.filter((event) => parseIso(event.end) > now);
  // A plan that lasts for days must not hide the visits within it.
  return unfinished.find((event) => toIsoDate(parseIso(event.start)) >= today) ?? unfinished[0];
}

interface CalendarSources {
  events: CalendarEvent[];
  cycles: Schema<'Cycle'>[];
  recordedDates: Iterable<IsoDate>;
  hardDays: HardDay[];
}

export function buildCalendarDays(sources: CalendarSources): CalendarDays {
  const days: CalendarDays = new Map();
  const ensureDay = (date: IsoDate) => {
    const day = days.get(date) ?? { date, events: [] };
    days.set(date, day);
    return day;
  };
  for (const event of sources.events) {
    for (const date of listEventDates(event)) ensureDay(date).events.push(event);
  }
  for (const cycle of sources.cycles) ensureDay(cycle.startDate).startingCycle = cycle;
  for (const hardDay of sources.hardDays) ensureDay(hardDay.date).hardDay = hardDay;
  for (const date of sources.recordedDates) ensureDay(date).isRecorded = true;
  return days;
}

/** Returns a route parameter if it is a real date. */
export function parseDateParameter(value: unknown): IsoDate | undefined {
  const isDate = typeof value === 'string' && /^2\d{3}-\d{2}-\d{2}$/.test(value);
  return isDate && !Number.isNaN(parseIso(value).getTime()) ? value : undefined;
}
