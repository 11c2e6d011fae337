import type { CalendarPorts } from '../../services/calendar/ports';
import { DateTimeDialog } from './DateTimeDialog';
import { createNotifierStandIn, type NotifierScript, type NotifierStandIn } from './notifier';

declare global {
  /** The end-to-end tests set the script before start-up, and read `notifier` afterwards. */
  var calendulaCalendar: (NotifierScript & { notifier?: NotifierStandIn }) | undefined;
}

export function createCalendarStandIns(): CalendarPorts {
  const notifier = createNotifierStandIn(globalThis.calendulaCalendar);
  globalThis.calendulaCalendar = { ...globalThis.calendulaCalendar, notifier };
  return { notifier, DateTimeDialog };
}
