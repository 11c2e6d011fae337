import { formatCallDuration, type CallOutcome, type CurrentCall } from '@calendula/common';
import { Alert, Button, Group } from '@mantine/core';
import { mdiPhoneAlert, mdiPhoneCheck } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon, PhoneLink } from '../../ui';
import { useParticipant } from '../patients/queries';
import { useCallController } from './hooks';

/** After these, nobody still needs to be reached. */
const SETTLED_OUTCOMES: CallOutcome[] = ['ended', 'answeredElsewhere', 'cancelled'];

interface Props {
  current: CurrentCall;
  outcome: CallOutcome;
}

export function CallOutcomePanel({ current, outcome }: Props) {
  const { t } = useTranslation(['call', 'common']);
  const controller = useCallController();
  const { call, mode, connectedAt, finishedAt = 0 } = current;
  const participantId = call?.participantId ?? current.participantId;
  const isSettled = SETTLED_OUTCOMES.includes(outcome);
  const wasUndelivered = outcome === 'noAnswer' && !call?.ringDeliveredAt;
  return (
    <>
      <Alert
        color={isSettled ? 'blue' : outcome === 'failed' ? 'red' : 'yellow'}
        icon={<Icon path={isSettled ? mdiPhoneCheck : mdiPhoneAlert} />}
        title={t(`outcomes.${outcome}.title`)}
      >
        {wasUndelivered ? t('neverDelivered') : t(`outcomes.${outcome}.message`)}
        {connectedAt !== undefined &&
          ` ${t('lasted', { time: formatCallDuration(finishedAt - connectedAt) })}`}
      </Alert>
      {!isSettled && participantId && <ParticipantPhone participantId={participantId} />}
      <Group justify="flex-end">
        <Button variant="default" onClick={controller.dismiss}>
          {t('common:actions.close')}
        </Button>
        {!isSettled && outcome !== 'unavailable' && (
          <Button onClick={() => controller.start(mode, participantId)}>
            {t('actions.callAgain')}
          </Button>
        )}
      </Group>
    </>
  );
}

function ParticipantPhone({ participantId }: { participantId: string }) {
  const { t } = useTranslation('call');
  const participant = useParticipant(participantId).data;
  if (!participant?.phone) return null;
  return (
    <Group gap="xs">
      {t('phoneInstead')}
      <PhoneLink phone={participant.phone} />
    </Group>
  );
}
