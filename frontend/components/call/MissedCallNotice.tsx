import { formatDate, type Call } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createStyles } from '../../hooks/useTheme';
import {
  useCallController,
  useCallOverview,
  useCurrentCall,
  useResolveMissedCall,
  useStartCall,
} from '../../services/call/hooks';
import { Button, Card, IconButton, IconCircle, Notice, Text } from '../ui';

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
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const startCall = useStartCall();
  const resolving = useResolveMissedCall();
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle name="phone-missed" tone="accent" />
        <View style={styles.texts}>
          <Text variant="label">{t('missed.title', { name: call.staffName })}</Text>
          <Text variant="caption" color="textSecondary">
            {`${formatDate(call.createdAt, 'dayMonth')}, ${formatDate(call.createdAt, 'time')}`}
          </Text>
        </View>
        <IconButton
          label={t('missed.dismiss')}
          icon="close"
          isDisabled={resolving.isPending}
          onPress={() => resolving.mutate(call.id)}
        />
      </View>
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

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
