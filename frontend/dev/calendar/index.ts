import type { CalendarPorts } from '../../services/calendar/ports';

export function createCalendarStandIns(): CalendarPorts {
  return {};
}
