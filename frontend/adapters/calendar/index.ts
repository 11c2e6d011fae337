import type { CalendarPorts } from '../../services/calendar/ports';

export function createCalendarAdapters(): CalendarPorts {
  return {};
}
