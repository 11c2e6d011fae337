import { formatDate, type Schema } from '@calendula/common';
import { Badge, Group, Table, Text, VisuallyHidden } from '@mantine/core';
import { mdiFlask, mdiHospitalBuilding } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { Icon, RowButtons } from '../../ui';
import { formatDay, formatRange } from './dates';
import { DeleteEventModal, EditEventModal } from './EventModals';

/** The same icons and colours as in the participant's calendar. */
const TYPE_STYLES = {
  visit: { color: 'yellow', icon: mdiHospitalBuilding },
  trial: { color: 'blue', icon: mdiFlask },
};

interface EventRow {
  event: Schema<'ScheduledEvent'>;
  participantName?: string;
  /** The first cell: the date or the participant, whichever the table's heading does not give. */
  lead: ReactNode;
}

type Dialog = EventRow & { name: 'edit' | 'delete' };

/** Lists trial and visit events, and opens the dialogs that edit and delete them. */
export function EventTable({ leadTitle, rows }: { leadTitle: string; rows: EventRow[] }) {
  const { t } = useTranslation('schedule');
  const [dialog, setDialog] = useState<Dialog>();
  const closeDialog = () => setDialog(undefined);
  return (
    <>
      <Table layout="fixed" horizontalSpacing={6}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="27%">{leadTitle}</Table.Th>
            <Table.Th w="16%">{t('columns.time')}</Table.Th>
            <Table.Th>{t('columns.event')}</Table.Th>
            <Table.Th w={84}>
              <VisuallyHidden>{t('actionsColumn', { ns: 'common' })}</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Row key={row.event.id} {...row} onAction={(name) => setDialog({ ...row, name })} />
          ))}
        </Table.Tbody>
      </Table>
      {dialog?.name === 'edit' && <EditEventModal {...dialog} onClose={closeDialog} />}
      {dialog?.name === 'delete' && <DeleteEventModal {...dialog} onClose={closeDialog} />}
    </>
  );
}

function Row({ event, lead, onAction }: EventRow & { onAction: (name: Dialog['name']) => void }) {
  const { t } = useTranslation('schedule');
  const { timeZone } = useStaff().site;
  const { type, title, note } = event.details;
  const description = { title, date: formatDay(event.date) };
  const caption = [event.isRepeating && t('events.repeats'), note].filter(Boolean).join(' · ');
  return (
    <Table.Tr style={{ overflowWrap: 'anywhere' }}>
      <Table.Td>{lead}</Table.Td>
      <Table.Td>
        {formatRange(
          formatDate(event.start, 'time', timeZone),
          formatDate(event.end, 'time', timeZone),
        )}
      </Table.Td>
      <Table.Td>
        <Group gap="0 8px">
          <Text size="sm" fw={700}>
            {title}
          </Text>
          <Badge
            variant="light"
            color={TYPE_STYLES[type].color}
            leftSection={<Icon path={TYPE_STYLES[type].icon} size={14} />}
          >
            {t(`typeBadges.${type}`)}
          </Badge>
        </Group>
        <Text size="xs" c="dimmed" lineClamp={2}>
          {caption}
        </Text>
      </Table.Td>
      <Table.Td>
        <RowButtons
          editLabel={t('events.edit', description)}
          removeLabel={t('events.delete', description)}
          onEdit={() => onAction('edit')}
          onRemove={() => onAction('delete')}
        />
      </Table.Td>
    </Table.Tr>
  );
}
