import { formatDate, type Schema } from '@calendula/common';
import { ActionIcon, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { Icon } from '../../ui';
import { AuditEventDetails } from './AuditEventDetails';
import { useAuditWording } from './wording';

export function AuditEventRow({ event }: { event: Schema<'AuditEvent'> }) {
  const { t } = useTranslation('audit');
  const { timeZone } = useStaff().site;
  const { describeAction, describeView } = useAuditWording();
  const [isExpanded, { toggle }] = useDisclosure();
  const description = describeAction(event.action);
  const isView = event.action.endsWith('.view');
  return (
    <>
      <Table.Tr style={isExpanded ? { borderBottom: 0 } : undefined}>
        <Table.Td>
          <time dateTime={event.occurredAt}>
            {formatDate(event.occurredAt, 'date', timeZone)}
            <Text size="xs" c="dimmed" span display="block">
              {formatDate(event.occurredAt, 'time', timeZone)}
            </Text>
          </time>
        </Table.Td>
        <Table.Td>
          {event.actor?.name || t('system')}
          <Text size="xs" c="dimmed">
            {t(`roles.${event.actor?.role ?? 'system'}`)}
          </Text>
        </Table.Td>
        <Table.Td>
          <Text size="sm" fw={isView ? undefined : 700}>
            {description}
          </Text>
          <Text size="xs" c="dimmed" lineClamp={isExpanded ? undefined : 2}>
            {isView && describeView(event.resourceId)}
            {event.reason && t('reason', { reason: event.reason })}
          </Text>
        </Table.Td>
        <Table.Td>{event.participantCode}</Table.Td>
        <Table.Td pl={0}>
          <ActionIcon
            variant="subtle"
            size="lg"
            aria-label={t('details.toggle', { description })}
            aria-expanded={isExpanded}
            onClick={toggle}
          >
            <Icon path={isExpanded ? mdiChevronUp : mdiChevronDown} />
          </ActionIcon>
        </Table.Td>
      </Table.Tr>
      {isExpanded && (
        <Table.Tr>
          <Table.Td colSpan={5} pt={0} pb="md">
            <AuditEventDetails event={event} />
          </Table.Td>
        </Table.Tr>
      )}
    </>
  );
}
