import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../ui';
import { useOpenAlertCount } from './queries';

/** A count that failed to load must not look like zero. */
export function AlertCountBadge() {
  const { t } = useTranslation('alerts');
  const { data: openCount, isError } = useOpenAlertCount();
  if (!isError) return <CountBadge count={openCount} />;
  return <Badge color="red">{t('countUnknown')}</Badge>;
}
