import { ApiError, type Schema } from '@calendula/common';
import { Alert, Box, Group, Radio, SimpleGrid, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal, PhoneLink, showSuccessToast } from '../../ui';
import { AlertOutcome, AlertTitle } from './AlertParts';
import { ALERTS_KEY } from './queries';

type Outcome = Schema<'AlertOutcome'>;

const OUTCOMES: Outcome[] = [
  'advised_by_phone',
  'clinic_visit',
  'sent_to_hospital',
  'already_in_care',
  'not_reached',
  'entered_by_mistake',
  'other',
];

interface Props {
  initialAlert: Schema<'Alert'>;
  onClose: () => void;
}

/**
 * Shows the alert as it was when the dialog opened, and acknowledges that version. A cause that
 * arrives meanwhile is therefore refused by the server and shown, never acknowledged unread.
 */
export function AcknowledgeDialog({ initialAlert, onClose }: Props) {
  const { t } = useTranslation('alerts');
  const queryClient = useQueryClient();
  const [alert, setAlert] = useState(initialAlert);
  const path = { alertId: alert.id };
  const form = useForm<{ outcome: Outcome | null; note: string }>({
    initialValues: { outcome: null, note: '' },
    validate: { outcome: (outcome) => (outcome ? null : t('dialog.outcomeRequired')) },
  });
  const acknowledge = useMutation({
    mutationFn: async (values: { outcome: Outcome; note: string }) => {
      try {
        await api.post('/alerts/{alertId}/acknowledgement', {
          path,
          body: { ...values, alertVersion: alert.version },
        });
      } catch (error) {
        if (error instanceof ApiError && error.status === 409)
          setAlert(await api.get('/alerts/{alertId}', { path }));
        throw error;
      }
    },
    onSuccess: () => {
      showSuccessToast(t('dialog.done'));
      onClose();
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ALERTS_KEY }),
  });
  return (
    <FormModal
      title={t('dialog.title')}
      submitLabel={t('acknowledge')}
      size="lg"
      isDirty={form.isDirty('note')}
      mutation={acknowledge}
      namespace="alerts"
      onSubmit={form.onSubmit(({ outcome, note }) => {
        if (outcome) acknowledge.mutate({ outcome, note });
      })}
      onClose={onClose}
    >
      <Box bg="var(--color-dangerSoft)" bdrs="md" p="sm">
        <AlertTitle alert={alert} />
        <Group gap="0 12px" fz="sm">
          {alert.participant.name} · {alert.participant.participantCode}
          <PhoneLink phone={alert.participant.phone} />
        </Group>
        {alert.acknowledgement && <AlertOutcome acknowledgement={alert.acknowledgement} />}
      </Box>
      <Radio.Group label={t('dialog.outcome')} {...form.getInputProps('outcome')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="xs" my="xs">
          {OUTCOMES.map((outcome) => (
            <Radio key={outcome} value={outcome} label={t(`outcome.${outcome}`)} />
          ))}
        </SimpleGrid>
      </Radio.Group>
      {form.values.outcome === 'not_reached' && (
        <Alert color="yellow">{t('dialog.notReached')}</Alert>
      )}
      <Textarea
        label={t('dialog.note')}
        description={t('dialog.noteHint')}
        rows={3}
        maxLength={2000}
        {...form.getInputProps('note')}
      />
    </FormModal>
  );
}
