import { formatDate, type Call } from '@calendula/common';
import { Button, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import { mdiPhoneMissed } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api, queryClient } from '../../services/api';
import { ErrorAlert, Icon, Panel, PhoneLink } from '../../ui';
import { CALLS_KEY, useCallHistory, useCallStarter } from './hooks';

export function MissedCallNotice({ participantId }: { participantId: string }) {
  const call = useCallHistory(participantId).data?.pages[0]?.unreturnedCall;
  return call ? <UnreturnedCall call={call} /> : null;
}

function UnreturnedCall({ call }: { call: Call }) {
  const { t } = useTranslation('call');
  const { isAvailable, isBusy, startCall } = useCallStarter(call.participantId);
  const resolving = useMutation({
    mutationFn: () => api.post('/calls/{callId}/resolve', { path: { callId: call.id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CALLS_KEY }),
  });
  return (
    <Panel bg="var(--color-accentSoft)" bd="1px solid var(--color-accent)" data-print="hidden">
      <Stack>
        <Group>
          <ThemeIcon size={44} radius="xl" color="yellow">
            <Icon path={mdiPhoneMissed} size={24} />
          </ThemeIcon>
          <Stack gap={0} flex="1 1 240px">
            <Text fw={700}>{t('unreturned.title')}</Text>
            <Group gap="sm" fz="sm">
              {formatDate(call.createdAt, 'dateTime')}
              <PhoneLink phone={call.participantPhone} />
            </Group>
          </Stack>
          <Button
            variant="default"
            loading={resolving.isPending}
            onClick={() => resolving.mutate()}
          >
            {t('unreturned.resolve')}
          </Button>
          {isAvailable && (
            <Button disabled={isBusy} onClick={() => startCall('voice')}>
              {t('actions.callBack')}
            </Button>
          )}
        </Group>
        <ErrorAlert error={resolving.error} />
      </Stack>
    </Panel>
  );
}
