import { Button, Text } from '@mantine/core';
import { mdiHistory, mdiRefresh, mdiTrayArrowDown } from '@mdi/js';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { api } from '../../services/api';
import { EmptyPanel, ErrorAlert, Icon, PageHeader, QueryView, ShowMoreButton } from '../../ui';
import { DownloadStatus } from '../export/DownloadStatus';
import { hasReversedDates } from '../export/scope';
import { useDownload } from '../export/useDownload';
import { AuditFilterBar } from './AuditFilterBar';
import { AuditTable } from './AuditTable';
import { isFiltered, type AuditFilter } from './filter';

type EventsQuery = ReturnType<typeof useAuditEvents>;

function useAuditEvents(filter: AuditFilter) {
  return useInfiniteQuery({
    queryKey: ['audit', 'events', filter],
    queryFn: ({ pageParam }) =>
      api.get('/audit/events', { query: { ...filter, before: pageParam } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextBefore,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: !hasReversedDates(filter),
    // Rows must not move while someone is reading them.
    refetchOnWindowFocus: false,
  });
}

export function AuditPage() {
  const { t } = useTranslation('audit');
  const { timeZone } = useStaff().site;
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useAuditEvents(filter);
  const download = useDownload((config) =>
    api.get('/exports/audit-trail', { query: filter, config }),
  );
  const isValid = !hasReversedDates(filter);
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle', { timeZone })}>
        {isFiltered(filter) && (
          <Button variant="subtle" onClick={() => setFilter({})}>
            {t('filters.clear')}
          </Button>
        )}
        <Button
          variant="default"
          leftSection={<Icon path={mdiRefresh} />}
          disabled={!isValid}
          onClick={() => void query.refetch()}
        >
          {t('refresh')}
        </Button>
        <Button
          leftSection={<Icon path={mdiTrayArrowDown} />}
          disabled={!isValid || download.isPending}
          onClick={download.start}
        >
          {t('export')}
        </Button>
      </PageHeader>
      <DownloadStatus download={download} />
      <AuditFilterBar filter={filter} onChange={(change) => setFilter({ ...filter, ...change })} />
      {isValid && <EventList query={query} />}
    </>
  );
}

function EventList({ query }: { query: EventsQuery }) {
  const { t } = useTranslation('audit');
  // A failed next page is reported beside its button, where the reader is.
  const nextPageError = query.isFetchNextPageError ? query.error : null;
  return (
    <QueryView
      query={{
        data: query.data,
        error: nextPageError ? null : query.error,
        refetch: query.refetch,
      }}
      skeletonHeights={[56, 56, 56, 56]}
    >
      {(events) =>
        events.length === 0 ? (
          <EmptyPanel icon={mdiHistory} title={t('empty.title')} message={t('empty.message')} />
        ) : (
          <>
            <AuditTable events={events} />
            <ErrorAlert error={nextPageError} />
            <ShowMoreButton query={query} />
            {!query.hasNextPage && (
              <Text size="sm" c="dimmed" ta="center">
                {t('end', { count: events.length })}
              </Text>
            )}
          </>
        )
      }
    </QueryView>
  );
}
