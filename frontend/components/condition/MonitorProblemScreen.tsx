import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import type { MonitorProblem } from '../../services/condition/monitorProblem';
import { openSystemSettings } from '../../services/permissions';
import { Button, EmptyState, Screen, type IconName } from '../ui';
import { EnterByHandButton } from './EnterByHandButton';
import { InstructionList } from './InstructionList';

const ICONS: Record<MonitorProblem, IconName> = {
  notFound: 'magnify',
  linkFailed: 'link-variant-off',
  bluetoothOff: 'bluetooth-off',
  locationOff: 'map-marker-off-outline',
  permissionDenied: 'lock-outline',
  unsupported: 'bluetooth-off',
};

interface Props {
  header: ReactNode;
  problem: MonitorProblem;
  task: 'pairing' | 'import';
  onRetry: () => void;
}

export function MonitorProblemScreen({ header, problem, task, onRetry }: Props) {
  const { t } = useTranslation(['condition', 'common']);
  const { needsLocation } = useAdapters().gattCentral;
  const textKey = problem === 'permissionDenied' && needsLocation ? 'locationDenied' : problem;
  const helpKeys = [task, 'distance', 'batteries', 'repair'] as const;
  return (
    <Screen
      header={header}
      footer={
        <>
          {problem !== 'unsupported' && (
            <Button label={t('common:actions.retry')} onPress={onRetry} />
          )}
          <EnterByHandButton isPrimary={problem === 'unsupported'} />
        </>
      }
    >
      <EmptyState
        icon={ICONS[problem]}
        title={t(`problems.${textKey}.title`)}
        message={t(`problems.${textKey}.message`)}
      >
        {problem === 'permissionDenied' && (
          <Button
            label={t('common:actions.openSettings')}
            variant="secondary"
            onPress={openSystemSettings}
          />
        )}
      </EmptyState>
      {(problem === 'notFound' || problem === 'linkFailed') && (
        <InstructionList title={t('help.title')} items={helpKeys.map((key) => t(`help.${key}`))} />
      )}
    </Screen>
  );
}
