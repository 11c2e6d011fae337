import { formatNumber } from '@calendula/common';
import { SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../services/time';
import { StatTile } from '../../ui';
import { useOpenAlertCount } from '../alerts/queries';
import { useCaseload } from './queries';

/** A figure that is loading or has failed shows a dash, never zero. */
export function CaseloadTiles() {
  const { t } = useTranslation('patients');
  const countQuery = useOpenAlertCount();
  const openCount = countQuery.isError ? undefined : countQuery.data;
  const { data: caseload } = useCaseload();
  const formatOptional = (value: number | undefined, format: (value: number) => string) =>
    value === undefined ? t('noValue') : format(value);
  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }}>
      <StatTile
        value={formatOptional(openCount, formatNumber)}
        label={t('tiles.openAlerts', { count: openCount ?? 0 })}
        isAlarming={Boolean(openCount)}
      />
      <StatTile
        value={formatOptional(caseload?.recordedTodayCount, (count) =>
          t('fraction', {
            part: formatNumber(count),
            total: formatNumber(caseload?.activeCount ?? 0),
          }),
        )}
        label={t('tiles.recordedToday')}
      />
      <StatTile
        value={formatOptional(caseload?.withoutRecordCount, formatNumber)}
        label={t('tiles.withoutRecord')}
      />
      <StatTile
        value={formatOptional(caseload?.medianAcknowledgeSeconds, formatDuration)}
        label={t('tiles.medianTime')}
      />
    </SimpleGrid>
  );
}
