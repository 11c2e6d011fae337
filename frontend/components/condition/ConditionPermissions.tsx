import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { PermissionRow } from '../settings/PermissionRow';

export function ConditionPermissions() {
  const { t } = useTranslation('condition');
  const { gattCentral, stepSource } = useAdapters();
  const scanPermission = gattCentral.needsLocation ? 'location' : 'bluetooth';
  return (
    <>
      <PermissionRow
        title={t(`permissions.${scanPermission}`)}
        purpose={t(`permissions.${scanPermission}Purpose`)}
        icon={gattCentral.needsLocation ? 'map-marker-outline' : 'bluetooth'}
        getState={gattCentral.getPermission}
      />
      <PermissionRow
        title={t(`steps.store.${stepSource.store}`)}
        purpose={t('permissions.stepsPurpose')}
        icon="shoe-print"
        getState={stepSource.getPermission}
        openSettings={stepSource.openSettings}
      />
    </>
  );
}
