import type { IsoDate } from '@calendula/common';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useCycles } from '../../services/calendar/cycles';
import { useEvents, useRecordedDates } from '../../services/calendar/events';
import { useHardDays } from '../../services/report/pattern';
import { buildCalendarDays, parseDateParameter } from '../../utils/calendar';
import { IconButton, Notice, QueryView, Screen, SegmentedControl, TabHeader } from '../ui';
import { ListView } from './ListView';
import { MonthView } from './MonthView';

const VIEWS = ['month', 'list'] as const;

export function CalendarScreen() {
  const { t } = useTranslation(['calendar', 'common']);
  const queryClient = useQueryClient();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const { events, query } = useEvents();
  const { data: cycles } = useCycles();
  const recordedDates = useRecordedDates();
  const hardDays = useHardDays();
  const days = useMemo(
    () => buildCalendarDays({ events, cycles: cycles ?? [], recordedDates, hardDays }),
    [events, cycles, recordedDates, hardDays],
  );

  // Today is stored as no date, so that the selection follows it past midnight.
  const selectedDate = parseDateParameter(useLocalSearchParams().date) ?? today;
  const selectDate = (date: IsoDate) => router.setParams({ date: date === today ? '' : date });
  const addPlan = () => router.push(`/event/new?date=${view === 'month' ? selectedDate : today}`);
  const refreshData = () => queryClient.invalidateQueries();

  const hasEvents = events.length > 0;
  const isLoaded = query.data !== undefined || hasEvents;
  const isList = isLoaded && view === 'list';
  const controls = (
    <>
      <SegmentedControl
        label={t('views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {query.isError && <Notice tone="accent" message={t('outOfDate')} />}
    </>
  );
  const actions = (
    <>
      {view === 'month' && selectedDate !== today && (
        <IconButton
          label={t('month.showToday')}
          icon="calendar-today"
          isOutlined
          onPress={() => selectDate(today)}
        />
      )}
      <IconButton label={t('add')} icon="plus" isOutlined onPress={addPlan} />
    </>
  );
  return (
    <Screen
      isTab
      isScrollable={!isList}
      header={<TabHeader title={t('common:tabs.calendar')} action={actions} />}
      onRefresh={refreshData}
    >
      <QueryView
        query={{ data: isLoaded ? days : undefined, error: query.error, refetch: refreshData }}
        skeletonHeights={[52, 360, 64]}
      >
        {() =>
          isList ? (
            <ListView
              days={days}
              hasEvents={hasEvents}
              header={controls}
              onAdd={addPlan}
              onRefresh={refreshData}
            />
          ) : (
            <>
              {controls}
              <MonthView
                days={days}
                hasEvents={hasEvents}
                selectedDate={selectedDate}
                onSelect={selectDate}
                onAdd={addPlan}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
