import { Button, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { FlatNamespace } from 'i18next';
import type { FormEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { ErrorAlert } from './ErrorAlert';
import { LeaveGuard } from './LeaveGuard';

interface Props {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** While true, closing the dialog or leaving the page asks first. */
  isDirty?: boolean;
  size?: string;
  mutation: { isPending: boolean; error: Error | null };
  /** Where the wording of the mutation's errors is. */
  namespace: FlatNamespace;
  onSubmit: (event: FormEvent<HTMLFormElement>) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around one form. Mount it to open it, so that each opening starts with fresh values. */
export function FormModal(props: Props) {
  const {
    title,
    submitLabel,
    isDestructive,
    isDirty,
    size,
    mutation,
    namespace,
    onSubmit,
    onClose,
  } = props;
  const { t } = useTranslation();
  const [isConfirmingDiscard, discardDialog] = useDisclosure();
  const requestClose = isDirty ? discardDialog.open : onClose;
  const submitForm = (event: FormEvent<HTMLFormElement>) => {
    event.preventDefault();
    onSubmit(event);
  };
  return (
    <Dialog title={title} size={size} onClose={requestClose} closeOnClickOutside={false}>
      <form noValidate onSubmit={submitForm}>
        <Stack>
          {props.children}
          <ErrorAlert error={mutation.error} namespace={namespace} />
          <Group justify="flex-end">
            <Button variant="default" onClick={requestClose}>
              {t('actions.cancel')}
            </Button>
            <Button
              type="submit"
              color={isDestructive ? 'red' : undefined}
              loading={mutation.isPending}
            >
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
      {isConfirmingDiscard && <DiscardDialog onDiscard={onClose} onClose={discardDialog.close} />}
      {isDirty && <LeaveGuard />}
    </Dialog>
  );
}
