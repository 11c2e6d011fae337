import { formatDate, type Schema } from '@calendula/common';
import { Badge, Group, Stack, Table, Text } from '@mantine/core';
import { mdiBluetooth, mdiHeartPulse, mdiPencilOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, Panel, QueryView, ShowMoreButton, TableHead } from '../../ui';
import { useReadings } from './queries';

const COLUMNS = ['measured', 'pressure', 'pulse', 'source', 'notes'] as const;

export function ReadingsPanel({
  participantId,
  timeZone,
}: {
  participantId: string;
  timeZone: string;
}) {
  const { t } = useTranslation('vitals');
  const query = useReadings(participantId);
  return (
    <Panel
      title={t('readings')}
      aside={
        <Text size="sm" c="dimmed">
          {t('timeZone', { timeZone })}
        </Text>
      }
    >
      <Stack>
        <QueryView query={query} skeletonHeights={[200]}>
          {(readings) =>
            readings.length === 0 ? (
              <EmptyState
                icon={mdiHeartPulse}
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            ) : (
              <Table aria-label={t('readings')}>
                <TableHead columns={COLUMNS.map((column) => t(`columns.${column}`))} />
                <Table.Tbody>
                  {readings.map((reading) => (
                    <ReadingRow key={reading.id} reading={reading} timeZone={timeZone} />
                  ))}
                </Table.Tbody>
              </Table>
            )
          }
        </QueryView>
        <ShowMoreButton query={query} />
      </Stack>
    </Panel>
  );
}

function ReadingRow({ reading, timeZone }: { reading: Schema<'Reading'>; timeZone: string }) {
  const { t } = useTranslation('vitals');
  const { timeQuality, deviceTime } = reading;
  // deviceTime has no zone. Reading and showing it as UTC leaves its digits unchanged.
  const clockNote = deviceTime
    ? t('deviceClockNote', { time: formatDate(`${deviceTime}Z`, 'dateTime', 'UTC') })
    : t('phoneClockNote');
  return (
    <Table.Tr>
      <Table.Td>{formatDate(reading.measuredAt, 'dateTime', timeZone)}</Table.Td>
      <Table.Td fw={700} c={reading.isUrgent ? 'var(--color-danger)' : undefined}>
        {`${reading.systolic}/${reading.diastolic}`}
      </Table.Td>
      <Table.Td>{reading.pulse ?? t('noValue')}</Table.Td>
      <Table.Td>
        <Group gap={6} wrap="nowrap">
          <Icon path={reading.source === 'device' ? mdiBluetooth : mdiPencilOutline} size={16} />
          {t(`source.${reading.source}`, { serial: reading.deviceSerial })}
        </Group>
      </Table.Td>
      <Table.Td>
        <Group gap={6}>
          {reading.isUrgent && <Badge color="red">{t('urgent')}</Badge>}
          {timeQuality !== 'exact' && (
            <Badge color="yellow">{t(`timeQuality.${timeQuality}`)}</Badge>
          )}
        </Group>
        {timeQuality !== 'exact' && (
          <Text size="xs" c="dimmed" mt={2}>
            {timeQuality === 'estimated' ? t('estimatedNote') : clockNote}
          </Text>
        )}
      </Table.Td>
    </Table.Tr>
  );
}
