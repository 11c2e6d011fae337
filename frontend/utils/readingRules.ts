import type { Schema } from '@calendula/common';

/** One measurement. Pressures are in mmHg, and `pulse` is null if it is unknown. */
export interface ReadingValues {
  systolic: number;
  diastolic: number;
  pulse: number | null;
}

export type ReadingField = keyof ReadingValues;

export const READING_FIELDS = ['systolic', 'diastolic', 'pulse'] as const;

export const VALID_RANGES = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
};

/** A lower value is a number with a digit missing, not a measurement. */
const MIN_PLAUSIBLE_VALUE = 20;

export type ReadingValidation =
  | { ok: true }
  | { ok: false; reason: 'out_of_range' | 'systolic_not_above_diastolic'; field: ReadingField };

/** common/testdata/readings.json holds the cases that this rule shares with the server. */
export function validateReading(values: ReadingValues): ReadingValidation {
  const field = READING_FIELDS.find((name) => {
    const value = values[name];
    return value != null && !(value >= VALID_RANGES[name].min && value <= VALID_RANGES[name].max);
  });
  if (field) return { ok: false, reason: 'out_of_range', field };
  if (values.systolic <= values.diastolic) {
    return { ok: false, reason: 'systolic_not_above_diastolic', field: 'systolic' };
  }
  return { ok: true };
}

export type ReadingCause = 'pressure:high' | 'pressure:low' | 'pulse:high';

type Thresholds = Pick<
  Schema<'AlertThresholds'>,
  'highSystolic' | 'highDiastolic' | 'lowSystolic' | 'highPulse'
>;

export function findReadingCauses(values: ReadingValues, thresholds: Thresholds): ReadingCause[] {
  const { systolic, diastolic, pulse } = values;
  const causes: ReadingCause[] = [];
  if (systolic >= thresholds.highSystolic || diastolic >= thresholds.highDiastolic) {
    causes.push('pressure:high');
  }
  if (systolic <= thresholds.lowSystolic) causes.push('pressure:low');
  if (pulse != null && pulse >= thresholds.highPulse) causes.push('pulse:high');
  return causes;
}

/** True at a site threshold, and for a plausible measurement beyond the valid range. */
export function needsUrgentAdvice(values: ReadingValues, thresholds: Thresholds): boolean {
  if (validateReading(values).ok) return findReadingCauses(values, thresholds).length > 0;
  const { systolic, diastolic, pulse } = values;
  return systolic > diastolic && Math.min(diastolic, pulse ?? Infinity) >= MIN_PLAUSIBLE_VALUE;
}
