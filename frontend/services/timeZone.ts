import { getCalendars } from 'expo-localization';

/** Returns the phone's current IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
