import { formatDate, type Call } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  useCallController,
  useCallOverview,
  useCurrentCall,
  useResolveMissedCall,
  useStartCall,
} from '../../services/call/hooks';
import { Button, Card, IconButton, Notice, RowContent } from '../ui';

/** Leads back to a call that is still open, as after a restart, or to the last missed one. */
export function MissedCallNotice() {
  const { t } = useTranslation('call');
  const controller = useCallController();
  const current = useCurrentCall();
  const overview = useCallOverview().data;
  const activeCall = overview?.openCalls.find(({ status }) => status === 'active');
  if (activeCall) {
    const returnToCall = () => {
      controller.join(activeCall);
      router.navigate('/call');
    };
    return (
      <Notice tone="success" icon="phone-in-talk" message={t('rejoin')} onPress={returnToCall} />
    );
  }
  if (current || !overview?.missedCall) return null;
  return <MissedCallCard call={overview.missedCall} />;
}

function MissedCallCard({ call }: { call: Call }) {
  const { t } = useTranslation('call');
  const getErrorMessage = useErrorMessage();
  const startCall = useStartCall();
  const resolving = useResolveMissedCall();
  return (
    <Card>
      <RowContent
        title={t('missed.title', { name: call.staffName })}
        subtitle={formatDate(call.createdAt, 'dateTime')}
        icon="phone-missed"
        tone="accent"
        trailing={
          <IconButton
            label={t('missed.dismiss')}
            icon="close"
            isDisabled={resolving.isPending}
            onPress={() => resolving.mutate(call.id)}
          />
        }
      />
      {resolving.error && <Notice tone="danger" message={getErrorMessage(resolving.error)} />}
      <Button
        label={t('actions.callBack')}
        icon="phone"
        variant="secondary"
        onPress={() => startCall('voice')}
      />
    </Card>
  );
}
