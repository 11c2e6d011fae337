import { formatDate, type Schema } from '@calendula/common';
import { Anchor, Group, Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DecisionButtons } from './DecisionButtons';
import type { Decision } from './DecisionModal';
import { StatusSummary } from './StatusSummary';

interface Props {
  enrolment: Schema<'Enrolment'>;
  onDecide: (decision: Decision) => void;
}

export function EnrolmentRow({ enrolment, onDecide }: Props) {
  const { t } = useTranslation('enrolment');
  const { participantId, participantCode, name, birthDate, email, phone, approvedAt } = enrolment;
  // An open withdrawal request has two answers. The other actions stay on her Manage tab.
  const actions = enrolment.withdrawalRequest
    ? enrolment.actions.filter((action) => action === 'withdraw' || action === 'dismiss_request')
    : enrolment.actions;
  return (
    <Table.Tr>
      <Table.Td miw={140}>
        {approvedAt ? (
          <Anchor component={Link} to={`/patients/${participantId}/manage`} c="inherit" fw={700}>
            {participantCode}
          </Anchor>
        ) : (
          <Text fw={700}>{participantCode}</Text>
        )}
        <Text size="sm">{name}</Text>
        <Text size="xs" c="dimmed">
          {t('born', { date: formatDate(birthDate, 'date') })}
        </Text>
      </Table.Td>
      <Table.Td miw={130} style={{ overflowWrap: 'anywhere' }}>
        <Text size="sm">{email}</Text>
        <Text size="sm" c="dimmed">
          {phone}
        </Text>
      </Table.Td>
      <Table.Td maw={280}>
        <StatusSummary enrolment={enrolment} />
      </Table.Td>
      <Table.Td>
        <Group gap="xs" justify="flex-end">
          <DecisionButtons
            actions={actions}
            onSelect={(action) => onDecide({ enrolment, action })}
          />
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}
