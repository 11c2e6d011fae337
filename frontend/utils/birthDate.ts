import { toIsoDate, type IsoDate } from '@calendula/common';

const MIN_YEAR = 1900;

export type DateFields = Record<'day' | 'month' | 'year', string>;

/** Returns the parts of a date in the order in which `locale`, by default the phone's, writes them. */
export function listDateParts(locale?: string): (keyof DateFields)[] {
  const sample: DateFields = { day: '22', month: '11', year: '1999' };
  const text = new Date(1999, 10, 22).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'numeric',
    year: 'numeric',
  });
  const parts: (keyof DateFields)[] = ['day', 'month', 'year'];
  return parts.sort((first, second) => text.indexOf(sample[first]) - text.indexOf(sample[second]));
}

/** Returns the typed date, or null unless it exists, has a four-digit year and is before `today`. */
export function parseBirthDate(fields: DateFields, today: IsoDate): IsoDate | null {
  const [day, month, year] = [Number(fields.day), Number(fields.month), Number(fields.year)];
  const date = new Date(year, month - 1, day, 12);
  const isRealDate =
    date.getFullYear() === year && date.getMonth() === month - 1 && date.getDate() === day;
  return isRealDate && year >= MIN_YEAR && toIsoDate(date) < today ? toIsoDate(date) : null;
}
