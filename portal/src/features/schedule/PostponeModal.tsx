import { countDays, shiftDate, type Schema } from '@calendula/common';
import { Alert, Checkbox, Group, Table, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal, QueryView, TableHead } from '../../ui';
import type { CycleModalProps } from './CycleFormModals';
import { formatDay, isValidDate } from './dates';
import { usePostponementPreview, useScheduleMutation } from './queries';

const DEFAULT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 365;

type ScheduledEvent = Schema<'ScheduledEvent'>;

export function PostponeModal({ participantId, cycle, onClose }: CycleModalProps) {
  const { t } = useTranslation('schedule');
  const [startDate, setStartDate] = useState(shiftDate(cycle.startDate, DEFAULT_DAY_COUNT));
  const [reason, setReason] = useState('');
  const [isMovedById, setIsMovedById] = useState<Record<string, boolean>>({});
  const dayCount = isValidDate(startDate) ? countDays(cycle.startDate, startDate) : 0;
  const isValid = dayCount >= 1 && dayCount <= MAX_DAY_COUNT;
  const query = usePostponementPreview(participantId, cycle.id, isValid ? startDate : undefined);
  // A single trial event, such as an information evening, does not depend on her treatment dates.
  const isMoved = ({ id, isRepeating, details }: ScheduledEvent) =>
    isMovedById[id] ?? (isRepeating || details.type === 'visit');

  const mutation = useScheduleMutation(async (events: ScheduledEvent[]) => {
    const fixedEventIds = events.filter((event) => !isMoved(event)).map(({ id }) => id);
    await api.post('/participants/{participantId}/cycles/{cycleId}/postponement', {
      path: { participantId, cycleId: cycle.id },
      body: { startDate, reason, fixedEventIds },
    });
    return t('postpone.done', { cycle: cycle.number, date: formatDay(startDate) });
  }, onClose);
  return (
    <FormModal
      title={t('postpone.title', { cycle: cycle.number })}
      submitLabel={isValid ? t('postpone.submit', { count: dayCount }) : t('postpone.action')}
      size="xl"
      namespace="schedule"
      mutation={{ isPending: mutation.isPending || query.isLoading, error: mutation.error }}
      onSubmit={() => query.data && mutation.mutate(query.data.events)}
      onClose={onClose}
    >
      <Group align="flex-start">
        <TextInput
          data-autofocus
          type="date"
          w={220}
          label={t('postpone.startDate')}
          min={shiftDate(cycle.startDate, 1)}
          max={shiftDate(cycle.startDate, MAX_DAY_COUNT)}
          value={startDate}
          error={!isValid && t('postpone.invalidDate', { date: formatDay(cycle.startDate) })}
          onChange={(event) => setStartDate(event.currentTarget.value)}
        />
        <TextInput
          flex={1}
          label={t('reason')}
          maxLength={500}
          value={reason}
          onChange={(event) => setReason(event.currentTarget.value)}
        />
      </Group>
      {isValid && (
        <QueryView query={query} skeletonHeights={[200]}>
          {(preview) => (
            <Preview
              preview={preview}
              isMoved={isMoved}
              onToggle={(event) => setIsMovedById({ ...isMovedById, [event.id]: !isMoved(event) })}
            />
          )}
        </QueryView>
      )}
    </FormModal>
  );
}

interface PreviewProps {
  preview: Schema<'CyclePostponementPreview'>;
  isMoved: (event: ScheduledEvent) => boolean;
  onToggle: (event: ScheduledEvent) => void;
}

function Preview({ preview, isMoved, onToggle }: PreviewProps) {
  const { t } = useTranslation('schedule');
  const { cycles, events, dayCount, retaggedEntryCount } = preview;
  return (
    <>
      {retaggedEntryCount > 0 && (
        <Alert color="yellow" role="status">
          {t('postpone.entries', { count: retaggedEntryCount })}
        </Alert>
      )}
      <Table>
        <TableHead columns={[t('postpone.item'), t('postpone.before'), t('postpone.after')]} />
        <Table.Tbody>
          {cycles.map(({ id, number, regimen, startDate }) => (
            <Table.Tr key={id}>
              <Table.Td fw={700}>{`${t('cycles.name', { cycle: number })} · ${regimen}`}</Table.Td>
              <Table.Td c="dimmed">{formatDay(startDate)}</Table.Td>
              <Table.Td fw={700}>{formatDay(shiftDate(startDate, dayCount))}</Table.Td>
            </Table.Tr>
          ))}
          {events.map((event) => (
            <Table.Tr key={event.id}>
              <Table.Td>
                <Checkbox
                  label={event.details.title}
                  checked={isMoved(event)}
                  onChange={() => onToggle(event)}
                />
              </Table.Td>
              <Table.Td c="dimmed">{formatDay(event.date)}</Table.Td>
              <Table.Td>
                {isMoved(event)
                  ? formatDay(shiftDate(event.date, dayCount))
                  : t('postpone.unchanged')}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {events.length > 0 && (
        <Text size="xs" c="dimmed">
          {t('postpone.eventHint')}
        </Text>
      )}
    </>
  );
}
