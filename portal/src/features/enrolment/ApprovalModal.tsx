import { formatDate, type Schema } from '@calendula/common';
import { Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal, useRequiredRule, useSaveForm } from '../../ui';
import { CareTeamField, useCareTeamRule } from '../site/CareTeamField';
import { MissingSteps } from '../site/SetupNotice';

interface Props {
  enrolment: Schema<'Enrolment'>;
  onClose: () => void;
}

export function ApprovalModal({ enrolment, onClose }: Props) {
  const { t } = useTranslation(['enrolment', 'site']);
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
      <TextInput
        label={t('site:contact.name')}
        maxLength={120}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('site:contact.phone')}
        description={t('site:contact.phoneHint')}
        type="tel"
        maxLength={32}
        autoComplete="off"
        {...form.getInputProps('phone')}
      />
      <CareTeamField {...form.getInputProps('careTeamIds')} />
      <TextInput
        label={t('actions.approve.note')}
        maxLength={500}
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
