import { getCycleDay, type Schema } from '@calendula/common';
import { Button, Group, SegmentedControl, Text } from '@mantine/core';
import { mdiCalendarBlankOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { useSiteToday } from '../../services/time';
import { EmptyState, Icon, Panel, QueryView } from '../../ui';
import { AddEventModal } from './AddEventModal';
import { formatDay } from './dates';
import { EventTable } from './EventTable';
import { useParticipantCycles, useScheduledEvents } from './queries';

const PERIODS = ['upcoming', 'past'] as const;

export function ScheduleTab({ participantId }: { participantId: string }) {
  const { t } = useTranslation(['schedule', 'common']);
  const { timeZone } = useStaff().site;
  const today = useSiteToday();
  const query = useScheduledEvents(participantId);
  const cycles = useParticipantCycles(participantId).data ?? [];
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const [isAdding, setIsAdding] = useState(false);

  const events = query.data ?? [];
  const shownEvents =
    period === 'past'
      ? events.filter(({ date }) => date < today).reverse()
      : events.filter(({ date }) => date >= today);
  const buildRow = (event: Schema<'ScheduledEvent'>) => {
    const position = getCycleDay(cycles, event.date);
    const lead = (
      <>
        {formatDay(event.date)}
        <Text size="xs" c="dimmed">
          {position && t('common:cycleDay', { cycle: position.cycle.number, day: position.day })}
        </Text>
      </>
    );
    return { event, lead };
  };
  const controls = (
    <Group gap="sm">
      <SegmentedControl
        aria-label={t('events.period')}
        data={PERIODS.map((value) => ({ value, label: t(`events.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setIsAdding(true)}>
        {t('events.add')}
      </Button>
    </Group>
  );
  return (
    <Panel title={t('events.title')} aside={controls}>
      <QueryView query={query} skeletonHeights={[240]}>
        {() =>
          shownEvents.length === 0 ? (
            <EmptyState
              icon={mdiCalendarBlankOutline}
              title={t(`events.empty.${period}`)}
              message={t('events.emptyHint')}
            />
          ) : (
            <EventTable leadTitle={t('columns.date')} rows={shownEvents.map(buildRow)} />
          )
        }
      </QueryView>
      <Text size="xs" c="dimmed" mt="sm">
        {t('timeZone', { timeZone })} {t('events.privacy')}
      </Text>
      {isAdding && (
        <AddEventModal
          participantId={participantId}
          regimens={[...new Set(cycles.map(({ regimen }) => regimen))]}
          initialDate={today}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Panel>
  );
}
