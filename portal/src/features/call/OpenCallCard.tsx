import type { Call } from '@calendula/common';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { Icon } from '../../ui';
import classes from './Call.module.css';
import { CallAvatar } from './CallAvatar';
import { MODE_ICONS } from './CallButtons';
import { useCallController } from './hooks';
import { useRingAlert } from './useRingAlert';

/** Removes a ring whose end was not announced, as when the socket is down. */
const MAX_RING_MS = 50_000;

interface Props {
  call: Call;
  isOnCall: boolean;
}

/** A participant's ring, or the user's own call that this tab has not joined, as after a reload. */
export function OpenCallCard({ call, isOnCall }: Props) {
  const { t } = useTranslation('call');
  const controller = useCallController();
  const [isHidden, setIsHidden] = useState(false);
  const isRinging = call.status === 'ringing';
  useRingAlert(isRinging && !isHidden && !isOnCall);
  useEffect(() => {
    if (!isRinging) return;
    api.post('/calls/{callId}/delivery', { path: { callId: call.id } }).catch(console.warn);
    const timer = setTimeout(() => setIsHidden(true), MAX_RING_MS);
    return () => clearTimeout(timer);
  }, [call.id, isRinging]);
  if (isHidden) return null;
  const title = isRinging ? t(`incoming.${call.mode}`) : t('rejoinTitle');
  return (
    <Stack component="section" aria-label={title} className={classes.card} p="md">
      <Group wrap="nowrap" role="alert">
        <CallAvatar name={call.participantName} size={52} />
        <div>
          <Text fw={800} size="lg">
            {call.participantName}
          </Text>
          <Text size="sm" c="dimmed">
            {title} · {call.participantCode}
          </Text>
        </div>
      </Group>
      {isOnCall && <Text size="sm">{t('hangUpFirst')}</Text>}
      <Group grow>
        <Button variant="default" onClick={() => setIsHidden(true)}>
          {t(isRinging ? 'actions.ignore' : 'actions.hide')}
        </Button>
        <Button
          color="green"
          leftSection={<Icon path={MODE_ICONS[call.mode]} />}
          disabled={isOnCall}
          onClick={() => controller.join(call)}
        >
          {t(isRinging ? 'actions.answer' : 'actions.rejoin')}
        </Button>
      </Group>
    </Stack>
  );
}
