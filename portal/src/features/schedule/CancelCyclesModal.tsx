import { List, Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal } from '../../ui';
import type { CycleModalProps } from './CycleFormModals';
import { formatDay } from './dates';
import { useScheduleForm } from './useScheduleForm';

export function CancelCyclesModal({ participantId, cycles, cycle, onClose }: CycleModalProps) {
  const { t } = useTranslation('schedule');
  const cancelled = cycles.filter(({ startDate }) => startDate >= cycle.startDate);
  const count = cancelled.length;
  const { form, modalProps } = useScheduleForm({
    initialValues: { reason: '' },
    save: (body) =>
      api.post('/participants/{participantId}/cycles/{cycleId}/cancellation', {
        path: { participantId, cycleId: cycle.id },
        body,
      }),
    successMessage: t('cancel.done', { count }),
    onClose,
  });
  return (
    <FormModal
      title={t('cancel.title')}
      submitLabel={t('cancel.submit', { count })}
      isDestructive
      {...modalProps}
    >
      <List size="sm">
        {cancelled.map(({ id, number, regimen, startDate }) => (
          <List.Item key={id}>
            {t('cancel.item', { cycle: number, regimen, date: formatDay(startDate) })}
          </List.Item>
        ))}
      </List>
      <Text size="sm" c="dimmed">
        {t('cancel.effect')}
      </Text>
      <TextInput label={t('reason')} maxLength={500} {...form.getInputProps('reason')} />
    </FormModal>
  );
}
