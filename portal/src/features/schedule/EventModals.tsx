import type { Schema } from '@calendula/common';
import { Checkbox, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal } from '../../ui';
import { formatDay } from './dates';
import { EventFields, useEventForm } from './EventFields';
import { useScheduleForm } from './useScheduleForm';

const EVENT_PATH = '/participants/{participantId}/events/{eventId}';

interface Props {
  event: Schema<'ScheduledEvent'>;
  /** Names the participant, on a page that lists several. */
  participantName?: string;
  onClose: () => void;
}

export function EditEventModal({ event, participantName, onClose }: Props) {
  const { t } = useTranslation(['schedule', 'common']);
  const { id: eventId, participantId } = event;
  const { form, modalProps } = useEventForm({
    initialValues: { details: event.details, date: event.date, participantIds: [participantId] },
    save: ({ details, date, includesLater }) =>
      api.put(EVENT_PATH, {
        path: { participantId, eventId },
        body: { details, date, includesLater },
      }),
    successMessage: t('eventForm.saved'),
    onClose,
  });
  return (
    <FormModal
      title={t('eventForm.editTitle')}
      submitLabel={t('common:actions.save')}
      size="lg"
      {...modalProps}
    >
      {participantName && <Text fw={700}>{participantName}</Text>}
      <EventFields form={form} />
      {event.isRepeating && (
        <Checkbox
          label={t('eventForm.includesLater')}
          description={t('eventForm.includesLaterHint')}
          {...form.getInputProps('includesLater', { type: 'checkbox' })}
        />
      )}
    </FormModal>
  );
}

export function DeleteEventModal({ event, participantName, onClose }: Props) {
  const { t } = useTranslation(['schedule', 'common']);
  const { id: eventId, participantId } = event;
  const { form, modalProps } = useScheduleForm({
    initialValues: { includesLater: false },
    save: (query) => api.delete(EVENT_PATH, { path: { participantId, eventId }, query }),
    successMessage: t('deletion.done'),
    onClose,
  });
  return (
    <FormModal
      title={t('deletion.title')}
      submitLabel={t('common:actions.delete')}
      isDestructive
      {...modalProps}
      isDirty={false}
    >
      {participantName && <Text fw={700}>{participantName}</Text>}
      <Text style={{ overflowWrap: 'anywhere' }}>
        {t('deletion.message', { title: event.details.title, date: formatDay(event.date) })}
      </Text>
      {event.isRepeating && (
        <Checkbox
          label={t('deletion.includesLater')}
          {...form.getInputProps('includesLater', { type: 'checkbox' })}
        />
      )}
    </FormModal>
  );
}
