import { formatDate } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { REPORT_WRITE_PATHS, useReports } from '../../services/report/queries';
import { useQueuedWrites } from '../../services/sync/hooks';
import { Notice } from '../ui';

/** Says when the reports on screen leave out unsent records, or could not be refreshed. */
export function FreshnessNotice() {
  const { t } = useTranslation('report');
  const { isRefetchError, dataUpdatedAt } = useReports();
  const hasUnsentWrites = useQueuedWrites().some(
    ({ status, payload }) => status === 'waiting' && REPORT_WRITE_PATHS.includes(payload.path),
  );
  if (hasUnsentWrites) return <Notice tone="accent" message={t('unsent')} />;
  if (!isRefetchError) return null;
  return (
    <Notice
      tone="accent"
      message={t('cached', { time: formatDate(new Date(dataUpdatedAt), 'dateTime') })}
    />
  );
}
