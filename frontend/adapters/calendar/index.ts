import type { CalendarPorts } from '../../services/calendar/ports';
import { DateTimeDialog } from './DateTimeDialog';
import { createNotifier } from './notifier';

export function createCalendarAdapters(): CalendarPorts {
  return { notifier: createNotifier(), DateTimeDialog };
}
