import { formatNumber } from '@calendula/common';
import { Group, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { hasReversedDates, type Scope } from './scope';

const COUNT_NAMES = ['participantCount', 'entryCount', 'readingCount', 'surveyCount'] as const;

/** What an export of `scope` would hold. */
export function ScopeCounts({ scope }: { scope: Scope }) {
  const { t } = useTranslation('dataExport');
  const isValid = !hasReversedDates(scope);
  const query = useQuery({
    queryKey: ['exports', 'counts', scope],
    queryFn: ({ signal }) => api.get('/exports/counts', { query: scope, config: { signal } }),
    enabled: isValid,
    placeholderData: keepPreviousData,
  });
  if (query.isError) return <Text c="dimmed">{t('counts.failed')}</Text>;
  const counts = isValid ? query.data : undefined;
  return (
    <Group gap="xl" role="status" aria-label={t('counts.title')} aria-busy={query.isFetching}>
      {COUNT_NAMES.map((name) => (
        <div key={name}>
          <Text fz={24} fw={900} lh={1.15}>
            {counts ? formatNumber(counts[name]) : '–'}
          </Text>
          <Text size="sm" c="dimmed">
            {t(`counts.${name}`, { count: counts?.[name] ?? 0 })}
          </Text>
        </div>
      ))}
    </Group>
  );
}
