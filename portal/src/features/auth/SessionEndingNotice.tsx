import { formatDate } from '@calendula/common';
import { Alert, Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiClockAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { countSeconds, useNow } from '../../services/time';
import { Dialog, Icon } from '../../ui';
import { SignInForm } from './SignInForm';
import { useSessionAnnouncement } from './useSessionAnnouncement';

const WARNING_SECONDS = 30 * 60;

/** Warns before the session ends, and starts a new one without leaving the page. */
export function SessionEndingNotice() {
  const { sessionExpiresAt } = useStaff();
  const now = useNow();
  if (!sessionExpiresAt || countSeconds(now, sessionExpiresAt) > WARNING_SECONDS) return null;
  return <ExpiryWarning key={sessionExpiresAt} expiresAt={sessionExpiresAt} />;
}

function ExpiryWarning({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation('auth', { keyPrefix: 'sessionEnding' });
  const { email } = useStaff();
  const [isSigningIn, signInDialog] = useDisclosure();
  const title = t('title', { time: formatDate(expiresAt, 'time') });
  useSessionAnnouncement({ status: t('status'), title, message: t('message') });
  return (
    <Alert color="yellow" icon={<Icon path={mdiClockAlertOutline} />}>
      <Group justify="space-between">
        <div>
          <Text size="sm" fw={700}>
            {title}
          </Text>
          <Text size="sm">{t('message')}</Text>
        </div>
        <Button onClick={signInDialog.open}>{t('action')}</Button>
      </Group>
      {isSigningIn && (
        <Dialog title={t('action')} closeOnClickOutside={false} onClose={signInDialog.close}>
          <SignInForm initialEmail={email} />
        </Dialog>
      )}
    </Alert>
  );
}
