import { formatDate, type Schema } from '@calendula/common';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/AccountContext';
import { overlayEvents } from '../../utils/calendar';
import { useDiary } from '../record/queries';
import { useEnqueueWrite, useLocalWrites } from '../sync/hooks';

/** Returns all events by start, including the personal ones that are still on the phone. */
export function useEvents() {
  const api = useApi();
  const query = useQuery({
    queryKey: ['events'],
    queryFn: () => api.get('/events'),
    meta: { refetchOn: ['schedule:changed', '/events'] },
  });
  const writes = useLocalWrites('/events');
  const events = useMemo(() => overlayEvents(query.data ?? [], writes), [query.data, writes]);
  return { events, query };
}

/** Returns every date that has an entry, on the server or on the phone. */
export function useRecordedDates() {
  const api = useApi();
  const { data: storedDates } = useQuery({
    queryKey: ['recordedDates'],
    queryFn: () => api.get('/recorded-dates'),
    meta: { refetchOn: ['/entries'] },
  });
  const { entries } = useDiary();
  return useMemo(
    () => new Set([...(storedDates ?? []), ...entries.keys()]),
    [storedDates, entries],
  );
}

type Content = Schema<'PersonalEventContent'>;

/** Returns functions that queue a change to a personal event. They reject if the disk write fails. */
export function usePersonalEventWrites() {
  const { t } = useTranslation('calendar');
  const enqueueWrite = useEnqueueWrite();
  const describeWrite = (eventId: string, { title, start, note }: Content) => ({
    path: '/events' as const,
    resourceKey: `event/${eventId}`,
    summary: [title, formatDate(start, 'dateTime'), note].filter(Boolean).join('\n'),
  });
  return {
    saveEvent: (eventId: string, content: Content) =>
      enqueueWrite({
        ...describeWrite(eventId, content),
        title: t('writes.save'),
        body: { eventId, content },
      }),
    deleteEvent: (event: Schema<'CalendarEvent'>) =>
      enqueueWrite({
        ...describeWrite(event.id, event),
        title: t('writes.delete'),
        body: { eventId: event.id },
      }),
  };
}
