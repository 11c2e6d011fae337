import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

const DAY_MS = 86_400_000;

/** Returns the date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of a date, or the instant that an ISO timestamp names. */
export function parseIso(text: string): Date {
  return parseISO(text);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function countDays(from: IsoDate, to: IsoDate): number {
  // Date.parse reads a date as midnight in UTC, where every day has the same length.
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Lists `dayCount` consecutive dates, starting at `from`. */
export function listDates(from: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(from, index));
}

const DATE_FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

// Creating an Intl formatter costs far more than using one, and a screen formats dozens of values.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<number, Intl.NumberFormat>();

function getDateFormatter(format: DateFormat, timeZone: string | undefined): Intl.DateTimeFormat {
  const key = `${format}/${timeZone}`;
  const formatter =
    dateFormatters.get(key) ??
    new Intl.DateTimeFormat(undefined, { ...DATE_FORMATS[format], timeZone });
  // A formatter keeps the zone that it was created in, and the device's zone can change.
  if (timeZone) dateFormatters.set(key, formatter);
  return formatter;
}

/**
 * Formats a date or an instant in the device's locale. `timeZone` is for instants only; it defaults
 * to the device's.
 */
export function formatDate(value: string | Date, format: DateFormat, timeZone?: string): string {
  const isDate = typeof value === 'string' && value.length === ISO_DATE_LENGTH;
  // The Date constructor reads a date with no time as midnight in UTC.
  const instant = typeof value === 'string' && !isDate ? parseISO(value) : new Date(value);
  // Intl throws for an invalid date, which a route parameter can hold.
  if (Number.isNaN(instant.getTime())) return '';
  return getDateFormatter(format, isDate ? 'UTC' : timeZone).format(instant);
}

export function formatNumber(value: number, fractionDigits = 0): string {
  const formatter =
    numberFormatters.get(fractionDigits) ??
    new Intl.NumberFormat(undefined, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormatters.set(fractionDigits, formatter);
  return formatter.format(value);
}
