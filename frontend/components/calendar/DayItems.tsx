import { formatDate } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCycleLabel } from '../../hooks/useCycleLabel';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { CalendarDay, CalendarEvent } from '../../utils/calendar';
import { Heading, ListRow, Text } from '../ui';
import { MARKS } from './marks';
import { usePeriodLabel } from './usePeriodLabel';

const MAX_SYMPTOM_COUNT = 3;

/** A date's heading and its rows. */
export function DayItems({ day }: { day: CalendarDay }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { date, events, startingCycle, hardDay, isRecorded } = day;
  const captions = [date === useToday() && t('today'), useCycleLabel(date)].filter(Boolean);
  return (
    <View style={styles.day}>
      <View style={styles.heading}>
        <Heading variant="label">{formatDate(date, 'weekdayDayMonth')}</Heading>
        <Text variant="caption" color="textSecondary">
          {captions.join(' · ')}
        </Text>
      </View>
      {startingCycle && (
        <ListRow
          icon={MARKS.cycleStart.icon}
          tone={MARKS.cycleStart.tone}
          title={t('day.cycleStarts', { cycle: startingCycle.number })}
          subtitle={t('day.cycleLength', {
            regimen: startingCycle.regimen,
            count: startingCycle.lengthDays,
          })}
        />
      )}
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {hardDay && (
        <ListRow
          icon={MARKS.hardDay.icon}
          tone={MARKS.hardDay.tone}
          title={t('day.hardDay', { day: hardDay.cycleDay })}
          subtitle={t('day.hardDayDetail', {
            symptoms: hardDay.symptomNames.slice(0, MAX_SYMPTOM_COUNT).join(', '),
          })}
        />
      )}
      {isRecorded && (
        <ListRow
          icon="notebook-check-outline"
          tone="highlight"
          title={t('day.record')}
          subtitle={t('day.recordDetail')}
          onPress={() => router.push(`/diary/${date}`)}
        />
      )}
    </View>
  );
}

function EventRow({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation(['calendar', 'common']);
  const captions = [
    usePeriodLabel(event),
    event.isWaiting ? t('common:waitingToSync') : t(`marks.${event.type}`),
  ];
  return (
    <ListRow
      icon={MARKS[event.type].icon}
      tone={MARKS[event.type].tone}
      title={event.title}
      subtitle={captions.join(' · ')}
      onPress={() => router.push(`/event/${event.id}`)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  day: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
}));
