import type { EventIds } from '@calendula/common';
import { Anchor } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { showBrowserNotification } from '../../services/browserNotification';
import { useSocketEvent } from '../../services/realtime';

const TOAST_ID = 'alert';
const TOAST_DURATION_MS = 20_000;

/** Announces new and escalated alerts. The text names nobody, since a locked screen may show it. */
export function AlertEffects() {
  const { t } = useTranslation('alerts');
  const navigate = useNavigate();
  const { pathname } = useLocation();

  const openInbox = () => {
    notifications.hide(TOAST_ID);
    void navigate('/alerts');
  };
  const announceAlert = (title: string, { participantId }: EventIds) => {
    if (showBrowserNotification(title, { body: t('notification.body') }, openInbox)) return;
    const isAlertOnScreen =
      ['/patients', '/alerts'].includes(pathname) ||
      pathname.startsWith(`/patients/${participantId}`);
    if (isAlertOnScreen) return;
    notifications.show({
      id: TOAST_ID,
      color: 'red',
      title,
      autoClose: TOAST_DURATION_MS,
      closeButtonProps: { 'aria-label': t('actions.close', { ns: 'common' }) },
      message: (
        <Anchor component="button" size="sm" onClick={openInbox}>
          {t('notification.open')}
        </Anchor>
      ),
    });
  };

  useSocketEvent('alert:open', (ids) => announceAlert(t('notification.opened'), ids));
  useSocketEvent('alert:escalated', (ids) => announceAlert(t('notification.escalated'), ids));
  return null;
}
