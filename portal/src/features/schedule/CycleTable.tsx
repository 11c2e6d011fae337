import { countDays, getCycleDay, type Schema } from '@calendula/common';
import { Badge, Button, Group, Table, Text } from '@mantine/core';
import { mdiCalendarRemoveOutline, mdiPencilOutline } from '@mdi/js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiteToday } from '../../services/time';
import { IconButton, TableHead } from '../../ui';
import { formatDay, getLastDate } from './dates';

type Cycle = Schema<'Cycle'>;

export interface CycleAction {
  name: 'edit' | 'postpone' | 'cancel';
  cycle: Cycle;
}

interface Props {
  cycles: Cycle[];
  /** Without it, the table is read-only. */
  onAction?: (action: CycleAction) => void;
}

const COLUMNS = ['cycle', 'dates', 'status'] as const;

export function CycleTable({ cycles, onAction }: Props) {
  const { t } = useTranslation('schedule');
  return (
    <>
      <Table horizontalSpacing={6}>
        <TableHead
          columns={COLUMNS.map((column) => t(`columns.${column}`))}
          hasActions={Boolean(onAction)}
        />
        <Table.Tbody>
          {cycles.map((cycle, index) => {
            const previous = cycles[index - 1];
            const gapDayCount = previous
              ? countDays(getLastDate(previous), cycle.startDate) - 1
              : 0;
            return (
              <Fragment key={cycle.id}>
                {gapDayCount > 0 && (
                  <Table.Tr bg="var(--color-background)">
                    <Table.Td
                      colSpan={COLUMNS.length + (onAction ? 1 : 0)}
                      py={6}
                      c="dimmed"
                      fz="xs"
                    >
                      {t('cycles.gap', { count: gapDayCount })}
                    </Table.Td>
                  </Table.Tr>
                )}
                <CycleRow cycle={cycle} onAction={onAction} />
              </Fragment>
            );
          })}
        </Table.Tbody>
      </Table>
      {!onAction && (
        <Text size="xs" c="dimmed" mt="sm">
          {t('cycles.readOnly')}
        </Text>
      )}
    </>
  );
}

function CycleRow({ cycle, onAction }: { cycle: Cycle } & Pick<Props, 'onAction'>) {
  const { t } = useTranslation('schedule');
  const today = useSiteToday();
  const day = getCycleDay([cycle], today)?.day;
  const hasEnded = getLastDate(cycle) < today;
  const number = { cycle: cycle.number };
  return (
    <Table.Tr>
      <Table.Td>
        <Text size="sm" fw={700} style={{ whiteSpace: 'nowrap' }}>
          {t('cycles.name', number)}
        </Text>
        <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {cycle.regimen}
        </Text>
      </Table.Td>
      <Table.Td>
        <Text size="sm">{formatDay(cycle.startDate)}</Text>
        <Text size="xs" c="dimmed">
          {t('cycles.length', { count: cycle.lengthDays, date: formatDay(getLastDate(cycle)) })}
        </Text>
      </Table.Td>
      <Table.Td>
        <Badge variant="light" color={day ? 'yellow' : hasEnded ? 'green' : 'gray'}>
          {day
            ? t('cycles.current', { day, length: cycle.lengthDays })
            : t(hasEnded ? 'cycles.ended' : 'cycles.planned')}
        </Badge>
      </Table.Td>
      {onAction && (
        <Table.Td py={0}>
          <Group gap={4} justify="flex-end" wrap="nowrap">
            {!hasEnded && (
              <>
                <Button
                  size="xs"
                  variant="light"
                  aria-label={t('postpone.title', number)}
                  onClick={() => onAction({ name: 'postpone', cycle })}
                >
                  {t('postpone.action')}
                </Button>
                <IconButton
                  label={t('cancel.action', number)}
                  icon={mdiCalendarRemoveOutline}
                  isDestructive
                  onClick={() => onAction({ name: 'cancel', cycle })}
                />
              </>
            )}
            <IconButton
              label={t('cycleForm.editTitle', number)}
              icon={mdiPencilOutline}
              onClick={() => onAction({ name: 'edit', cycle })}
            />
          </Group>
        </Table.Td>
      )}
    </Table.Tr>
  );
}
