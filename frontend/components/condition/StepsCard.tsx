import { formatNumber } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useStepTotals } from '../../services/condition/queries';
import { useStepSync } from '../../services/condition/useStepSync';
import { Button, Card, Heading, IconCircle, Skeleton, Text } from '../ui';
import { useConditionLabels } from './useConditionLabels';

export function StepsCard() {
  const { t } = useTranslation(['condition', 'common']);
  const styles = useStyles();
  const { formatMoment } = useConditionLabels();
  const { stepSource } = useAdapters();
  const { state, syncSteps, connectSteps } = useStepSync();
  const { data: totals, isWaiting } = useStepTotals();
  const today = useToday();
  const steps = totals?.get(today);
  if (!state) return <Skeleton heights={[96]} />;

  const { status, syncedAt } = state;
  const store = t(`steps.store.${stepSource.store}`);
  const isConnected = status === 'granted' || (status === 'failed' && !!syncedAt);
  const hasCount = isConnected && steps !== undefined;
  const actions = {
    undetermined: { label: t('steps.connect'), onPress: () => void connectSteps() },
    denied: { label: t('steps.openStore', { store }), onPress: stepSource.openSettings },
    failed: { label: t('common:actions.retry'), onPress: () => void syncSteps() },
    granted: undefined,
    unavailable: undefined,
  };
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle name="shoe-print" tone={isConnected ? 'success' : 'neutral'} />
        <View style={styles.texts}>
          <Heading variant="captionStrong" color="textSecondary">
            {t('steps.today')}
          </Heading>
          <Text variant={hasCount ? 'title' : 'heading'}>
            {hasCount
              ? formatNumber(steps)
              : t(isConnected ? 'steps.noData' : 'steps.notConnected')}
          </Text>
          {isConnected && !!syncedAt && (
            <Text variant="caption" color="textSecondary">
              {isWaiting
                ? t('common:waitingToSync')
                : t('steps.synced', { moment: formatMoment(syncedAt) })}
            </Text>
          )}
        </View>
      </View>
      {status !== 'granted' && <Text color="textSecondary">{t(`steps.${status}`, { store })}</Text>}
      {actions[status] && <Button variant="secondary" {...actions[status]} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
