import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../services/permissions';
import { Notice } from '../ui';

/** Says that the phone blocks notifications, and opens its settings. */
export function RefusalNotice() {
  const { t } = useTranslation('calendar');
  return (
    <Notice
      tone="accent"
      icon="bell-off-outline"
      title={t('permission.refusedTitle')}
      message={t('permission.refused')}
      onPress={openSystemSettings}
    />
  );
}
