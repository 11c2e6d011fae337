import type { CalendarPorts } from '../../services/calendar/ports';
import { createNotifier } from './notifier';

export function createCalendarAdapters(): CalendarPorts {
  return { notifier: createNotifier() };
}
