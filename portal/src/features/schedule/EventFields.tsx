import type { IsoDate, Schema } from '@calendula/common';
import { Group, Radio, Text, Textarea, TextInput } from '@mantine/core';
import { isNotEmpty, type UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import type { SaveFormOptions } from '../../ui';
import { formatDay, isValidDate, MAX_DATE, MIN_DATE } from './dates';
import { useScheduleForm } from './useScheduleForm';

type EventValues = {
  details: Schema<'ScheduledEventDetails'>;
  participantIds: string[];
  recurrence: 'once' | 'everyCycle';
  date: IsoDate;
  cycleDays: string[];
  regimen: string;
  includesLater: boolean;
};

export type EventForm = UseFormReturnType<EventValues>;

interface EventFormOptions<Result> extends Pick<
  SaveFormOptions<EventValues, Result>,
  'save' | 'successMessage' | 'onClose'
> {
  initialValues: Pick<EventValues, 'details' | 'participantIds' | 'date'>;
}

export function useEventForm<Result>({ initialValues, ...options }: EventFormOptions<Result>) {
  const { t } = useTranslation('schedule');
  return useScheduleForm<EventValues, Result>({
    ...options,
    initialValues: {
      recurrence: 'once',
      cycleDays: ['1'],
      regimen: '',
      includesLater: false,
      ...initialValues,
    },
    validate: {
      details: {
        title: isNotEmpty(t('eventForm.titleMissing')),
        startTime: isNotEmpty(t('eventForm.timeMissing')),
        endTime: (endTime, { details }) =>
          endTime > details.startTime ? null : t('errors.end_before_start'),
      },
      participantIds: isNotEmpty(t('eventForm.participantsMissing')),
      date: (date, { recurrence }) =>
        recurrence === 'once' && !isValidDate(date) ? t('invalidDate') : null,
      cycleDays: (days, { recurrence }) =>
        recurrence === 'everyCycle' && days.length === 0 ? t('eventForm.daysMissing') : null,
    },
  });
}

/** The fields that adding and editing share. `children` go between the title and the times. */
export function EventFields({ form, children }: { form: EventForm; children?: ReactNode }) {
  const { t } = useTranslation('schedule');
  const { timeZone } = useStaff().site;
  return (
    <>
      <Radio.Group label={t('columns.type')} {...form.getInputProps('details.type')}>
        <Group mt={4}>
          <Radio value="visit" label={t('types.visit')} />
          <Radio value="trial" label={t('types.trial')} />
        </Group>
      </Radio.Group>
      <TextInput
        label={t('eventForm.title')}
        placeholder={t('eventForm.titleExample')}
        maxLength={120}
        {...form.getInputProps('details.title')}
      />
      {children}
      <div>
        <Group grow align="flex-start">
          {form.values.recurrence === 'once' && (
            <TextInput
              type="date"
              label={t('columns.date')}
              description={isValidDate(form.values.date) && formatDay(form.values.date)}
              inputWrapperOrder={['label', 'input', 'description', 'error']}
              min={MIN_DATE}
              max={MAX_DATE}
              {...form.getInputProps('date')}
            />
          )}
          <TextInput
            type="time"
            label={t('eventForm.startTime')}
            {...form.getInputProps('details.startTime')}
          />
          <TextInput
            type="time"
            label={t('eventForm.endTime')}
            {...form.getInputProps('details.endTime')}
          />
        </Group>
        <Text size="xs" c="dimmed" mt={4}>
          {t('timeZone', { timeZone })}
        </Text>
      </div>
      <Textarea
        label={t('eventForm.note')}
        placeholder={t('eventForm.noteExample')}
        maxLength={2000}
        rows={2}
        resize="vertical"
        {...form.getInputProps('details.note')}
      />
    </>
  );
}
