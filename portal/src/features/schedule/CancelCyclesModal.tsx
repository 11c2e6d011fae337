import { List, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal } from '../../ui';
import type { CycleModalProps } from './CycleFormModals';
import { formatDay } from './dates';
import { useScheduleMutation } from './queries';

export function CancelCyclesModal({ participantId, cycles, cycle, onClose }: CycleModalProps) {
  const { t } = useTranslation('schedule');
  const [reason, setReason] = useState('');
  const cancelled = cycles.filter(({ startDate }) => startDate >= cycle.startDate);
  const count = cancelled.length;
  const mutation = useScheduleMutation<void>(async () => {
    await api.post('/participants/{participantId}/cycles/{cycleId}/cancellation', {
      path: { participantId, cycleId: cycle.id },
      body: { reason },
    });
    return t('cancel.done', { count });
  }, onClose);
  return (
    <FormModal
      title={t('cancel.title')}
      submitLabel={t('cancel.submit', { count })}
      isDestructive
      namespace="schedule"
      mutation={mutation}
      onSubmit={() => mutation.mutate()}
      onClose={onClose}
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
      <TextInput
        label={t('reason')}
        maxLength={500}
        value={reason}
        onChange={(event) => setReason(event.currentTarget.value)}
      />
    </FormModal>
  );
}
