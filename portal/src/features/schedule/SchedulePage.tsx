import { formatDate, shiftDate, type IsoDate, type Schema } from '@calendula/common';
import { ActionIcon, Anchor, Badge, Button, Group, Text, Title } from '@mantine/core';
import { mdiCalendarBlankOutline, mdiChevronLeft, mdiChevronRight, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useStaff } from '../../services/account';
import { useSiteToday } from '../../services/time';
import { EmptyPanel, Icon, PageHeader, Panel, QueryView, ShowMoreButton } from '../../ui';
import { AddEventModal } from './AddEventModal';
import { formatRange } from './dates';
import { EventTable } from './EventTable';
import { useAgenda } from './queries';

const DAY_COUNT = 7;

type Item = Schema<'ScheduleAgendaItem'>;

export function SchedulePage() {
  const { t } = useTranslation(['schedule', 'common']);
  const { timeZone } = useStaff().site;
  const [weekOffset, setWeekOffset] = useState(0);
  const [isAdding, setIsAdding] = useState(false);
  const firstDate = shiftDate(useSiteToday(), weekOffset * DAY_COUNT);
  const lastDate = shiftDate(firstDate, DAY_COUNT - 1);
  const query = useAgenda(firstDate, DAY_COUNT);
  const renderArrow = (label: string, icon: string, step: number) => (
    <ActionIcon
      variant="default"
      size={36}
      aria-label={label}
      onClick={() => setWeekOffset(weekOffset + step)}
    >
      <Icon path={icon} />
    </ActionIcon>
  );
  return (
    <>
      <PageHeader title={t('common:nav.schedule')} subtitle={t('timeZone', { timeZone })}>
        <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setIsAdding(true)}>
          {t('events.add')}
        </Button>
      </PageHeader>
      <Group gap="xs">
        {renderArrow(t('agenda.previous'), mdiChevronLeft, -1)}
        <Button variant="default" onClick={() => setWeekOffset(0)}>
          {t('agenda.today')}
        </Button>
        {renderArrow(t('agenda.next'), mdiChevronRight, 1)}
        <Title order={2} ml="xs" aria-live="polite">
          {formatRange(formatDate(firstDate, 'dayMonthShort'), formatDate(lastDate, 'date'))}
        </Title>
      </Group>
      <QueryView query={query} skeletonHeights={[160, 160]}>
        {({ pages }) => <Agenda items={pages.flatMap(({ items }) => items)} />}
      </QueryView>
      <ShowMoreButton query={query} />
      {isAdding && <AddEventModal initialDate={firstDate} onClose={() => setIsAdding(false)} />}
    </>
  );
}

function Agenda({ items }: { items: Item[] }) {
  const { t } = useTranslation('schedule');
  if (items.length === 0) {
    return (
      <EmptyPanel
        icon={mdiCalendarBlankOutline}
        title={t('agenda.empty')}
        message={t('events.emptyHint')}
      />
    );
  }
  const dates = [...new Set(items.map(({ event }) => event.date))];
  return dates.map((date) => (
    <AgendaDay key={date} date={date} items={items.filter(({ event }) => event.date === date)} />
  ));
}

function AgendaDay({ date, items }: { date: IsoDate; items: Item[] }) {
  const { t } = useTranslation('schedule');
  const isToday = date === useSiteToday();
  const rows = items.map(({ event, participantName, participantCode }) => ({
    event,
    participantName,
    lead: (
      <>
        <Anchor
          component={Link}
          to={`/patients/${event.participantId}/schedule`}
          size="sm"
          fw={700}
        >
          {participantName}
        </Anchor>
        <Text size="xs" c="dimmed">
          {participantCode}
        </Text>
      </>
    ),
  }));
  return (
    <Panel
      title={formatDate(date, 'weekdayDayMonth')}
      aside={isToday && <Badge>{t('agenda.today')}</Badge>}
    >
      <EventTable leadTitle={t('columns.participant')} rows={rows} />
    </Panel>
  );
}
