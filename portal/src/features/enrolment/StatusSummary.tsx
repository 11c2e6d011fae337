import { formatDate, type Schema } from '@calendula/common';
import { Badge, Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const COLORS_BY_STATUS: Record<Schema<'ParticipantStatus'>, string> = {
  pending: 'yellow',
  active: 'green',
  suspended: 'red',
  rejected: 'gray',
  withdrawn: 'gray',
  completed: 'blue',
};

export function StatusBadge({ status }: { status: Schema<'ParticipantStatus'> }) {
  const { t } = useTranslation('enrolment');
  return (
    <Badge variant="light" color={COLORS_BY_STATUS[status]}>
      {t(`statuses.${status}`)}
    </Badge>
  );
}

/** A participant's status with its time and reason, or her open withdrawal request with its note. */
export function StatusSummary({ enrolment }: { enrolment: Schema<'Enrolment'> }) {
  const { t } = useTranslation('enrolment');
  const { status, statusChangedAt, statusReason, withdrawalRequest } = enrolment;
  const explanation = withdrawalRequest
    ? withdrawalRequest.note && t('quotedNote', { note: withdrawalRequest.note })
    : statusReason;
  return (
    <Stack gap={4} align="flex-start">
      <Group gap={4}>
        <StatusBadge status={status} />
        {withdrawalRequest && (
          <Badge variant="light" color="yellow">
            {t('withdrawalRequested')}
          </Badge>
        )}
      </Group>
      <Text size="xs" c="dimmed">
        {formatDate(withdrawalRequest?.requestedAt ?? statusChangedAt, 'dateTime')}
      </Text>
      {explanation && (
        <Text size="sm" style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}>
          {explanation}
        </Text>
      )}
    </Stack>
  );
}
