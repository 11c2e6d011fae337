import { Text, Textarea } from '@mantine/core';
import type { FlatNamespace } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FormModal } from './FormModal';
import { useRequiredRule, useSaveForm } from './useSaveForm';

interface Props {
  title: string;
  /** What the action does, read before confirming it. */
  consequence: string;
  reasonHint?: string;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  namespace: FlatNamespace;
  event: string;
  save: (body: { reason: string }) => Promise<void>;
  onClose: () => void;
}

/** Confirms an audited action, and asks why it is taken. */
export function ReasonModal({
  title,
  consequence,
  reasonHint,
  submitLabel,
  isDestructive,
  ...options
}: Props) {
  const { t } = useTranslation();
  const requireText = useRequiredRule();
  const { form, modalProps } = useSaveForm({
    ...options,
    initialValues: { reason: '' },
    validate: { reason: requireText },
  });
  return (
    <FormModal
      title={title}
      submitLabel={submitLabel}
      isDestructive={isDestructive}
      {...modalProps}
    >
      <Text>{consequence}</Text>
      <Textarea
        label={t('reason')}
        description={reasonHint ?? t('reasonHint')}
        rows={3}
        maxLength={500}
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
