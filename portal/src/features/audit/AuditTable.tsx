import type { Schema } from '@calendula/common';
import { Table, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui';
import { AuditEventRow } from './AuditEventRow';

export function AuditTable({ events }: { events: Schema<'AuditEvent'>[] }) {
  const { t } = useTranslation('audit');
  return (
    <Panel p={0} pos="relative">
      <Table layout="fixed" horizontalSpacing="sm" style={{ overflowWrap: 'anywhere' }}>
        <Table.Thead>
          <Table.Tr h={44}>
            <Table.Th w={116}>{t('columns.when')}</Table.Th>
            <Table.Th w="21%">{t('columns.who')}</Table.Th>
            <Table.Th>{t('columns.what')}</Table.Th>
            <Table.Th w={112}>{t('columns.participant')}</Table.Th>
            <Table.Th w={46} pl={0}>
              <VisuallyHidden>{t('details.title')}</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {events.map((event) => (
            <AuditEventRow key={event.id} event={event} />
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}
