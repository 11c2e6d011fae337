import { Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiBellOffOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRepeatedChime } from '../../services/chime';
import { Icon } from '../../ui';
import { useSessionAnnouncement } from './useSessionAnnouncement';

/** Says that alerts have stopped, and chimes until the user touches the page. */
export function SessionEndedNotice() {
  const { t } = useTranslation('auth', { keyPrefix: 'sessionEnded' });
  const [isSeen, setIsSeen] = useState(false);
  useSessionAnnouncement({ status: t('status'), title: t('title'), message: t('message') });
  useRepeatedChime(!isSeen);
  useWindowEvent('pointerdown', () => setIsSeen(true));
  useWindowEvent('keydown', () => setIsSeen(true));
  return (
    <Group
      role="alert"
      wrap="nowrap"
      w="100%"
      p="lg"
      bdrs="lg"
      bg="var(--grade-3-fill)"
      c="var(--grade-3-text)"
    >
      <Icon path={mdiBellOffOutline} size={40} />
      <div>
        <Text size="lg" fw={800} lh={1.25} mb={4}>
          {t('title')}
        </Text>
        <Text>{t('message')}</Text>
      </div>
    </Group>
  );
}
