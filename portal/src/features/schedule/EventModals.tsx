import type { Schema } from '@calendula/common';
import { Checkbox, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal } from '../../ui';
import { formatDay } from './dates';
import { EventFields, useEventForm, type EventValues } from './EventFields';
import { useScheduleMutation } from './queries';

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
  const [includesLater, setIncludesLater] = useState(false);
  const form = useEventForm({
    details: event.details,
    date: event.date,
    participantIds: [participantId],
  });
  const mutation = useScheduleMutation(async ({ details, date }: EventValues) => {
    await api.put(EVENT_PATH, {
      path: { participantId, eventId },
      body: { details, date, includesLater },
    });
    return t('eventForm.saved');
  }, onClose);
  return (
    <FormModal
      title={t('eventForm.editTitle')}
      submitLabel={t('common:actions.save')}
      size="lg"
      namespace="schedule"
      mutation={mutation}
      onSubmit={form.onSubmit((values) => mutation.mutate(values))}
      onClose={onClose}
    >
      {participantName && <Text fw={700}>{participantName}</Text>}
      <EventFields form={form} />
      {event.isRepeating && (
        <Checkbox
          label={t('eventForm.includesLater')}
          description={t('eventForm.includesLaterHint')}
          checked={includesLater}
          onChange={() => setIncludesLater(!includesLater)}
        />
      )}
    </FormModal>
  );
}

export function DeleteEventModal({ event, participantName, onClose }: Props) {
  const { t } = useTranslation(['schedule', 'common']);
  const { id: eventId, participantId } = event;
  const [includesLater, setIncludesLater] = useState(false);
  const mutation = useScheduleMutation<void>(async () => {
    await api.delete(EVENT_PATH, { path: { participantId, eventId }, query: { includesLater } });
    return t('deletion.done');
  }, onClose);
  return (
    <FormModal
      title={t('deletion.title')}
      submitLabel={t('common:actions.delete')}
      isDestructive
      namespace="schedule"
      mutation={mutation}
      onSubmit={() => mutation.mutate()}
      onClose={onClose}
    >
      {participantName && <Text fw={700}>{participantName}</Text>}
      <Text style={{ overflowWrap: 'anywhere' }}>
        {t('deletion.message', { title: event.details.title, date: formatDay(event.date) })}
      </Text>
      {event.isRepeating && (
        <Checkbox
          label={t('deletion.includesLater')}
          checked={includesLater}
          onChange={() => setIncludesLater(!includesLater)}
        />
      )}
    </FormModal>
  );
}
