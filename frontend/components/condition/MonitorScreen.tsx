import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairedMonitor } from '../../services/condition/storedValues';
import { Button, ConfirmSheet, Heading, ListRow, Screen, Skeleton, StackHeader, Text } from '../ui';
import { MonitorPicture } from './MonitorPicture';
import { PairingScreen } from './PairingScreen';
import { useConditionLabels } from './useConditionLabels';

/** The paired monitor, or pairing if there is none. */
export function MonitorScreen() {
  const { t } = useTranslation('condition');
  const { formatMoment } = useConditionLabels();
  const [monitor, setMonitor] = usePairedMonitor();
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <StackHeader title={t('monitor.title')} />;
  if (monitor === null) return <PairingScreen />;
  if (monitor === undefined) {
    return (
      <Screen header={header}>
        <Skeleton />
      </Screen>
    );
  }

  const unpairMonitor = () => {
    setIsConfirming(false);
    setMonitor(null).catch(console.warn);
  };
  const syncStatus = monitor.syncedAt
    ? t('monitor.synced', { moment: formatMoment(monitor.syncedAt) })
    : t('monitor.neverSynced');
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t('measure')}
            icon="heart-pulse"
            onPress={() => router.replace('/readings/measure')}
          />
          <Button
            label={t('monitor.unpair')}
            variant="plain"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <MonitorPicture display="End" />
      <Heading isCentered>{t('monitor.pairedTitle')}</Heading>
      <Text color="textSecondary" isCentered>
        {t('monitor.pairedMessage')}
      </Text>
      <ListRow
        title={t('monitor.model')}
        subtitle={`${t('monitor.serial', { serial: monitor.serial })}\n${syncStatus}`}
        icon="bluetooth-connect"
        tone="success"
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('monitor.unpairTitle')}
        message={t('monitor.unpairMessage')}
        confirmLabel={t('monitor.unpairConfirm')}
        isDestructive
        onConfirm={unpairMonitor}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
