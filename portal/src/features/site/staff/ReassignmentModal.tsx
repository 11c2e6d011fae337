import type { Schema } from '@calendula/common';
import { NativeSelect, Radio, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { FormModal, ReasonInput, useRequiredRule, useSaveForm } from '../../../ui';
import { useSiteStaff } from '../queries';

const MODES = ['cover', 'transfer'] as const;
const EMPTY_REASSIGNMENT: Schema<'CareTeamReassignment'> = {
  toAccountId: '',
  mode: 'cover',
  reason: '',
};

export function ReassignmentModal({
  member,
  onClose,
}: {
  member: Schema<'SiteStaffMember'>;
  onClose: () => void;
}) {
  const { t } = useTranslation('site');
  const { id: accountId, name } = member;
  const colleagues = (useSiteStaff().data ?? [])
    .filter(({ id, role, isActive }) => role === 'clinician' && isActive && id !== accountId)
    .map((colleague) => ({ value: colleague.id, label: colleague.name }));
  const requireText = useRequiredRule();
  const { form, modalProps } = useSaveForm({
    namespace: 'site',
    initialValues: EMPTY_REASSIGNMENT,
    validate: { toAccountId: requireText, reason: requireText },
    save: (body) => api.post('/site/staff/{accountId}/reassignment', { path: { accountId }, body }),
    event: 'participant:changed',
    successMessage: ({ participantCount }) => t('staff.changedCount', { count: participantCount }),
    onClose,
  });
  const prompt = t(colleagues.length > 0 ? 'staff.reassign.choose' : 'staff.reassign.noColleague');
  return (
    <FormModal
      title={t('staff.reassign.title', { name })}
      submitLabel={t('staff.reassign.submit')}
      {...modalProps}
    >
      <NativeSelect
        label={t('staff.reassign.colleague')}
        data={[{ value: '', label: prompt }, ...colleagues]}
        data-autofocus
        {...form.getInputProps('toAccountId')}
      />
      <Radio.Group label={t('staff.reassign.mode')} {...form.getInputProps('mode')}>
        <Stack gap="sm" mt="xs">
          {MODES.map((mode) => (
            <Radio
              key={mode}
              value={mode}
              label={t(`staff.reassign.modes.${mode}.label`)}
              description={t(`staff.reassign.modes.${mode}.hint`, { name })}
            />
          ))}
        </Stack>
      </Radio.Group>
      <ReasonInput {...form.getInputProps('reason')} />
    </FormModal>
  );
}
