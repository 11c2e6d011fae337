import { Text } from '@mantine/core';
import type { FlatNamespace } from 'i18next';
import type { ReactNode } from 'react';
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
  /** Shown under the message. */
  children?: ReactNode;
}

export function ConfirmModal<Result>({
  title,
  message,
  submitLabel,
  isDestructive,
  children,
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
      {children}
    </FormModal>
  );
}
