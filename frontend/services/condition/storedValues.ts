import * as z from 'zod/mini';
import { useStoredValue } from '../preferences';

const monitorSchema = z.object({
  name: z.string(),
  serial: z.string(),
  syncedAt: z.optional(z.string()),
});

export function usePairedMonitor() {
  return useStoredValue('monitor', monitorSchema);
}

const urgentReadingSchema = z.object({
  values: z.object({ systolic: z.number(), diastolic: z.number(), pulse: z.nullable(z.number()) }),
  /** Absent if the reading was not saved. */
  writeId: z.optional(z.string()),
});

export type UrgentReading = z.infer<typeof urgentReadingSchema>;

/** The reading whose urgent advice the patient has not closed. It outlives a screen and a restart. */
export function useUrgentReading() {
  return useStoredValue('urgentReading', urgentReadingSchema);
}
