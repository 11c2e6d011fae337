import { Table, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Props {
  columns: string[];
  /** Adds a last column, for each row's actions. */
  hasActions?: boolean;
}

export function TableHead({ columns, hasActions }: Props) {
  const { t } = useTranslation();
  return (
    <Table.Thead>
      <Table.Tr>
        {columns.map((column) => (
          <Table.Th key={column}>{column}</Table.Th>
        ))}
        {hasActions && (
          <Table.Th>
            <VisuallyHidden>{t('actionsColumn')}</VisuallyHidden>
          </Table.Th>
        )}
      </Table.Tr>
    </Table.Thead>
  );
}
