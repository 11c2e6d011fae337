import { formatDate } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useReadings, useStepTotals } from '../../services/condition/queries';
import { usePairedMonitor } from '../../services/condition/storedValues';
import { useStepSync } from '../../services/condition/useStepSync';
import { Button, ListRow, Screen, TabHeader } from '../ui';
import { ConditionSettings } from './ConditionSettings';
import { LatestReading } from './LatestReading';
import { StepsCard } from './StepsCard';
import { WeekTrends } from './WeekTrends';

export function ConditionScreen() {
  const { t } = useTranslation('condition');
  const today = useToday();
  const readings = useReadings();
  const stepTotals = useStepTotals();
  const { syncSteps } = useStepSync();
  const [monitor] = usePairedMonitor();
  return (
    <Screen
      isTab
      header={<TabHeader title={t('title')} subtitle={formatDate(today, 'weekdayDayMonth')} />}
      onRefresh={() => Promise.all([readings.refetch(), stepTotals.refetch(), syncSteps()])}
      footer={
        <Button
          label={t('measure')}
          icon="heart-pulse"
          onPress={() => router.push(monitor ? '/readings/measure' : '/readings/monitor')}
        />
      }
    >
      <LatestReading />
      <ListRow
        title={t('enterByHand')}
        icon="pencil-outline"
        tone="accent"
        onPress={() => router.push('/readings/new')}
      />
      <StepsCard />
      <WeekTrends />
      <ListRow
        title={t('history.title')}
        subtitle={t('history.subtitle')}
        icon="history"
        onPress={() => router.push('/readings/history')}
      />
      <ConditionSettings />
    </Screen>
  );
}
