import type { EventIds } from '@calendula/common';
import { Anchor } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { mdiBellRing } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { showBrowserNotification } from '../../services/browserNotification';
import { useTitlePart } from '../../services/documentTitle';
import { useIsInterrupted, useSocketEvent } from '../../services/realtime';
import { Icon } from '../../ui';
import { useOpenAlertCount } from './queries';
import { useAlertChime } from './useAlertChime';

const TOAST_ID = 'alert';
/** The pages that show every open alert, or their count. */
const OVERVIEW_PATHS = ['/patients', '/alerts'];

/** Announces alerts on every page and in the tab's title. */
export function AlertEffects() {
  const { t } = useTranslation(['alerts', 'common']);
  const countQuery = useOpenAlertCount();
  const openCount = countQuery.data;
  const announceAlert = useAlertAnnouncement(openCount);
  const isInterrupted = useIsInterrupted();
  const mayHaveMissedEvents = useRef(false);

  const countText = openCount ? t('openCount', { count: openCount }) : '';
  useTitlePart('status', isInterrupted ? t('common:live.disconnected') : countText);

  useSocketEvent('alert:open', (ids) => announceAlert(t('notification.opened'), ids));
  useSocketEvent('alert:escalated', (ids) => announceAlert(t('notification.escalated'), ids));
  useSocketEvent('disconnect', () => (mayHaveMissedEvents.current = true));
  // The server does not repeat the events that a disconnected socket missed.
  useSocketEvent('connect', () => {
    if (!mayHaveMissedEvents.current) return;
    void countQuery.refetch().then(({ data }) => {
      if (data) announceAlert(t('notification.reconnected'), {});
    });
  });
  return null;
}

/**
 * Returns a function that chimes, and shows a browser notification and a toast in case the system
 * silences that. The text names nobody, since a locked screen may show it.
 */
function useAlertAnnouncement(openCount: number | undefined) {
  const { t } = useTranslation(['alerts', 'common']);
  const navigate = useNavigate();
  const chimeForAlert = useAlertChime(openCount);
  const { pathname } = useLocation();
  const isOverview = OVERVIEW_PATHS.includes(pathname);

  useEffect(() => {
    if (isOverview || openCount === 0) notifications.hide(TOAST_ID);
  }, [isOverview, openCount]);
  useEffect(() => () => void notifications.hide(TOAST_ID), []);

  const openInbox = () => void navigate('/alerts');
  return (title: string, { participantId, alertId }: EventIds) => {
    chimeForAlert(alertId);
    showBrowserNotification(title, { body: t('notification.body') }, openInbox);
    if (isOverview || pathname.startsWith(`/patients/${participantId}`)) return;
    notifications.show({
      id: TOAST_ID,
      color: 'red',
      icon: <Icon path={mdiBellRing} size={18} />,
      bg: 'var(--color-dangerSoft)',
      bd: '2px solid var(--color-danger)',
      // The bottom corner holds a call's controls.
      position: 'top-center',
      title,
      autoClose: false,
      closeButtonProps: { 'aria-label': t('common:actions.close') },
      message: (
        <Anchor
          component="button"
          size="sm"
          fw={700}
          c="inherit"
          underline="always"
          mih={24}
          onClick={openInbox}
        >
          {t('notification.open')}
        </Anchor>
      ),
    });
  };
}
