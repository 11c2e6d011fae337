import { formatNumber } from '@calendula/common';
import { Text } from '@mantine/core';
import { mdiFormatListBulleted, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, EmptyPanel, PageControls, QueryView } from '../../ui';
import { useRosterRows } from './queries';
import { RosterRow } from './RosterRow';

const COLUMNS = ['code', 'birthDate', 'contact', 'enrolment'] as const;

export function RosterList({ search }: { search: string }) {
  const { t } = useTranslation('roster');
  const [page, setPage] = useState(1);
  const query = useRosterRows({ search, page });
  // A removal can empty the last page.
  if (page > 1 && !query.isPlaceholderData && query.data?.items.length === 0) setPage(page - 1);
  const emptyKey = search ? 'noMatch' : 'empty';
  return (
    <QueryView query={query} skeletonHeights={[56, 56, 56, 56]}>
      {({ items, pageCount, totalCount }) =>
        items.length === 0 ? (
          <EmptyPanel
            icon={search ? mdiMagnify : mdiFormatListBulleted}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        ) : (
          <>
            <DataTable columns={COLUMNS.map((column) => t(`columns.${column}`))}>
              {items.map((row) => (
                <RosterRow key={row.id} row={row} />
              ))}
            </DataTable>
            <Text size="sm" c="dimmed" ta="center">
              {t('rowCount', { count: totalCount, formattedCount: formatNumber(totalCount) })}
            </Text>
            <PageControls page={page} pageCount={pageCount} onChange={setPage} />
          </>
        )
      }
    </QueryView>
  );
}
