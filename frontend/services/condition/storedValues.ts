import * as v from 'valibot';
import { useStoredValue } from '../preferences';

const monitorSchema = v.object({
  name: v.string(),
  serial: v.string(),
  syncedAt: v.optional(v.string()),
});

export function usePairedMonitor() {
  return useStoredValue('monitor', monitorSchema);
}

const urgentReadingSchema = v.object({
  values: v.object({ systolic: v.number(), diastolic: v.number(), pulse: v.nullable(v.number()) }),
  /** Absent if the reading was not saved. */
  writeId: v.optional(v.string()),
});

export type UrgentReading = v.InferOutput<typeof urgentReadingSchema>;

/** The reading whose urgent advice the patient has not closed. It outlives a screen and a restart. */
export function useUrgentReading() {
  return useStoredValue('urgentReading', urgentReadingSchema);
}
