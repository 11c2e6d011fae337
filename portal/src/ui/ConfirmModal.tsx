import { Text } from '@mantine/core';
import type { FlatNamespace } from 'i18next';
import { FormModal } from './FormModal';
import { useSaveForm } from './useSaveForm';

interface Props<Result> {
  title: string;
  message: string;
  submitLabel: string;
  successMessage: string | ((result: Result) => string);
  isDestructive?: boolean;
  namespace: FlatNamespace;
  event: string;
  save: () => Promise<Result>;
  onClose: () => void;
}

export function ConfirmModal<Result>({
  title,
  message,
  submitLabel,
  isDestructive,
  ...options
}: Props<Result>) {
  const { modalProps } = useSaveForm({ ...options, initialValues: {} });
  return (
    <FormModal
      title={title}
      submitLabel={submitLabel}
      isDestructive={isDestructive}
      {...modalProps}
    >
      <Text>{message}</Text>
    </FormModal>
  );
}
