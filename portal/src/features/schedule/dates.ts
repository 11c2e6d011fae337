import { formatDate, shiftDate, type IsoDate, type Schema } from '@calendula/common';
import { t } from 'i18next';

// The years that the server accepts.
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2100-12-31';

export function isValidDate(value: string): boolean {
  return value.length === MIN_DATE.length && value >= MIN_DATE && value <= MAX_DATE;
}

export function getLastDate(cycle: Pick<Schema<'Cycle'>, 'startDate' | 'lengthDays'>): IsoDate {
  return shiftDate(cycle.startDate, cycle.lengthDays - 1);
}

/** Returns a date with its weekday, which staff need in order to avoid weekends. */
export function formatDay(date: IsoDate): string {
  return `${formatDate(date, 'weekdayShort')} ${formatDate(date, 'date')}`;
}

export function formatRange(start: string, end: string): string {
  return t('range', { ns: 'schedule', start, end });
}
