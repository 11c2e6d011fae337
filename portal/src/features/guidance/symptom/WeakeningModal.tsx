import type { Schema } from '@calendula/common';
import { Alert, List, Text, Textarea, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { FormModal } from '../../../ui';

interface Props {
  /** The server's sentences, one for each rule that the change weakens. */
  rules: string[];
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (approval: Schema<'CatalogueApproval'>) => void;
  onClose: () => void;
}

export function WeakeningModal({ rules, mutation, onSubmit, onClose }: Props) {
  const { t } = useTranslation(['guidance', 'common']);
  const form = useForm({
    initialValues: { approverName: '', reason: '' },
    validate: {
      approverName: isNotEmpty(t('common:required')),
      reason: isNotEmpty(t('common:required')),
    },
  });
  return (
    <FormModal
      title={t('symptomEditor.weakenTitle')}
      submitLabel={t('symptomEditor.weakenConfirm')}
      isDestructive
      isDirty={form.isDirty()}
      size="lg"
      mutation={mutation}
      namespace="guidance"
      onSubmit={form.onSubmit((approval) => onSubmit(approval))}
      onClose={onClose}
    >
      <Alert color="red">
        <List size="sm">
          {rules.map((rule, index) => (
            <List.Item key={index}>{rule}</List.Item>
          ))}
        </List>
      </Alert>
      <Text size="sm">{t('symptomEditor.weakenText')}</Text>
      <TextInput
        data-autofocus
        label={t('review.approver')}
        maxLength={120}
        {...form.getInputProps('approverName')}
      />
      <Textarea
        label={t('symptomEditor.reason')}
        maxLength={1000}
        autosize
        minRows={2}
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
