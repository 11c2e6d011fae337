import { countDays, formatDate, parseIso, toIsoDate } from '@calendula/common';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useEvents } from '../../services/calendar/events';
import { findNextEvent } from '../../utils/calendar';
import { ListRow, Skeleton } from '../ui';
import { MARKS } from './marks';

const MINUTE_MS = 60_000;

/** Returns the time, and re-renders each minute. */
function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}

export function NextEventCard() {
  const { t } = useTranslation('calendar');
  const { events, query } = useEvents();
  const now = useNow();
  const event = findNextEvent(events, now);

  if (!event) {
    if (query.isPending) return <Skeleton heights={[70]} />;
    const state = query.data ? 'none' : 'failed';
    return (
      <ListRow
        icon="calendar-month-outline"
        title={t(`next.${state}.title`)}
        subtitle={t(`next.${state}.subtitle`)}
        onPress={() => router.navigate('/calendar')}
      />
    );
  }

  const start = parseIso(event.start);
  const formatDay = () => {
    const dayCount = countDays(toIsoDate(now), toIsoDate(start));
    if (dayCount === 0) return t('today');
    if (dayCount === 1) return t('tomorrow');
    return formatDate(start, dayCount < 7 ? 'weekday' : 'dayMonth');
  };
  const time = formatDate(start, 'time');
  return (
    <ListRow
      icon={MARKS[event.type].icon}
      tone={MARKS[event.type].tone}
      title={event.title}
      subtitle={start <= now ? t('next.underWay') : t('next.upcoming', { day: formatDay(), time })}
      onPress={() => router.push(`/event/${event.id}`)}
    />
  );
}
