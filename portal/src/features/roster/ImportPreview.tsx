import { formatDate, formatNumber, type Schema } from '@calendula/common';
import { Alert, Badge, Box, SimpleGrid, Table, Text } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, StatTile, TableHead } from '../../ui';

interface Props {
  preview: Schema<'RosterImportPreview'>;
}

const COUNTS = ['addedCount', 'updatedCount', 'unchangedCount'] as const;

export function ImportPreview({ preview }: Props) {
  const { t } = useTranslation('roster');
  const { counts, changes, faultCount } = preview;
  if (faultCount > 0) return <FaultList preview={preview} />;
  return (
    <>
      <SimpleGrid cols={3}>
        {COUNTS.map((name) => (
          <StatTile key={name} value={formatNumber(counts[name])} label={t(`preview.${name}`)} />
        ))}
      </SimpleGrid>
      {changes.length === 0 ? (
        <Text>{t('preview.noChange')}</Text>
      ) : (
        <PreviewTable
          label={t('preview.changes')}
          columns={[
            t('columns.code'),
            t('columns.birthDate'),
            t('columns.name'),
            t('columns.phone'),
            t('preview.change'),
          ]}
          hiddenCount={counts.addedCount + counts.updatedCount - changes.length}
        >
          {changes.map((change) => (
            <ChangeRow key={change.after.participantCode} {...change} />
          ))}
        </PreviewTable>
      )}
    </>
  );
}

function ChangeRow({ before, after }: Schema<'RosterChange'>) {
  const { t } = useTranslation('roster');
  const renderCell = (getText: (row: Schema<'RosterRowWrite'>) => string | undefined) => {
    const previous = before && getText(before);
    return (
      <Table.Td>
        {getText(after)}
        {previous && previous !== getText(after) && (
          <Text size="xs" c="dimmed">
            {t('preview.previous', { value: previous })}
          </Text>
        )}
      </Table.Td>
    );
  };
  return (
    <Table.Tr>
      <Table.Td fw={700}>{after.participantCode}</Table.Td>
      {renderCell(({ birthDate }) => formatDate(birthDate, 'date'))}
      {renderCell(({ name }) => name)}
      {renderCell(({ phone }) => phone)}
      <Table.Td>
        <Badge variant="light" color={before ? 'yellow' : 'green'}>
          {t(before ? 'preview.update' : 'preview.addition')}
        </Badge>
      </Table.Td>
    </Table.Tr>
  );
}

function FaultList({ preview: { faults, faultCount } }: Props) {
  const { t } = useTranslation('roster');
  return (
    <>
      <Alert
        color="red"
        icon={<Icon path={mdiAlertCircleOutline} />}
        title={t('preview.faultCount', { count: faultCount })}
      >
        {t('preview.faultAdvice')}
      </Alert>
      <PreviewTable
        label={t('preview.faults')}
        columns={[t('preview.row'), t('preview.fault')]}
        hiddenCount={faultCount - faults.length}
      >
        {faults.map(({ rowNumber, cause, value, otherRowNumber }, index) => (
          <Table.Tr key={index}>
            <Table.Td fw={700} w={100}>
              {rowNumber || t('preview.wholeFile')}
            </Table.Td>
            <Table.Td style={{ overflowWrap: 'anywhere' }}>
              {t(`faults.${cause}`, { value, otherRowNumber })}
            </Table.Td>
          </Table.Tr>
        ))}
      </PreviewTable>
    </>
  );
}

interface TableProps {
  label: string;
  columns: string[];
  /** The number of rows that the server left out. */
  hiddenCount: number;
  children: ReactNode;
}

function PreviewTable({ label, columns, hiddenCount, children }: TableProps) {
  const { t } = useTranslation('roster');
  return (
    <Box role="region" aria-label={label} tabIndex={0} mah={280} style={{ overflow: 'auto' }}>
      <Table stickyHeader>
        {hiddenCount > 0 && (
          <Table.Caption>
            {t('preview.hiddenCount', { formattedCount: formatNumber(hiddenCount) })}
          </Table.Caption>
        )}
        <TableHead columns={columns} />
        <Table.Tbody>{children}</Table.Tbody>
      </Table>
    </Box>
  );
}
