/** Encodes and decodes the values of Bluetooth's Blood Pressure service (0x1810). */
import type { ReadingValues } from './readingRules';

export { validateReading } from './readingRules';

export interface Measurement extends ReadingValues {
  /** The monitor's wall clock, such as `2027-01-10T09:30:05`, or null if it is unknown. */
  localTime: string | null;
}

export type ParseResult =
  ({ ok: true } & Measurement) | { ok: false; reason: 'truncated' | 'measurement_error' };

const FLAGS = { kilopascals: 0x01, timestamp: 0x02, pulse: 0x04, userId: 0x08, status: 0x10 };
const SYSTOLIC_OFFSET = 1;
const DIASTOLIC_OFFSET = 3;
const TIMESTAMP_OFFSET = 7;
const DATE_TIME_LENGTH = 7;
const MMHG_PER_KILOPASCAL = 7.50062;
/** +infinity, NaN, "not at this resolution", reserved and -infinity. */
const SPECIAL_SFLOATS = [0x07fe, 0x07ff, 0x0800, 0x0801, 0x0802];

/** Decodes a Blood Pressure Measurement (0x2A35) into whole mmHg. It never throws. */
export function parseBloodPressureMeasurement(bytes: Uint8Array): ParseResult {
  const hasFlag = (flag: number) => ((bytes[0] ?? 0) & flag) !== 0;
  const getLength = (flag: number, length: number) => (hasFlag(flag) ? length : 0);
  const pulseOffset = TIMESTAMP_OFFSET + getLength(FLAGS.timestamp, DATE_TIME_LENGTH);
  const expectedLength =
    pulseOffset +
    getLength(FLAGS.pulse, 2) +
    getLength(FLAGS.userId, 1) +
    getLength(FLAGS.status, 2);
  if (bytes.length < expectedLength) return { ok: false, reason: 'truncated' };

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const scale = hasFlag(FLAGS.kilopascals) ? MMHG_PER_KILOPASCAL : 1;
  const systolic = readPositiveValue(view, SYSTOLIC_OFFSET, scale);
  const diastolic = readPositiveValue(view, DIASTOLIC_OFFSET, scale);
  if (systolic === null || diastolic === null) return { ok: false, reason: 'measurement_error' };
  return {
    ok: true,
    systolic,
    diastolic,
    pulse: hasFlag(FLAGS.pulse) ? readPositiveValue(view, pulseOffset, 1) : null,
    localTime: hasFlag(FLAGS.timestamp) ? readDateTime(view, TIMESTAMP_OFFSET) : null,
  };
}

/** Reads an IEEE 11073 SFLOAT and rounds it. Returns null unless the result is above zero. */
function readPositiveValue(view: DataView, offset: number, scale: number): number | null {
  const word = view.getUint16(offset, true);
  if (SPECIAL_SFLOATS.includes(word)) return null;
  // Each pair of shifts extends the sign of a field: 4 bits of exponent, then 12 of mantissa.
  const exponent = (word << 16) >> 28;
  const mantissa = (word << 20) >> 20;
  const value = Math.round(mantissa * 10 ** exponent * scale);
  return value > 0 ? value : null;
}

function readDateTime(view: DataView, offset: number): string | null {
  const year = view.getUint16(offset, true);
  const [month, day, hour, minute, second] = [2, 3, 4, 5, 6].map((index) =>
    view.getUint8(offset + index),
  ) as [number, number, number, number, number];
  // Date.UTC carries an impossible month or day over, which changes the month.
  const isRealDate = new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
  const isRealTime = hour < 24 && minute < 60 && second < 60;
  if (year < 1582 || year > 9999 || !isRealDate || !isRealTime) return null;
  return new Date(Date.UTC(year, month - 1, day, hour, minute, second)).toISOString().slice(0, 19);
}

/** Encodes the phone's wall clock at `instant` as a Date Time (0x2A08). */
export function encodeDateTime(instant: Date): Uint8Array {
  const year = instant.getFullYear();
  return Uint8Array.of(
    year & 0xff,
    year >> 8,
    instant.getMonth() + 1,
    instant.getDate(),
    instant.getHours(),
    instant.getMinutes(),
    instant.getSeconds(),
  );
}
