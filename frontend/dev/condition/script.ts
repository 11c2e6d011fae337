import type { BluetoothProblem } from '../../services/condition/ports';

/** One item in the fake monitor's memory. */
export interface FakeMeasurement {
  /** Null for a failed measurement, which the monitor still sends. */
  values: [systolic: number, diastolic: number, pulse: number] | null;
  /** The monitor's wall clock, such as `2027-01-10T09:30:05`. Null if its clock was unset. */
  localTime: string | null;
}

/** How the stand-ins behave. They read it at each use, so a test may change it at any time. */
export interface ConditionScript {
  bluetoothProblem?: BluetoothProblem;
  needsLocation?: boolean;
  isMonitorAsleep?: boolean;
  /** The monitor's memory. It removes each item that it sends. Defaults to two readings. */
  measurements?: FakeMeasurement[];
  /** The monitor keeps what it sends, and so sends it again. */
  repeatsMeasurements?: boolean;
  /** The link drops after this many indications. */
  dropAfterCount?: number;
  /** The duration of each GATT operation. */
  latencyMs?: number;
  refusesSteps?: boolean;
  /** The health store is not installed, or fails each read. */
  stepProblem?: 'unavailable' | 'failed';
  /** Step totals, starting with today and going back. Null is a day with no data. */
  stepTotals?: (number | null)[];
}

declare global {
  var calendulaCondition: ConditionScript | undefined;
}

export function getScript(): ConditionScript {
  return (globalThis.calendulaCondition ??= {});
}
