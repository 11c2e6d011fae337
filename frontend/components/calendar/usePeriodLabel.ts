import { formatDate } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { listEventDates, type CalendarEvent } from '../../utils/calendar';

/** Returns an event's times, such as "10:30 to 11:00", with the dates if it lasts several days. */
export function usePeriodLabel(event: CalendarEvent): string {
  const { t } = useTranslation('calendar');
  const isSingleDay = listEventDates(event).length === 1;
  const formatInstant = (instant: string) => {
    const time = formatDate(instant, 'time');
    return isSingleDay
      ? time
      : t('dateAndTime', { date: formatDate(instant, 'dayMonthShort'), time });
  };
  return t('period', { start: formatInstant(event.start), end: formatInstant(event.end) });
}
