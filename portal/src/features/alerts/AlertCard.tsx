import { formatDate, type Schema } from '@calendula/common';
import { Anchor, Button, Center, Group, Paper, Stack, Text } from '@mantine/core';
import { mdiAlert, mdiAmbulance, mdiCheck, mdiHeartPulse, mdiThermometerAlert } from '@mdi/js';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { countSeconds, formatDuration } from '../../services/time';
import { Flag, Icon, PhoneLink } from '../../ui';
import { PhotoStrip } from '../patients/PhotoStrip';
import { AlertOutcome, AlertTitle, joinCauses } from './AlertParts';

type Alert = Schema<'Alert'>;

interface Props {
  alert: Alert;
  now: Date;
  /** In the inbox, the name links to the patient's page, and the photos are beside the cause. */
  isInbox?: boolean;
  onAcknowledge: () => void;
}

export function AlertCard({ alert, now, isInbox, onAcknowledge }: Props) {
  const { t } = useTranslation('alerts');
  const { participant, repeatOf, acknowledgement } = alert;
  const isOpen = alert.status === 'open';
  return (
    <Paper
      component="article"
      aria-label={t('cardLabel', {
        urgency: t(`urgency.${alert.urgency}`),
        name: participant.name,
      })}
      radius="lg"
      px={18}
      py="sm"
      bg={isOpen ? 'var(--color-dangerSoft)' : undefined}
      bd={`1px solid var(--color-${isOpen ? 'danger' : 'border'})`}
    >
      <Group gap="sm">
        <Group gap="sm" wrap="nowrap" align="flex-start" flex="1 1 360px">
          <AlertIcon alert={alert} />
          <Stack gap={2} miw={0} flex={1}>
            <AlertTitle alert={alert} />
            <AlertContact participant={participant} isLink={isInbox} />
            <Text fz={14} c="dimmed">
              {describeProgress(t, alert, now)}
            </Text>
            {acknowledgement && <AlertOutcome acknowledgement={acknowledgement} />}
            {repeatOf && (
              <AlertOutcome
                prefix={t(repeatOf.date === alert.date ? 'repeat.sameDay' : 'repeat.dayBefore')}
                acknowledgement={repeatOf.acknowledgement}
              />
            )}
          </Stack>
        </Group>
        {isInbox && (
          <PhotoStrip
            photoIds={alert.photoIds}
            pendingPhotoIds={alert.pendingPhotoIds}
            subject={joinCauses(alert)}
          />
        )}
        {isOpen && (
          <Button
            size="md"
            ml="auto"
            leftSection={<Icon path={mdiCheck} />}
            onClick={onAcknowledge}
          >
            {t('acknowledge')}
          </Button>
        )}
      </Group>
    </Paper>
  );
}

function AlertContact({
  participant,
  isLink,
}: {
  participant: Alert['participant'];
  isLink?: boolean;
}) {
  const { t } = useTranslation('patients');
  const label = `${participant.name} · ${participant.participantCode}`;
  return (
    <Group gap="0 12px" fz="sm">
      {isLink ? (
        <Anchor
          component={Link}
          to={`/patients/${participant.id}`}
          inherit
          c="inherit"
          fw={600}
          underline="always"
          mih={24}
        >
          {label}
        </Anchor>
      ) : (
        <span>{label}</span>
      )}
      <PhoneLink phone={participant.phone} />
      {isLink && participant.status !== 'active' && (
        <Flag tone="neutral">{t(`status.${participant.status}`)}</Flag>
      )}
    </Group>
  );
}

function AlertIcon({ alert }: { alert: Alert }) {
  const grade = alert.urgency === 'emergency' ? 4 : 3;
  const colors =
    alert.status === 'open'
      ? { bg: `var(--grade-${grade}-fill)`, c: `var(--grade-${grade}-text)` }
      : { bg: 'var(--color-successSoft)', c: 'var(--color-success)' };
  return (
    <Center w={44} h={44} mt={4} bdrs="50%" flex="none" {...colors}>
      <Icon path={getIconPath(alert)} size={24} />
    </Center>
  );
}

function getIconPath(alert: Alert): string {
  if (alert.status === 'acknowledged') return mdiCheck;
  if (alert.urgency === 'emergency') return mdiAmbulance;
  if (alert.readingId) return mdiHeartPulse;
  return alert.causes.some(({ key }) => key.endsWith('_temperature'))
    ? mdiThermometerAlert
    : mdiAlert;
}

function describeProgress(t: TFunction<'alerts'>, alert: Alert, now: Date): string {
  const { openedAt, escalatesAt, escalationCount } = alert;
  const parts: string[] = [
    alert.status === 'open'
      ? t('openFor', { duration: formatDuration(countSeconds(openedAt, now)) })
      : t('openedAt', { time: formatDate(openedAt, 'dateTime') }),
  ];
  if (escalationCount > 0) parts.push(t('escalated', { count: escalationCount }));
  if (escalatesAt) {
    const seconds = countSeconds(now, escalatesAt);
    parts.push(
      seconds > 0 ? t('escalatesIn', { duration: formatDuration(seconds) }) : t('escalatesNow'),
    );
  }
  parts.push(
    alert.readingId
      ? t('fromReading')
      : t('fromEntry', { date: formatDate(alert.date, 'dayMonthShort') }),
  );
  return parts.join(' · ');
}
