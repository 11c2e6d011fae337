import { Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from './Panel';
import { TableHead } from './TableHead';

/** A table in a card. After `columns` comes one more, for each row's actions. */
export function DataTable({ columns, children }: { columns: string[]; children: ReactNode }) {
  return (
    <Panel p={0} pos="relative" style={{ overflowX: 'auto' }}>
      <Table verticalSpacing="sm" horizontalSpacing="sm">
        <TableHead columns={columns} hasActions />
        <Table.Tbody>{children}</Table.Tbody>
      </Table>
    </Panel>
  );
}
