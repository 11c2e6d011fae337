import type { Schema } from '@calendula/common';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { FormModal, useRequiredRule, useSaveForm } from '../../ui';

interface Props {
  /** The row to edit. Without it, the form adds one. */
  row?: Schema<'RosterRow'>;
  onClose: () => void;
}

export function RosterRowModal({ row, onClose }: Props) {
  const { t } = useTranslation(['roster', 'common']);
  const requireText = useRequiredRule();
  const { participantCode = '', birthDate = '', name = '', phone = '' } = row ?? {};
  const { form, modalProps } = useSaveForm({
    namespace: 'roster',
    initialValues: { participantCode, birthDate, name, phone },
    validate: { participantCode: requireText, birthDate: requireText },
    save: (body): Promise<unknown> =>
      row
        ? api.put('/roster/{rowId}', { path: { rowId: row.id }, body })
        : api.post('/roster', { body }),
    event: 'site:changed',
    successMessage: t('row.saved'),
    onClose,
  });
  return (
    <FormModal
      title={row ? t('row.edit', { code: participantCode }) : t('row.add')}
      submitLabel={t('common:actions.save')}
      {...modalProps}
    >
      <TextInput
        label={t('columns.code')}
        maxLength={64}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('participantCode')}
      />
      <TextInput label={t('columns.birthDate')} type="date" {...form.getInputProps('birthDate')} />
      <TextInput
        label={t('row.name')}
        description={t('row.contactHint')}
        maxLength={120}
        autoComplete="off"
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('row.phone')}
        type="tel"
        maxLength={32}
        autoComplete="off"
        {...form.getInputProps('phone')}
      />
    </FormModal>
  );
}
