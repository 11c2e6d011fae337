import { formatNumber, type Schema } from '@calendula/common';
import { Button, Group, Stack, Table, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listChanges, type FieldChange } from './changes';
import { useAuditWording } from './wording';

/** A roster import can hold 50,000 rows. */
const MAX_FIELD_COUNT = 200;
const MAX_VALUE_LENGTH = 2000;

function formatValue(text = '–'): string {
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

export function AuditEventDetails({ event }: { event: Schema<'AuditEvent'> }) {
  const { t } = useTranslation('audit');
  const [showsUnchanged, setShowsUnchanged] = useState(false);
  const fields = listChanges(event.before, event.after);
  const changed = fields.filter(({ before, after }) => before !== after);
  const listed = showsUnchanged ? fields : changed;
  const unchangedCount = fields.length - changed.length;
  const omittedCount = listed.length - MAX_FIELD_COUNT;
  return (
    <Stack
      role="group"
      aria-label={t('details.title')}
      gap="xs"
      p="md"
      bdrs="md"
      bg="var(--color-background)"
    >
      {listed.length > 0 ? (
        <ChangeTable changes={listed.slice(0, MAX_FIELD_COUNT)} />
      ) : (
        <Text size="sm">{t(fields.length > 0 ? 'details.noChange' : 'details.noValues')}</Text>
      )}
      {omittedCount > 0 && (
        <Text size="sm">
          {t('details.omitted', { count: omittedCount, number: formatNumber(omittedCount) })}
        </Text>
      )}
      <Group justify="space-between" gap="xs">
        <Text size="xs" c="dimmed">
          {[t('details.event', { id: event.id }), event.occurredAt, event.action, event.resourceId]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {unchangedCount > 0 && (
          <Button
            variant="default"
            size="compact-sm"
            onClick={() => setShowsUnchanged(!showsUnchanged)}
          >
            {showsUnchanged
              ? t('details.hideUnchanged')
              : t('details.showUnchanged', { count: unchangedCount })}
          </Button>
        )}
      </Group>
    </Stack>
  );
}

function ChangeTable({ changes }: { changes: FieldChange[] }) {
  const { t } = useTranslation('audit');
  const { describeField } = useAuditWording();
  return (
    <Table layout="fixed" verticalSpacing={6} style={{ whiteSpace: 'pre-wrap' }}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('details.field')}</Table.Th>
          <Table.Th>{t('details.before')}</Table.Th>
          <Table.Th>{t('details.after')}</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {changes.map(({ path, before, after }) => (
          <Table.Tr key={JSON.stringify(path)}>
            <Table.Td>{describeField(path) || t('details.value')}</Table.Td>
            <Table.Td c="dimmed">{formatValue(before)}</Table.Td>
            <Table.Td fw={before === after ? undefined : 700}>{formatValue(after)}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
