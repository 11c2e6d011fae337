import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { getMonitorCode } from '../../services/condition/monitorProtocol';
import { useMonitorPairing } from '../../services/condition/useMonitorPairing';
import { Button, Heading, ListRow, LiveText, Notice, Screen, StackHeader, Text } from '../ui';
import { EnterByHandButton } from './EnterByHandButton';
import { InstructionList } from './InstructionList';
import { MonitorActivityScreen } from './MonitorActivityScreen';
import { MonitorPicture } from './MonitorPicture';
import { MonitorProblemScreen } from './MonitorProblemScreen';

const STEP_KEYS = ['place', 'hold', 'find'] as const;

export function PairingScreen() {
  const { t } = useTranslation('condition');
  const { needsLocation } = useAdapters().gattCentral;
  const { state, findMonitors, pairDevice, cancelScan } = useMonitorPairing();
  const header = <StackHeader title={t('pairing.title')} />;
  const startScan = () => void findMonitors();

  switch (state.phase) {
    case 'idle':
      return (
        <Screen
          header={header}
          footer={
            <>
              <Button label={t('pairing.find')} icon="bluetooth" onPress={startScan} />
              <EnterByHandButton />
            </>
          }
        >
          <MonitorPicture display="Pr" emphasis="press" />
          <Heading isCentered>{t('pairing.heading')}</Heading>
          <InstructionList items={STEP_KEYS.map((key) => t(`pairing.steps.${key}`))} />
          <Notice
            icon={needsLocation ? 'map-marker-outline' : 'bluetooth'}
            message={t(needsLocation ? 'pairing.locationPrompt' : 'pairing.bluetoothPrompt')}
          />
        </Screen>
      );
    case 'scanning':
    case 'scanned':
      if (state.devices.length === 0) {
        return (
          <MonitorActivityScreen
            header={header}
            display="Pr"
            title={t('pairing.scanningTitle')}
            message={t('pairing.scanningMessage')}
            onCancel={cancelScan}
          />
        );
      }
      return (
        <Screen
          header={header}
          footer={
            <Button label={t('pairing.searchAgain')} variant="secondary" onPress={startScan} />
          }
        >
          <MonitorPicture display="Pr" emphasis="radio" />
          <LiveText role="heading" variant="heading" isCentered>
            {t('pairing.foundTitle')}
          </LiveText>
          {state.devices.map((device) => (
            <ListRow
              key={device.id}
              title={t('monitor.model')}
              subtitle={t('pairing.deviceCode', { code: getMonitorCode(device.name) })}
              icon="bluetooth"
              tone="highlight"
              onPress={() => void pairDevice(device)}
            />
          ))}
          <Text variant="caption" color="textSecondary" isCentered>
            {t('pairing.foundMessage')}
          </Text>
        </Screen>
      );
    case 'pairing':
      return (
        <MonitorActivityScreen
          header={header}
          display="Pr"
          title={t('pairing.pairingTitle')}
          message={t('pairing.pairingMessage')}
        />
      );
    case 'failed':
      return (
        <MonitorProblemScreen
          header={header}
          problem={state.problem}
          task="pairing"
          onRetry={startScan}
        />
      );
  }
}
