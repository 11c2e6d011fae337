import { shiftDate, type Schema } from '@calendula/common';
import { Alert, Group, NumberInput, Text, TextInput } from '@mantine/core';
import { isInRange, isNotEmpty, type UseFormReturnType } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { useSiteToday } from '../../services/time';
import { FormModal } from '../../ui';
import { formatDay, getLastDate, isValidDate, MAX_DATE, MIN_DATE } from './dates';
import { useScheduleForm } from './useScheduleForm';

// The limits of CycleBlock in the API.
const LENGTH_RANGE = { min: 7, max: 42 };
const COUNT_RANGE = { min: 1, max: 24 };
const MAX_REGIMEN_LENGTH = 80;

type Block = Schema<'CycleBlock'>;

export interface CycleModalProps {
  participantId: string;
  cycles: Schema<'Cycle'>[];
  cycle: Schema<'Cycle'>;
  onClose: () => void;
}

function useBlockRules() {
  const { t } = useTranslation('schedule');
  return {
    regimen: isNotEmpty(t('cycleForm.regimenMissing')),
    startDate: (value: string) => (isValidDate(value) ? null : t('invalidDate')),
    lengthDays: isInRange(LENGTH_RANGE, t('cycleForm.outOfRange', LENGTH_RANGE)),
    cycleCount: isInRange(COUNT_RANGE, t('cycleForm.outOfRange', COUNT_RANGE)),
  };
}

export function PlanCyclesModal({
  participantId,
  cycles,
  onClose,
}: Omit<CycleModalProps, 'cycle'>) {
  const { t } = useTranslation('schedule');
  const today = useSiteToday();
  const lastCycle = cycles.at(-1);
  const startDate = lastCycle ? shiftDate(getLastDate(lastCycle), 1) : today;
  const { form, modalProps } = useScheduleForm({
    initialValues: { regimen: '', startDate, lengthDays: 21, cycleCount: 4 },
    validate: useBlockRules(),
    save: (body) =>
      api.post('/participants/{participantId}/cycles', { path: { participantId }, body }),
    successMessage: (_, { cycleCount }) => t('cycleForm.planned', { count: cycleCount }),
    onClose,
  });
  return (
    <FormModal title={t('cycles.plan')} submitLabel={t('cycleForm.add')} size="lg" {...modalProps}>
      <BlockFields form={form} hasCount />
    </FormModal>
  );
}

export function EditCycleModal({ participantId, cycle, onClose }: CycleModalProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { regimen, startDate, lengthDays } = cycle;
  const { form, modalProps } = useScheduleForm({
    initialValues: { regimen, startDate, lengthDays, cycleCount: 1 },
    validate: useBlockRules(),
    save: ({ cycleCount, ...body }) =>
      api.put('/participants/{participantId}/cycles/{cycleId}', {
        path: { participantId, cycleId: cycle.id },
        body,
      }),
    successMessage: t('cycleForm.saved'),
    onClose,
  });
  return (
    <FormModal
      title={t('cycleForm.editTitle', { cycle: cycle.number })}
      submitLabel={t('common:actions.save')}
      size="lg"
      {...modalProps}
    >
      <Text size="sm" c="dimmed">
        {t('cycleForm.editHint')}
      </Text>
      <BlockFields form={form} />
    </FormModal>
  );
}

function BlockFields({ form, hasCount }: { form: UseFormReturnType<Block>; hasCount?: boolean }) {
  const { t } = useTranslation('schedule');
  const { startDate, lengthDays, cycleCount } = form.values;
  const isPeriodValid = ['startDate', 'lengthDays', 'cycleCount'].every((name) =>
    form.isValid(name),
  );
  const numberProps = { allowDecimal: false, allowNegative: false, hideControls: true };
  return (
    <>
      <TextInput
        data-autofocus
        label={t('columns.regimen')}
        placeholder={t('cycleForm.regimenExample')}
        maxLength={MAX_REGIMEN_LENGTH}
        {...form.getInputProps('regimen')}
      />
      <Group grow align="flex-start">
        <TextInput
          type="date"
          label={t('columns.firstDay')}
          min={MIN_DATE}
          max={MAX_DATE}
          {...form.getInputProps('startDate')}
        />
        <NumberInput
          label={t('cycleForm.length')}
          {...numberProps}
          {...form.getInputProps('lengthDays')}
        />
        {hasCount && (
          <NumberInput
            label={t('cycleForm.count')}
            {...numberProps}
            {...form.getInputProps('cycleCount')}
          />
        )}
      </Group>
      {isPeriodValid && (
        <Alert role="status">
          {t('cycleForm.summary', {
            count: cycleCount,
            start: formatDay(startDate),
            end: formatDay(getLastDate({ startDate, lengthDays: lengthDays * cycleCount })),
          })}
        </Alert>
      )}
    </>
  );
}
