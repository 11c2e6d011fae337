import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../services/notificationPermission';
import { useQueuedWrites } from '../../services/sync/hooks';
import { ListRow } from '../ui';

/** Offers the permission that the notifications about an unsent alert need. It prompts only on a tap. */
export function UnsentReminderOffer() {
  const { t } = useTranslation('sync');
  const { permission, requestPermission } = useNotificationPermission();
  const hasWaitingAlert = useQueuedWrites().some(
    ({ status, payload }) => status === 'waiting' && payload.isAlerting,
  );
  if (!hasWaitingAlert || permission !== 'undetermined') return null;
  return (
    <ListRow
      title={t('reminderOffer.title')}
      subtitle={t('reminderOffer.message')}
      icon="bell-ring-outline"
      tone="accent"
      onPress={() => void requestPermission()}
    />
  );
}
