import type { Schema } from '@calendula/common';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { ConfirmModal, FormModal, ReasonModal } from '../../../ui';
import { useSiteForm } from '../useSiteForm';
import { ReassignmentModal } from './ReassignmentModal';

export type StaffAction =
  'reassign' | 'endCover' | 'rename' | 'resend' | 'deactivate' | 'reactivate';

export interface StaffSelection {
  member: Schema<'SiteStaffMember'>;
  action: StaffAction;
}

const ACTIVATION_PATHS = {
  deactivate: '/site/staff/{accountId}/deactivation',
  reactivate: '/site/staff/{accountId}/reactivation',
} as const;

export function StaffActionModal({
  member,
  action,
  onClose,
}: StaffSelection & { onClose: () => void }) {
  const { t } = useTranslation('site');
  const { name, email } = member;
  const path = { accountId: member.id };
  const sharedProps = {
    submitLabel: t(`staff.${action}.label`),
    namespace: 'site',
    event: 'site:changed',
    onClose,
  } as const;
  switch (action) {
    case 'reassign':
      return <ReassignmentModal member={member} onClose={onClose} />;
    case 'rename':
      return <RenameModal member={member} onClose={onClose} />;
    case 'endCover':
      return (
        <ConfirmModal
          title={t('staff.endCover.title', { name })}
          message={t('staff.endCover.message')}
          save={() => api.delete('/site/staff/{accountId}/cover', { path })}
          successMessage={({ participantCount }) =>
            t('staff.changedCount', { count: participantCount })
          }
          {...sharedProps}
        />
      );
    case 'resend':
      return (
        <ConfirmModal
          title={t('staff.resend.label')}
          message={t('staff.resend.message', { email })}
          save={() => api.post('/site/staff/{accountId}/invitation', { path })}
          successMessage={t('staff.invite.done')}
          {...sharedProps}
        />
      );
    case 'deactivate':
    case 'reactivate':
      return (
        <ReasonModal
          title={t(`staff.${action}.title`, { name })}
          consequence={t(`staff.${action}.consequence`)}
          isDestructive={action === 'deactivate'}
          save={(body) => api.post(ACTIVATION_PATHS[action], { path, body })}
          successMessage={t(`staff.${action}.done`, { name })}
          {...sharedProps}
        />
      );
  }
}

function RenameModal({
  member,
  onClose,
}: {
  member: Schema<'SiteStaffMember'>;
  onClose: () => void;
}) {
  const { t } = useTranslation('site');
  const { form, modalProps } = useSiteForm({
    initialValues: { name: member.name },
    save: (body) => api.put('/site/staff/{accountId}', { path: { accountId: member.id }, body }),
    event: 'site:changed',
    onClose,
  });
  return (
    <FormModal title={t('staff.rename.label')} {...modalProps}>
      <TextInput
        label={t('staff.invite.name')}
        maxLength={120}
        data-autofocus
        {...form.getInputProps('name')}
      />
    </FormModal>
  );
}
