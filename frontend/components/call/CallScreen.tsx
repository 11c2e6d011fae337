import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallController, useCallOverview, useCurrentCall } from '../../services/call/hooks';
import { ContactList } from '../help/ContactList';
import { QueryView, Screen, StackHeader, Text } from '../ui';
import { CallOutcomeView } from './CallOutcomeView';
import { CallTeamButtons } from './CallTeamButtons';
import { LiveCallView } from './LiveCallView';
import { MissedCallNotice } from './MissedCallNotice';

export function CallScreen() {
  const controller = useCallController();
  const current = useCurrentCall();
  // The back gesture is ignored during a call, so that a slip cannot hang up or hide a live microphone.
  usePreventRemove(current !== null && !current.outcome, () => undefined);
  useEffect(() => controller.dismiss, [controller]);
  if (!current) return <NoCallView />;
  if (current.outcome) return <CallOutcomeView current={current} outcome={current.outcome} />;
  return <LiveCallView current={current} />;
}

/** What a notification opens once its ring has stopped. */
function NoCallView() {
  const { t } = useTranslation('call');
  return (
    <Screen header={<StackHeader title={t('idle.title')} />}>
      <QueryView query={useCallOverview()} skeletonHeights={[24, 220]}>
        {() => (
          <>
            <Text color="textSecondary">{t('idle.message')}</Text>
            <MissedCallNotice />
            <CallTeamButtons />
          </>
        )}
      </QueryView>
      <ContactList />
    </Screen>
  );
}
