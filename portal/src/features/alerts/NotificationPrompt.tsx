import { Button, Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNotificationPermission } from '../../services/browserNotification';
import { Icon } from '../../ui';

/** Offers browser notifications, or explains why there are none. */
export function NotificationPrompt() {
  const { t } = useTranslation('alerts');
  const [permission, setPermission] = useState(getNotificationPermission);
  useWindowEvent('focus', () => setPermission(getNotificationPermission()));
  if (permission === 'granted') return null;
  return (
    <Group gap="sm" bg="var(--color-surfaceMuted)" bdrs="lg" px={18} py="sm">
      <Icon path={permission === 'default' ? mdiBellRingOutline : mdiBellOffOutline} />
      <Text size="sm" flex="1 1 260px">
        {t(`notification.${permission}`)}
      </Text>
      {permission === 'default' && (
        <Button
          variant="default"
          onClick={() => void Notification.requestPermission().then(setPermission)}
        >
          {t('notification.enable')}
        </Button>
      )}
    </Group>
  );
}
