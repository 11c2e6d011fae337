import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';
import { useSyncSummary } from './useSyncSummary';

/** Tells the patient, on Today, that her care team is missing something. */
export function SyncNotice() {
  const { t } = useTranslation('sync');
  const { waitingCount, refusedCount, hasUnsentAlert } = useSyncSummary();
  const openDetails = () => router.push('/sync');
  if (hasUnsentAlert) {
    return (
      <Notice
        tone="danger"
        icon="cloud-off-outline"
        title={t('notice.alertTitle')}
        message={t('notice.alert')}
        onPress={openDetails}
      />
    );
  }
  if (refusedCount > 0) {
    return (
      <Notice
        tone="danger"
        title={t('notice.refusedTitle')}
        message={t('notice.refused', { count: refusedCount })}
        onPress={openDetails}
      />
    );
  }
  if (waitingCount === 0) return null;
  return (
    <Notice
      tone="accent"
      title={t('notice.waitingTitle')}
      message={t('notice.waiting', { count: waitingCount })}
      onPress={openDetails}
    />
  );
}
