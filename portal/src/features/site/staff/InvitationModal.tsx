import type { Schema } from '@calendula/common';
import { Radio, Stack, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { FormModal, useRequiredRule, useSaveForm } from '../../../ui';

const ROLES = ['clinician', 'coordinator'] as const;
const EMPTY_INVITATION: Schema<'SiteStaffInvitation'> = { name: '', email: '', role: 'clinician' };

export function InvitationModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('site');
  const requireText = useRequiredRule();
  const { form, modalProps } = useSaveForm({
    namespace: 'site',
    initialValues: EMPTY_INVITATION,
    validate: { name: requireText, email: requireText },
    save: (body) => api.post('/site/staff', { body }),
    event: 'site:changed',
    successMessage: t('staff.invite.done'),
    onClose,
  });
  return (
    <FormModal
      title={t('staff.invite.label')}
      submitLabel={t('staff.invite.submit')}
      {...modalProps}
    >
      <TextInput
        label={t('staff.invite.name')}
        maxLength={120}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('staff.invite.email')}
        type="email"
        maxLength={254}
        autoComplete="off"
        {...form.getInputProps('email')}
      />
      <Radio.Group label={t('staff.invite.role')} {...form.getInputProps('role')}>
        <Stack gap="sm" mt="xs">
          {ROLES.map((role) => (
            <Radio
              key={role}
              value={role}
              label={t(`staff.roles.${role}`)}
              description={t(`staff.invite.roleHints.${role}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
    </FormModal>
  );
}
