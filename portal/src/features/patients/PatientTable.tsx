import { countDays, formatDate, shiftDate, type Schema } from '@calendula/common';
import { Anchor, Group, Table, Text } from '@mantine/core';
import type { TFunction } from 'i18next';
import { memo, type MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { countSeconds, formatDuration, getDateInZone, useNow } from '../../services/time';
import { GradeCell, Panel } from '../../ui';
import { CycleDayText } from './CycleDayText';
import { RowFlags } from './PatientFlags';
import classes from './PatientTable.module.css';

const PERCENT_FORMAT = new Intl.NumberFormat(undefined, { style: 'percent' });

type Row = Schema<'ParticipantRow'>;

export function PatientTable({ rows }: { rows: Row[] }) {
  const { t } = useTranslation('patients');
  const now = useNow();
  return (
    <Panel p={0} className={classes.frame}>
      <Table highlightOnHover verticalSpacing="xs" horizontalSpacing="sm" aria-label={t('title')}>
        <Table.Thead className={classes.compact}>
          <Table.Tr h={44}>
            <Table.Th>{t('columns.participant')}</Table.Th>
            <Table.Th>{t('columns.cycle')}</Table.Th>
            <Table.Th>{t('columns.latestEntry')}</Table.Th>
            <Table.Th>{t('columns.grades')}</Table.Th>
            <Table.Th>{t('columns.flags')}</Table.Th>
            <Table.Th className={classes.wideOnly}>{t('columns.recorded')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <PatientRow key={row.id} row={row} now={now} />
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}

const PatientRow = memo(function PatientRow({ row, now }: { row: Row; now: Date }) {
  const { t } = useTranslation('patients');
  const navigate = useNavigate();
  const path = `/patients/${row.id}`;
  // The link serves the keyboard and new tabs; the rest of the row is a larger target for a pointer.
  const openPatient = ({ target }: MouseEvent) => {
    if (!(target instanceof HTMLAnchorElement)) void navigate(path);
  };
  return (
    <Table.Tr className={classes.row} onClick={openPatient}>
      <Table.Td>
        <Anchor
          component={Link}
          to={path}
          c="inherit"
          size="sm"
          fw={700}
          style={{ overflowWrap: 'anywhere' }}
        >
          {row.name}
        </Anchor>
        <Text size="xs" c="dimmed" className={classes.compact}>
          {row.participantCode}
        </Text>
      </Table.Td>
      <Table.Td className={classes.compact}>
        <CycleDayText cycle={row.cycle} />
      </Table.Td>
      <Table.Td className={classes.compact}>
        {describeLatestEntry(t, row, now)}
        {row.isUnreviewed && (
          <Text size="xs" fw={700} c="var(--color-primary)">
            {t('new')}
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        <RecentGrades row={row} />
      </Table.Td>
      <Table.Td className={classes.flags}>
        <RowFlags row={row} />
      </Table.Td>
      <Table.Td className={classes.wideOnly}>
        <RecordedDays row={row} />
      </Table.Td>
    </Table.Tr>
  );
});

function RecentGrades({ row: { recentGrades, today } }: { row: Row }) {
  const { t } = useTranslation('patients');
  return (
    <Group gap={3} wrap="nowrap">
      {recentGrades.map((grade, index) => {
        const date = shiftDate(today, index + 1 - recentGrades.length);
        const day = date === today ? t('time.today') : formatDate(date, 'weekdayDayMonth');
        return <GradeCell key={date} grade={grade} context={day} size={date === today ? 32 : 24} />;
      })}
    </Group>
  );
}

function RecordedDays({ row: { recordedDayCount, expectedDayCount } }: { row: Row }) {
  const { t } = useTranslation('patients');
  if (expectedDayCount === 0) return t('noValue');
  return (
    <>
      {PERCENT_FORMAT.format(recordedDayCount / expectedDayCount)}
      <Text size="xs" c="dimmed">
        {t('fraction', { part: recordedDayCount, total: expectedDayCount })}
      </Text>
    </>
  );
}

function describeLatestEntry(t: TFunction<'patients'>, row: Row, now: Date): string {
  if (!row.latestRecordedAt) return t('time.never');
  const daysAgo = countDays(getDateInZone(row.latestRecordedAt, row.timeZone), row.today);
  if (daysAgo === 1) return t('time.yesterday');
  if (daysAgo > 1)
    return t('time.ago', { duration: t('duration.days', { ns: 'common', count: daysAgo }) });
  const seconds = countSeconds(row.latestRecordedAt, now);
  return seconds < 60 ? t('time.justNow') : t('time.ago', { duration: formatDuration(seconds) });
}
