import type { IsoDate } from '@calendula/common';
import { Autocomplete, Group, MultiSelect, Radio, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal } from '../../ui';
import { EventFields, useEventForm, type EventForm, type EventValues } from './EventFields';
import { ParticipantSelect } from './ParticipantSelect';
import { useScheduleMutation } from './queries';

const CYCLE_DAYS = Array.from({ length: 42 }, (_, index) => index + 1);

interface Props {
  /** Without it, the form asks for participants. */
  participantId?: string;
  /** Suggestions for limiting a repeating event. */
  regimens?: string[];
  initialDate: IsoDate;
  onClose: () => void;
}

export function AddEventModal({ participantId, regimens = [], initialDate, onClose }: Props) {
  const { t } = useTranslation('schedule');
  const form = useEventForm({
    details: { type: 'visit', title: '', note: '', startTime: '09:00', endTime: '10:00' },
    participantIds: participantId ? [participantId] : [],
    date: initialDate,
  });
  const mutation = useScheduleMutation(async (values: EventValues) => {
    const { participantIds, details, recurrence, date, cycleDays, regimen } = values;
    const timing = recurrence === 'once' ? { date } : { cycleDays: cycleDays.map(Number), regimen };
    const result = await api.post('/schedule', { body: { participantIds, details, ...timing } });
    return t('eventForm.added', { count: result.eventCount });
  }, onClose);
  return (
    <FormModal
      title={t('events.add')}
      submitLabel={t('eventForm.submit')}
      size="lg"
      namespace="schedule"
      mutation={mutation}
      onSubmit={form.onSubmit((values) => mutation.mutate(values))}
      onClose={onClose}
    >
      {!participantId && (
        <ParticipantSelect
          error={form.errors.participantIds}
          onChange={(participantIds) => form.setFieldValue('participantIds', participantIds)}
        />
      )}
      <EventFields form={form}>
        <Radio.Group label={t('eventForm.recurrence')} {...form.getInputProps('recurrence')}>
          <Group mt={4}>
            <Radio value="once" label={t('eventForm.once')} />
            <Radio value="everyCycle" label={t('eventForm.everyCycle')} />
          </Group>
        </Radio.Group>
        {form.values.recurrence === 'everyCycle' && (
          <SeriesFields form={form} regimens={regimens} />
        )}
      </EventFields>
    </FormModal>
  );
}

function SeriesFields({ form, regimens }: { form: EventForm; regimens: string[] }) {
  const { t } = useTranslation('schedule');
  return (
    <div>
      <Group grow align="flex-start">
        <MultiSelect
          label={t('eventForm.cycleDays')}
          placeholder={t('eventForm.addDay')}
          searchable
          data={CYCLE_DAYS.map((day) => ({
            value: String(day),
            label: t('eventForm.day', { day }),
          }))}
          {...form.getInputProps('cycleDays')}
        />
        <Autocomplete
          label={t('eventForm.regimen')}
          placeholder={t('eventForm.everyRegimen')}
          maxLength={80}
          data={regimens}
          {...form.getInputProps('regimen')}
        />
      </Group>
      <Text size="xs" c="dimmed" mt={4}>
        {t('eventForm.seriesHint')}
      </Text>
    </div>
  );
}
