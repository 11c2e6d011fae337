import type { IsoDate } from '@calendula/common';
import { Autocomplete, Group, MultiSelect, Radio, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal } from '../../ui';
import { EventFields, useEventForm, type EventForm } from './EventFields';
import { ParticipantSelect } from './ParticipantSelect';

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
  const { form, modalProps } = useEventForm({
    initialValues: {
      details: { type: 'visit', title: '', note: '', startTime: '09:00', endTime: '10:00' },
      participantIds: participantId ? [participantId] : [],
      date: initialDate,
    },
    save: ({ participantIds, details, recurrence, date, cycleDays, regimen }) => {
      const timing =
        recurrence === 'once' ? { date } : { cycleDays: cycleDays.map(Number), regimen };
      return api.post('/schedule', { body: { participantIds, details, ...timing } });
    },
    successMessage: ({ eventCount }) => t('eventForm.added', { count: eventCount }),
    onClose,
  });
  return (
    <FormModal
      title={t('events.add')}
      submitLabel={t('eventForm.submit')}
      size="lg"
      {...modalProps}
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
