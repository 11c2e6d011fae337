import { formatDate, type Schema } from '@calendula/common';
import { Box, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function joinCauses(alert: Schema<'Alert'>): string {
  return alert.causes.map(({ summary }) => summary).join(' · ');
}

/** The urgency and every cause. */
export function AlertTitle({ alert, size = 'md' }: { alert: Schema<'Alert'>; size?: 'sm' | 'md' }) {
  const { t } = useTranslation('alerts');
  return (
    <Text size={size} fw={800}>
      <Text span inherit c={alert.status === 'open' ? 'var(--color-danger)' : 'dimmed'}>
        {t(`urgency.${alert.urgency}`)}:
      </Text>{' '}
      {joinCauses(alert)}
    </Text>
  );
}

interface OutcomeProps {
  acknowledgement: Schema<'AlertAcknowledgement'>;
  /** Says which earlier alert the outcome belongs to. */
  prefix?: string;
}

export function AlertOutcome({ acknowledgement, prefix }: OutcomeProps) {
  const { t } = useTranslation('alerts');
  const { outcome, note, staffName, acknowledgedAt } = acknowledgement;
  return (
    <Box mt={4} pl="sm" style={{ borderLeft: '2px solid var(--color-inputBorder)' }}>
      <Text fz={14} fw={700}>
        {prefix && `${prefix}: `}
        {t(`outcome.${outcome}`)}
      </Text>
      {note && (
        <Text fz={14} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
          {note}
        </Text>
      )}
      <Text size="xs" c="dimmed">
        {t('acknowledgedBy', { name: staffName, time: formatDate(acknowledgedAt, 'dateTime') })}
      </Text>
    </Box>
  );
}
