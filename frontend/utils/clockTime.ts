import type { IsoDate } from '@calendula/common';
import { lightFormat } from 'date-fns/lightFormat';

/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;

const DAY_MS = 86_400_000;

/** Returns the time of `instant` in the device's time zone. */
export function toClockTime(instant: Date): ClockTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns `time` on the date of `instant`, in the device's time zone. */
export function setClockTime(instant: Date, time: ClockTime): Date {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return new Date(instant.getFullYear(), instant.getMonth(), instant.getDate(), hour, minute);
}

/**
 * Converts between instants and the wall clock of an IANA time zone. It does not use `Date`'s local
 * time, because a JavaScript engine may keep the zone that the phone had when the app started.
 */
export function createZoneClock(timeZone: string) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  /** Returns the wall clock at `instantMs`, to the minute, as if it were a UTC time. */
  const getWallMs = (instantMs: number) => {
    const parts = formatter.formatToParts(instantMs);
    const getPart = (type: Intl.DateTimeFormatPartTypes) =>
      Number(parts.find((part) => part.type === type)?.value);
    const monthIndex = getPart('month') - 1;
    return Date.UTC(
      getPart('year'),
      monthIndex,
      getPart('day'),
      getPart('hour'),
      getPart('minute'),
    );
  };

  return {
    getDate: (instant: Date): IsoDate =>
      new Date(getWallMs(instant.getTime())).toISOString().slice(0, 10),

    /** A time that daylight saving repeats resolves to its first instant; one it skips moves forward. */
    getInstant(date: IsoDate, time: ClockTime): Date {
      const wallMs = Date.parse(`${date}T${time}:00Z`);
      const applyOffsetAt = (instantMs: number) => wallMs - (getWallMs(instantMs) - instantMs);
      const candidates = [applyOffsetAt(wallMs - DAY_MS), applyOffsetAt(wallMs + DAY_MS)];
      const exactMs = candidates.find((instantMs) => getWallMs(instantMs) === wallMs);
      return new Date(exactMs ?? Math.max(...candidates));
    },
  };
}
