import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { PermissionRow } from '../settings/PermissionRow';

export function CallPermissions() {
  const { t } = useTranslation('call');
  return (
    <PermissionRow
      title={t('microphone.title')}
      purpose={t('microphone.purpose')}
      icon="microphone-outline"
      getState={useAdapters().getMicrophonePermission}
    />
  );
}
