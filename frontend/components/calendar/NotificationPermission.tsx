import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useStoredReminderSettings } from '../../services/calendar/reminderSettings';
import { PermissionRow } from '../settings/PermissionRow';

export function NotificationPermission() {
  const { t } = useTranslation('calendar');
  const { notifier } = useAdapters();
  const [settings] = useStoredReminderSettings();
  return (
    <PermissionRow
      // Switching a reminder on may prompt, so the row reads the permission again.
      key={JSON.stringify(settings)}
      title={t('permission.title')}
      purpose={t('permission.purpose')}
      icon="bell-outline"
      getState={notifier.getPermission}
    />
  );
}
