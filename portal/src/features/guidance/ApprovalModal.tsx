import type { Schema } from '@calendula/common';
import { Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { useSiteToday } from '../../services/time';
import { FormModal, useRequiredRule, useSaveForm } from '../../ui';

interface Props {
  items: Schema<'GuidanceReference'>[];
  onClose: () => void;
}

export function ApprovalModal({ items, onClose }: Props) {
  const { t } = useTranslation('guidance');
  const today = useSiteToday();
  const requireText = useRequiredRule();
  const { form, modalProps } = useSaveForm({
    namespace: 'guidance',
    initialValues: { approverName: '', approvedOn: today },
    validate: { approverName: requireText, approvedOn: requireText },
    save: (approval) =>
      api.post('/guidance/approvals', {
        body: { approval, items: items.map(({ id, version }) => ({ id, version })) },
      }),
    event: 'guidance:changed',
    successMessage: t('review.saved'),
    onClose,
  });
  return (
    <FormModal title={t('review.action')} submitLabel={t('review.action')} {...modalProps}>
      <Text size="sm">{t('review.modalText', { count: items.length })}</Text>
      <TextInput
        data-autofocus
        label={t('review.approver')}
        maxLength={120}
        {...form.getInputProps('approverName')}
      />
      <TextInput
        type="date"
        label={t('review.date')}
        max={today}
        {...form.getInputProps('approvedOn')}
      />
    </FormModal>
  );
}
