import { type CallOutcome, type CurrentCall } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { useStartCall } from '../../services/call/hooks';
import { openSystemSettings } from '../../services/permissions';
import { UrgentLineRow } from '../help/UrgentLineRow';
import { Button, EmptyState, navigateBack, Screen, type IconName, type Tone } from '../ui';

const MINUTE_MS = 60_000;

type NextStep = 'retry' | 'callBack' | 'openSettings';

const OUTCOMES: Record<CallOutcome, { icon: IconName; tone: Tone; nextStep?: NextStep }> = {
  ended: { icon: 'phone-check', tone: 'success' },
  dropped: { icon: 'wifi-off', tone: 'accent', nextStep: 'callBack' },
  missed: { icon: 'phone-missed', tone: 'accent', nextStep: 'callBack' },
  noAnswer: { icon: 'phone-clock', tone: 'accent', nextStep: 'retry' },
  declined: { icon: 'phone-hangup', tone: 'neutral', nextStep: 'callBack' },
  cancelled: { icon: 'phone-hangup', tone: 'neutral', nextStep: 'retry' },
  answeredElsewhere: { icon: 'cellphone-check', tone: 'neutral' },
  busy: { icon: 'phone-incoming', tone: 'accent', nextStep: 'retry' },
  failed: { icon: 'phone-alert', tone: 'danger', nextStep: 'retry' },
  unavailable: { icon: 'phone-off', tone: 'neutral' },
  microphoneRefused: { icon: 'microphone-off', tone: 'accent', nextStep: 'openSettings' },
};

interface Props {
  current: CurrentCall;
  outcome: CallOutcome;
}

export function CallOutcomeView({ current, outcome }: Props) {
  const { t } = useTranslation(['call', 'common']);
  const startCall = useStartCall();
  const { icon, tone, nextStep } = OUTCOMES[outcome];
  const { call, connectedAt, finishedAt = 0 } = current;
  const message =
    outcome === 'ended' && connectedAt !== undefined
      ? t('spokeFor', {
          name: call?.staffName,
          count: Math.floor((finishedAt - connectedAt) / MINUTE_MS),
        })
      : t(`outcomes.${outcome}.message`);
  const footer = (
    <>
      {nextStep === 'openSettings' && (
        <Button label={t('common:actions.openSettings')} onPress={openSystemSettings} />
      )}
      {(nextStep === 'retry' || nextStep === 'callBack') && (
        <Button
          label={t(`actions.${nextStep}`)}
          icon={current.mode === 'video' ? 'video' : 'phone'}
          onPress={() => startCall(current.mode)}
        />
      )}
      <Button
        label={t(nextStep ? 'common:actions.close' : 'common:actions.done')}
        variant={nextStep ? 'secondary' : 'primary'}
        onPress={navigateBack}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`outcomes.${outcome}.title`)}
        message={message}
      />
      <UrgentLineRow />
    </Screen>
  );
}
