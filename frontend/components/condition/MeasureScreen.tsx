import { useTranslation } from 'react-i18next';
import type { PairedMonitor } from '../../services/condition/monitorProtocol';
import { usePairedMonitor } from '../../services/condition/storedValues';
import { useMonitorImport } from '../../services/condition/useMonitorImport';
import { Button, Heading, navigateBack, Notice, Screen, StackHeader } from '../ui';
import { ImportResults } from './ImportResults';
import { InstructionList } from './InstructionList';
import { MonitorActivityScreen } from './MonitorActivityScreen';
import { MonitorPicture } from './MonitorPicture';
import { MonitorProblemScreen } from './MonitorProblemScreen';
import { MonitorScreen } from './MonitorScreen';

const STEP_KEYS = ['rest', 'cuff', 'start'] as const;

export function MeasureScreen() {
  const [monitor] = usePairedMonitor();
  return monitor ? <ImportScreen monitor={monitor} /> : <MonitorScreen />;
}

function ImportScreen({ monitor }: { monitor: PairedMonitor }) {
  const { t } = useTranslation(['condition', 'common']);
  const { state, importReadings, retrySaves, resetImport } = useMonitorImport(monitor);
  const header = <StackHeader title={t('import.title')} />;
  const startImport = () => void importReadings();

  switch (state.phase) {
    case 'idle':
      return (
        <Screen
          header={header}
          footer={<Button label={t('import.start')} icon="bluetooth" onPress={startImport} />}
        >
          <MonitorPicture emphasis="press" />
          <Heading isCentered>{t('import.heading')}</Heading>
          <InstructionList items={STEP_KEYS.map((key) => t(`import.steps.${key}`))} />
        </Screen>
      );
    case 'scanning':
    case 'receiving':
      return (
        <MonitorActivityScreen
          header={header}
          title={t(`import.${state.phase}Title`)}
          message={t(`import.${state.phase}Message`)}
          onCancel={state.phase === 'scanning' ? resetImport : undefined}
        />
      );
    case 'done':
      return (
        <Screen
          header={header}
          footer={
            state.results.some(({ outcome }) => outcome === 'storageFailed') ? (
              <>
                <Notice tone="danger" message={t('common:errors.storage')} />
                <Button
                  label={t('import.retrySave')}
                  onPress={() => void retrySaves(state.results)}
                />
              </>
            ) : (
              <>
                <Button label={t('common:actions.done')} onPress={navigateBack} />
                <Button label={t('import.again')} variant="plain" onPress={resetImport} />
              </>
            )
          }
        >
          <ImportResults results={state.results} />
        </Screen>
      );
    case 'failed':
      return (
        <MonitorProblemScreen
          header={header}
          problem={state.problem}
          task="import"
          onRetry={startImport}
        />
      );
  }
}
