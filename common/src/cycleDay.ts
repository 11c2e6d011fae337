import { countDays, type IsoDate } from './dates';
import type { Schema } from './schemas';

type CyclePeriod = Pick<Schema<'Cycle'>, 'startDate' | 'lengthDays'>;

/**
 * Returns the cycle that contains `date` and its 1-based day, or null between cycles. The server
 * runs the same rule; both are tested with common/testdata/cycle-day.json.
 */
export function getCycleDay<Cycle extends CyclePeriod>(cycles: Cycle[], date: IsoDate) {
  for (const cycle of cycles) {
    const day = countDays(cycle.startDate, date) + 1;
    if (day >= 1 && day <= cycle.lengthDays) return { cycle, day };
  }
  return null;
}
