import { type Schema } from '@calendula/common';
import { SimpleGrid, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { useSiteToday } from '../../../services/time';
import { FormModal, useRequiredRule } from '../../../ui';
import { useSiteForm } from '../useSiteForm';

interface Props {
  participantId: string;
  /** The absence to edit. Without it, the form records a new one. */
  absence?: Schema<'Absence'>;
  onClose: () => void;
}

export function AbsenceModal({ participantId, absence, onClose }: Props) {
  const { t } = useTranslation('site');
  const requireText = useRequiredRule();
  const today = useSiteToday();
  const { startDate = today, endDate = '', reason = '' } = absence ?? {};
  const { form, modalProps } = useSiteForm({
    initialValues: { startDate, endDate, reason },
    validate: { startDate: requireText, endDate: requireText, reason: requireText },
    save: (body) =>
      absence
        ? api.put('/participants/{participantId}/absences/{absenceId}', {
            path: { participantId, absenceId: absence.id },
            body,
          })
        : api.post('/participants/{participantId}/absences', { path: { participantId }, body }),
    event: 'participant:changed',
    onClose,
  });
  return (
    <FormModal title={t(absence ? 'absences.edit' : 'absences.add')} {...modalProps}>
      <SimpleGrid cols={2}>
        <TextInput
          label={t('absences.startDate')}
          type="date"
          data-autofocus
          {...form.getInputProps('startDate')}
        />
        <TextInput label={t('absences.endDate')} type="date" {...form.getInputProps('endDate')} />
      </SimpleGrid>
      <TextInput
        label={t('reason', { ns: 'common' })}
        placeholder={t('absences.reasonPlaceholder')}
        maxLength={200}
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
