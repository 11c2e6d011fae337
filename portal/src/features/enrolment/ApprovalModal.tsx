import { formatDate, type Schema } from '@calendula/common';
import { Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal, useRequiredRule, useSaveForm } from '../../ui';
import { CareTeamField, useCareTeamRule } from '../site/CareTeamField';
import { ContactFields } from '../site/ContactFields';
import { MissingSteps } from '../site/SetupNotice';

interface Props {
  enrolment: Schema<'Enrolment'>;
  onClose: () => void;
}

export function ApprovalModal({ enrolment, onClose }: Props) {
  const { t } = useTranslation('enrolment');
  const { participantId, participantCode: code, name, phone, email, birthDate } = enrolment;
  const requireText = useRequiredRule();
  const validateCareTeam = useCareTeamRule();
  const { form, modalProps } = useSaveForm({
    namespace: 'enrolment',
    initialValues: { name, phone, careTeamIds: [] as string[], reason: '' },
    validate: { name: requireText, phone: requireText, careTeamIds: validateCareTeam },
    save: (body) =>
      api.post('/participants/{participantId}/approval', { path: { participantId }, body }),
    event: 'participant:changed',
    successMessage: t('actions.approve.done', { code }),
    onClose,
  });
  return (
    <FormModal
      title={t('actions.approve.title', { code })}
      submitLabel={t('actions.approve.label')}
      {...modalProps}
    >
      <MissingSteps />
      <Text size="sm">
        {t('actions.approve.check', { email, date: formatDate(birthDate, 'date') })}
      </Text>
      <ContactFields getInputProps={form.getInputProps} />
      <CareTeamField {...form.getInputProps('careTeamIds')} />
      <TextInput
        label={t('actions.approve.note')}
        maxLength={500}
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
