import { formatDate, type Schema } from '@calendula/common';
import { Badge, Table, Text } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { api } from '../../services/api';
import { EmptyState, Panel, QueryView, TableHead } from '../../ui';
import { formatSize } from './formatSize';
import { EXPORT_HISTORY_KEY } from './useDownload';

const COLUMNS = ['when', 'who', 'what', 'scope', 'result'] as const;

export function ExportHistory() {
  const { t } = useTranslation('dataExport');
  const query = useQuery({ queryKey: EXPORT_HISTORY_KEY, queryFn: () => api.get('/exports') });
  return (
    <Panel title={t('history.title')}>
      <QueryView query={query} skeletonHeights={[44, 44, 44]}>
        {(records) =>
          records.length === 0 ? (
            <EmptyState
              icon={mdiTrayArrowDown}
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          ) : (
            <Table verticalSpacing="sm">
              <TableHead columns={COLUMNS.map((column) => t(`history.columns.${column}`))} />
              <Table.Tbody>
                {records.map((record) => (
                  <ExportRow key={record.id} record={record} />
                ))}
              </Table.Tbody>
            </Table>
          )
        }
      </QueryView>
    </Panel>
  );
}

function getRangeKind(from: string | undefined, to: string | undefined) {
  if (from && to) return 'between';
  return from ? 'since' : 'until';
}

function ExportRow({ record }: { record: Schema<'ExportRecord'> }) {
  const { t } = useTranslation('dataExport');
  const { site } = useStaff();
  const { content, participantCode, from, to, byteCount = 0 } = record.details;
  return (
    <Table.Tr>
      <Table.Td>{formatDate(record.endedAt, 'dateTime', site.timeZone)}</Table.Td>
      <Table.Td>{record.staffName}</Table.Td>
      <Table.Td fw={700}>{t(`contents.${content}`)}</Table.Td>
      <Table.Td>
        {participantCode ?? t('history.wholeSite')}
        {(from ?? to) && (
          <Text size="xs" c="dimmed">
            {t(`history.${getRangeKind(from, to)}`, {
              from: from && formatDate(from, 'date'),
              to: to && formatDate(to, 'date'),
            })}
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        <Badge variant="light" color={record.isComplete ? 'green' : 'yellow'}>
          {record.isComplete
            ? t('history.complete', { size: formatSize(byteCount) })
            : t('history.interrupted')}
        </Badge>
      </Table.Td>
    </Table.Tr>
  );
}
