import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePairedMonitor } from '../../services/condition/storedValues';
import { ListRow } from '../ui';
import { useConditionLabels } from './useConditionLabels';

/** The monitor's row, which leads to pairing or to the paired monitor. */
export function ConditionSettings() {
  const { t } = useTranslation('condition');
  const { formatMoment } = useConditionLabels();
  const [monitor] = usePairedMonitor();
  const pairedStatus = monitor?.syncedAt
    ? t('monitor.synced', { moment: formatMoment(monitor.syncedAt) })
    : t('monitor.paired');
  return (
    <ListRow
      title={t('monitor.rowTitle')}
      subtitle={monitor ? pairedStatus : t('monitor.notPaired')}
      icon={monitor ? 'bluetooth-connect' : 'bluetooth'}
      tone={monitor ? 'success' : 'neutral'}
      onPress={() => router.push('/readings/monitor')}
    />
  );
}
