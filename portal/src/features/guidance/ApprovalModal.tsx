import { type Schema } from '@calendula/common';
import { Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { useSiteToday } from '../../services/time';
import { FormModal } from '../../ui';
import { useLibraryMutation } from './queries';

interface Props {
  items: Schema<'GuidanceReference'>[];
  onClose: () => void;
}

export function ApprovalModal({ items, onClose }: Props) {
  const { t } = useTranslation(['guidance', 'common']);
  const today = useSiteToday();
  const form = useForm({
    initialValues: { approverName: '', approvedOn: today },
    validate: {
      approverName: isNotEmpty(t('common:required')),
      approvedOn: isNotEmpty(t('common:required')),
    },
  });
  const approving = useLibraryMutation(
    (approval: Schema<'GuidanceApproval'>) =>
      api.post('/guidance/approvals', {
        body: { approval, items: items.map(({ id, version }) => ({ id, version })) },
      }),
    () => t('review.saved'),
  );
  return (
    <FormModal
      title={t('review.action')}
      submitLabel={t('review.action')}
      mutation={approving}
      namespace="guidance"
      onSubmit={form.onSubmit((approval) => approving.mutate(approval, { onSuccess: onClose }))}
      onClose={onClose}
    >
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
