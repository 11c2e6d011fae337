import { formatCallDuration, formatDate, type Call } from '@calendula/common';
import { Badge, Group, Table, Text } from '@mantine/core';
import { mdiPhoneOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, Panel, QueryView, ShowMoreButton, TableHead } from '../../ui';
import { MODE_ICONS } from './CallButtons';
import { useCallHistory } from './hooks';

const COLUMNS = ['when', 'call', 'staff', 'result', 'duration'] as const;
const STATUS_COLORS = { ringing: 'blue', active: 'blue', ended: 'green', missed: 'yellow' };

export function CallsTab({ participantId }: { participantId: string }) {
  const query = useCallHistory(participantId);
  return (
    <QueryView query={query} skeletonHeights={[240]}>
      {({ pages }) => (
        <>
          <Panel p={0}>
            <CallTable calls={pages.flatMap((page) => page.calls)} />
          </Panel>
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}

function CallTable({ calls }: { calls: Call[] }) {
  const { t } = useTranslation('call');
  if (calls.length === 0) {
    return (
      <EmptyState
        icon={mdiPhoneOutline}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }
  return (
    <Table aria-label={t('history.title')} verticalSpacing="sm" horizontalSpacing="md">
      <TableHead columns={COLUMNS.map((column) => t(`history.columns.${column}`))} />
      <Table.Tbody>
        {calls.map((call) => (
          <CallRow key={call.id} call={call} />
        ))}
      </Table.Tbody>
    </Table>
  );
}

function CallRow({ call }: { call: Call }) {
  const { t } = useTranslation('call');
  const { startedAt, endedAt } = call;
  const note = getNoteName(call);
  return (
    <Table.Tr>
      <Table.Td fw={600}>{formatDate(call.createdAt, 'dateTime')}</Table.Td>
      <Table.Td>
        <Group gap="xs" wrap="nowrap">
          <Icon path={MODE_ICONS[call.mode]} />
          {t(`history.${call.direction}`, { mode: t(`mode.${call.mode}`) })}
        </Group>
      </Table.Td>
      <Table.Td>{call.staffName}</Table.Td>
      <Table.Td>
        <Badge variant="light" color={STATUS_COLORS[call.status]}>
          {call.missReason
            ? t(`history.missReasons.${call.missReason}`)
            : t(`history.statuses.${call.status}`)}
        </Badge>
        {note && (
          <Text size="xs" c="dimmed" mt={4}>
            {t(`history.notes.${note}`, { name: call.resolvedByName })}
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        {call.status === 'ended' &&
          startedAt &&
          endedAt &&
          formatCallDuration(Date.parse(endedAt) - Date.parse(startedAt))}
      </Table.Td>
    </Table.Tr>
  );
}

function getNoteName(call: Call) {
  if (call.status !== 'missed') return undefined;
  if (call.direction === 'to_team') return call.resolvedAt ? 'returned' : 'unreturned';
  return call.ringDeliveredAt ? 'delivered' : 'undelivered';
}
