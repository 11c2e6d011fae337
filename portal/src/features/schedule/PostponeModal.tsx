import { countDays, shiftDate, type IsoDate, type Schema } from '@calendula/common';
import { Alert, Checkbox, Group, Table, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal, QueryView, TableHead } from '../../ui';
import type { CycleModalProps } from './CycleFormModals';
import { formatDay, isValidDate } from './dates';
import { usePostponementPreview } from './queries';
import { useScheduleForm } from './useScheduleForm';

const DEFAULT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 365;

type ScheduledEvent = Schema<'ScheduledEvent'>;

export function PostponeModal({ participantId, cycle, onClose }: CycleModalProps) {
  const { t } = useTranslation('schedule');
  const validateStartDate = (date: IsoDate) =>
    isValidDate(date) && date > cycle.startDate && date <= shiftDate(cycle.startDate, MAX_DAY_COUNT)
      ? null
      : t('postpone.invalidDate', { date: formatDay(cycle.startDate) });
  const [isMovedById, setIsMovedById] = useState<Record<string, boolean>>({});
  // A single trial event, such as an information evening, does not depend on her treatment dates.
  const isMoved = ({ id, isRepeating, details }: ScheduledEvent) =>
    isMovedById[id] ?? (isRepeating || details.type === 'visit');
  const { form, modalProps } = useScheduleForm({
    initialValues: { startDate: shiftDate(cycle.startDate, DEFAULT_DAY_COUNT), reason: '' },
    save: (values): Promise<unknown> =>
      api.post('/participants/{participantId}/cycles/{cycleId}/postponement', {
        path: { participantId, cycleId: cycle.id },
        body: { ...values, fixedEventIds },
      }),
    successMessage: (_, { startDate }) =>
      t('postpone.done', { cycle: cycle.number, date: formatDay(startDate) }),
    onClose,
  });
  const { startDate } = form.values;
  const dateError = validateStartDate(startDate);
  const query = usePostponementPreview(participantId, cycle.id, dateError ? undefined : startDate);
  const fixedEventIds = (query.data?.events ?? [])
    .filter((event) => !isMoved(event))
    .map(({ id }) => id);
  return (
    <FormModal
      title={t('postpone.title', { cycle: cycle.number })}
      submitLabel={
        dateError
          ? t('postpone.action')
          : t('postpone.submit', { count: countDays(cycle.startDate, startDate) })
      }
      size="xl"
      {...modalProps}
      mutation={{
        ...modalProps.mutation,
        isPending: modalProps.mutation.isPending || query.isLoading,
      }}
      // Nothing moves before the preview has shown what would.
      onSubmit={() => query.data && modalProps.onSubmit()}
    >
      <Group align="flex-start">
        <TextInput
          data-autofocus
          type="date"
          w={220}
          label={t('postpone.startDate')}
          min={shiftDate(cycle.startDate, 1)}
          max={shiftDate(cycle.startDate, MAX_DAY_COUNT)}
          {...form.getInputProps('startDate')}
          error={dateError ?? form.errors.startDate}
        />
        <TextInput flex={1} label={t('reason')} maxLength={500} {...form.getInputProps('reason')} />
      </Group>
      {!dateError && (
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
