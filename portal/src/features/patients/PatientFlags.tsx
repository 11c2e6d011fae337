import { formatDate, type Schema } from '@calendula/common';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Flag } from '../../ui';

/** Why a row of the patient list needs attention, most urgent first. */
export function RowFlags({ row }: { row: Schema<'ParticipantRow'> }) {
  const { t } = useTranslation(['patients', 'alerts']);
  const cause = row.openAlertCauses.at(0);
  const rise = row.gradeRises.at(0);
  const appendCount = (text: string, totalCount: number) =>
    totalCount > 1 ? t('flags.more', { text, count: totalCount - 1 }) : text;
  return (
    <Group gap={4}>
      {cause && (
        <Flag tone={cause.urgency === 'emergency' ? 'emergency' : 'urgent'}>
          {appendCount(
            t('flags.alert', {
              urgency: t(`alerts:urgency.${cause.urgency}`),
              cause: cause.summary,
            }),
            row.openAlertCauses.length,
          )}
        </Flag>
      )}
      {row.missedCallAt && <Flag tone="warning">{t('flags.missedCall')}</Flag>}
      {rise && (
        <Flag tone="warning">
          {appendCount(t('flags.gradeRise', { ...rise }), row.gradeRises.length)}
        </Flag>
      )}
      {row.daysWithoutRecord !== undefined && (
        <Flag tone="warning">{t('flags.noRecord', { count: row.daysWithoutRecord })}</Flag>
      )}
      {row.status !== 'active' && <Flag tone="neutral">{t(`status.${row.status}`)}</Flag>}
      <ParticipationFlags participant={row} />
    </Group>
  );
}

/** A pending withdrawal request and a current absence. */
export function ParticipationFlags({ participant }: { participant: Schema<'ParticipantDetail'> }) {
  const { t } = useTranslation('patients');
  const { withdrawalRequestedAt, absentUntil } = participant;
  return (
    <>
      {withdrawalRequestedAt && <Flag tone="neutral">{t('flags.withdrawal')}</Flag>}
      {absentUntil && (
        <Flag tone="neutral">
          {t('flags.absent', { date: formatDate(absentUntil, 'dayMonthShort') })}
        </Flag>
      )}
    </>
  );
}
