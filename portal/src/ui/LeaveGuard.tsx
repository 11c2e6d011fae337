import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from './Dialog';

/** The navigation state with which an editor leaves after saving. */
export const SAVED_STATE = 'saved';

/** Blocks a navigation, and has the browser ask before a reload, while `isDirty` is true. */
export function useLeaveBlocker(isDirty: boolean) {
  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });
  return useBlocker(
    ({ nextLocation, historyAction }) =>
      isDirty && (nextLocation.state !== SAVED_STATE || String(historyAction) === 'POP'),
  );
}

/** Asks before a navigation or a reload discards unsaved changes. */
export function LeaveGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const blocker = useLeaveBlocker(isDirty);
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title={t('leave.title')} withCloseButton={false} onClose={blocker.reset}>
      <Text>{t('leave.message')}</Text>
      <Group justify="flex-end" mt="lg">
        <Button variant="default" onClick={blocker.reset}>
          {t('leave.stay')}
        </Button>
        <Button color="red" onClick={blocker.proceed}>
          {t('leave.discard')}
        </Button>
      </Group>
    </Dialog>
  );
}
