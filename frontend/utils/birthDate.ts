import { toIsoDate, type IsoDate } from '@calendula/common';

const MIN_YEAR = 1900;

/** Returns the typed date, or null unless it exists, has a four-digit year and is before `today`. */
export function parseBirthDate(
  fields: { day: string; month: string; year: string },
  today: IsoDate,
): IsoDate | null {
  const [day, month, year] = [Number(fields.day), Number(fields.month), Number(fields.year)];
  const date = new Date(year, month - 1, day, 12);
  const isRealDate =
    date.getFullYear() === year && date.getMonth() === month - 1 && date.getDate() === day;
  return isRealDate && year >= MIN_YEAR && toIsoDate(date) < today ? toIsoDate(date) : null;
}
