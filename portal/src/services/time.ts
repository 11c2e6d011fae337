import { formatDate, type DateFormat, type IsoDate } from '@calendula/common';
import { useDidUpdate } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useStaff } from './account';

const CLOCK_INTERVAL_MS = 15_000;

/** Returns the current time, and renders again as it passes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    // The delay counts from `now`, so a page that was hidden catches up at once.
    const delayMs = now.getTime() + CLOCK_INTERVAL_MS - Date.now();
    const timer = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}

/** Refetches the page's data when the date changes in `timeZone`, since "today" comes from the server. */
export function useRefetchAtMidnight(timeZone: string) {
  const queryClient = useQueryClient();
  const today = getDateInZone(useNow(), timeZone);
  useDidUpdate(() => void queryClient.invalidateQueries(), [today]);
}

// Creating an Intl formatter costs far more than using one, and each row of a list needs one.
const isoDateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Falls back to UTC for a zone that the server knows and this browser does not. */
function createIsoDateFormatter(timeZone: string): Intl.DateTimeFormat {
  // The Swedish locale writes dates as YYYY-MM-DD.
  try {
    return new Intl.DateTimeFormat('sv', { timeZone });
  } catch {
    return new Intl.DateTimeFormat('sv', { timeZone: 'UTC' });
  }
}

function getIsoDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = isoDateFormatters.get(timeZone) ?? createIsoDateFormatter(timeZone);
  isoDateFormatters.set(timeZone, formatter);
  return formatter;
}

export function getDateInZone(instant: string | Date, timeZone: string): IsoDate {
  return getIsoDateFormatter(timeZone).format(new Date(instant));
}

/** Returns today's date at the site, whatever the browser's time zone. */
export function useSiteToday(): IsoDate {
  return getDateInZone(new Date(), useStaff().site.timeZone);
}

export function formatInZone(instant: string, format: DateFormat, timeZone: string): string {
  return formatDate(instant, format, getIsoDateFormatter(timeZone).resolvedOptions().timeZone);
}

export function countSeconds(from: string | Date, to: string | Date): number {
  return (new Date(to).getTime() - new Date(from).getTime()) / 1000;
}

export function formatDuration(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 1) return t('duration.underMinute');
  if (minutes < 60) return t('duration.minutes', { count: minutes });
  const hours = Math.round(minutes / 60);
  if (hours < 48) return t('duration.hours', { count: hours });
  return t('duration.days', { count: Math.round(hours / 24) });
}
