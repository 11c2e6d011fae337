import { Button, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui';

interface Props {
  title: string;
  note?: string;
  /** Replaces "Edit" with a primary button, for a step that is still to do. */
  actionLabel?: string;
  isReadOnly?: boolean;
  renderModal: (onClose: () => void) => ReactNode;
  children: ReactNode;
}

/** Shows stored values, which stay live, and edits them in a dialog. */
export function EditablePanel({
  title,
  note,
  actionLabel,
  isReadOnly,
  renderModal,
  children,
}: Props) {
  const { t } = useTranslation(['site', 'common']);
  const [isEditing, editor] = useDisclosure();
  const button = (
    <Button
      size="xs"
      variant={actionLabel ? 'filled' : 'default'}
      aria-label={actionLabel ?? t('editSection', { section: title })}
      onClick={editor.open}
    >
      {actionLabel ?? t('common:actions.edit')}
    </Button>
  );
  return (
    <Panel title={title} aside={!isReadOnly && button}>
      <Stack gap="sm">
        {note && (
          <Text size="sm" c="dimmed">
            {note}
          </Text>
        )}
        {children}
      </Stack>
      {isEditing && renderModal(editor.close)}
    </Panel>
  );
}
