import { formatCallDuration, type CurrentCall } from '@calendula/common';
import { ActionIcon, Alert, Anchor, Group, Stack, Text } from '@mantine/core';
import { useDisclosure, useInterval } from '@mantine/hooks';
import { mdiArrowCollapse, mdiArrowExpand, mdiCellphoneOff, mdiVideoOffOutline } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon, PhoneLink } from '../../ui';
import classes from './Call.module.css';
import { CallControls } from './CallControls';
import { CallOutcomePanel } from './CallOutcomePanel';
import { CallStage } from './CallStage';

export function CallWindow({ current }: { current: CurrentCall }) {
  const { t } = useTranslation('call');
  const [isExpanded, expansion] = useDisclosure();
  const windowRef = useRef<HTMLElement>(null);
  const { call, phase, mode, outcome, session } = current;
  // The button that started the call is disabled or gone, so the keyboard follows the call.
  useEffect(() => windowRef.current?.focus(), [session]);
  const canExpand = mode === 'video' && !outcome;
  return (
    <section
      ref={windowRef}
      tabIndex={-1}
      aria-label={t('window')}
      className={classes.card}
      data-expanded={isExpanded && canExpand}
    >
      <Stack p="md" gap="sm">
        <Group justify="space-between" wrap="nowrap" align="flex-start">
          <div>
            {call ? (
              <Anchor
                component={Link}
                to={`/patients/${call.participantId}`}
                fw={800}
                size="lg"
                c="inherit"
              >
                {call.participantName}
              </Anchor>
            ) : (
              <Text fw={800} size="lg">
                {t(`mode.${mode}`)}
              </Text>
            )}
            {!outcome && <CallStatus current={current} />}
          </div>
          {canExpand && (
            <ActionIcon
              variant="subtle"
              size="lg"
              aria-label={t(isExpanded ? 'actions.collapse' : 'actions.expand')}
              onClick={expansion.toggle}
            >
              <Icon path={isExpanded ? mdiArrowCollapse : mdiArrowExpand} />
            </ActionIcon>
          )}
        </Group>
        {outcome ? (
          <CallOutcomePanel current={current} outcome={outcome} />
        ) : (
          <>
            <CallStage current={current} />
            {phase === 'outgoing' && call && !call.ringDeliveredAt && (
              <Alert color="yellow" role="status" icon={<Icon path={mdiCellphoneOff} />}>
                <div>{t('undelivered')}</div>
                <PhoneLink phone={call.participantPhone} />
              </Alert>
            )}
            {current.isCameraRefused && (
              <Alert color="yellow" role="status" icon={<Icon path={mdiVideoOffOutline} />}>
                {t('cameraRefused')}
              </Alert>
            )}
            <CallControls current={current} />
          </>
        )}
      </Stack>
    </section>
  );
}

function CallStatus({ current: { call, phase, mode, connectedAt } }: { current: CurrentCall }) {
  const { t } = useTranslation('call');
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), 1000, { autoInvoke: true });
  if (phase === 'active' && connectedAt !== undefined) {
    return (
      <Text role="timer" size="sm" c="dimmed">
        {t(`mode.${mode}`)} · {formatCallDuration(now - connectedAt)}
      </Text>
    );
  }
  return (
    <Text role="status" size="sm" c="dimmed">
      {phase === 'outgoing' && call?.ringDeliveredAt ? t('delivered') : t(`phases.${phase}`)}
    </Text>
  );
}
