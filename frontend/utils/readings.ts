import { parseIso, toIsoDate, type IsoDate, type Schema } from '@calendula/common';
import type { LocalWrite } from '../services/sync/hooks';
import { findReadingCauses, type ReadingField } from './readingRules';

/** How far a monitor's clock may run ahead before its time is unreliable, as on the server. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

export type ListedReading = Schema<'Reading'> & { isWaiting: boolean };

interface OverlayContext {
  enrolledAt: string;
  thresholds: Schema<'AlertThresholds'>;
}

/** Returns the key that identifies a monitor's reading, or null if the reading has no timestamp. */
export function getImportKey(reading: { deviceSerial?: string; deviceTime?: string }) {
  return reading.deviceTime ? `${reading.deviceSerial}/${reading.deviceTime}` : null;
}

/** Returns the server's readings with those that are still on the phone, newest first. */
export function overlayReadings(
  stored: Schema<'Reading'>[],
  writes: LocalWrite<'/readings'>[],
  context: OverlayContext,
): ListedReading[] {
  const storedKeys = new Set(stored.map((reading) => getImportKey(reading) ?? reading.id));
  const local = writes
    .filter(({ body }) => !storedKeys.has(getImportKey(body) ?? body.id))
    .map((write) => buildLocalReading(write, context))
    .reverse();
  return [...local, ...stored.map((reading) => ({ ...reading, isWaiting: false }))].sort(
    (first, second) => Date.parse(second.measuredAt) - Date.parse(first.measuredAt),
  );
}

function buildLocalReading(write: LocalWrite<'/readings'>, context: OverlayContext): ListedReading {
  const { recordedAt, timeZone, ...fields } = write.body;
  const importedAt = parseIso(recordedAt);
  const reportedAt = fields.deviceTime ? parseIso(fields.deviceTime) : importedAt;
  const isFuture = reportedAt.getTime() > importedAt.getTime() + CLOCK_TOLERANCE_MS;
  const measuredAt = isFuture ? importedAt : reportedAt;
  let timeQuality: Schema<'ReadingTimeQuality'> = 'exact';
  if (isFuture || reportedAt < parseIso(context.enrolledAt)) timeQuality = 'unreliable';
  else if (fields.source === 'device' && !fields.deviceTime) timeQuality = 'estimated';
  const causes = findReadingCauses({ ...fields, pulse: fields.pulse ?? null }, context.thresholds);
  return {
    ...fields,
    date: toIsoDate(measuredAt),
    measuredAt: measuredAt.toISOString(),
    timeQuality,
    isUrgent: causes.length > 0,
    isWaiting: write.isWaiting,
  };
}

/** Returns the rounded mean of `field` on each of `dates`, or null for a date with no value. */
export function computeDailyMeans(
  readings: Schema<'Reading'>[],
  dates: IsoDate[],
  field: ReadingField,
): (number | null)[] {
  return dates.map((date) => {
    const values = readings.flatMap((reading) =>
      reading.date === date ? (reading[field] ?? []) : [],
    );
    if (values.length === 0) return null;
    return Math.round(values.reduce((sum, value) => sum + value) / values.length);
  });
}

/** Returns step totals by date, newest first, with the totals that are still on the phone. */
export function overlayStepTotals(
  stored: Schema<'StepTotal'>[],
  writes: LocalWrite<'/readings/steps'>[],
): Map<IsoDate, number> {
  const totals = new Map(stored.map(({ date, steps }) => [date, steps]));
  for (const { body } of writes) {
    for (const { date, steps } of body.totals) {
      const minimum = date < body.firstSignInDate ? (totals.get(date) ?? 0) : 0;
      totals.set(date, Math.max(steps, minimum));
    }
  }
  return new Map([...totals].sort(([first], [second]) => second.localeCompare(first)));
}
