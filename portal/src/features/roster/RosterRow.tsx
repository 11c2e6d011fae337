import { formatDate, type Schema } from '@calendula/common';
import { Anchor, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../services/api';
import { ConfirmModal, RowButtons } from '../../ui';
import { StatusBadge } from '../enrolment/StatusSummary';
import { RosterRowModal } from './RosterRowModal';

interface Props {
  row: Schema<'RosterRow'>;
}

export function RosterRow({ row }: Props) {
  const { t } = useTranslation('roster');
  const { participantCode, birthDate, name, phone, status, participantId } = row;
  return (
    <Table.Tr h={60}>
      <Table.Td fw={700}>{participantCode}</Table.Td>
      <Table.Td style={{ whiteSpace: 'nowrap' }}>{formatDate(birthDate, 'date')}</Table.Td>
      <Table.Td style={{ overflowWrap: 'anywhere' }}>
        {name}
        <Text size="xs" c="dimmed">
          {phone}
        </Text>
      </Table.Td>
      <Table.Td>
        {status ? (
          <StatusBadge status={status} />
        ) : (
          <Text size="sm" c="dimmed">
            {t('unclaimed')}
          </Text>
        )}
      </Table.Td>
      <Table.Td ta="right">
        {participantId ? (
          <Anchor
            component={Link}
            to={status === 'pending' ? '/enrolment' : `/patients/${participantId}/manage`}
            size="sm"
            fw={600}
            aria-label={t('manageNamed', { code: participantCode })}
          >
            {t('manage')}
          </Anchor>
        ) : (
          <UnclaimedRowActions row={row} />
        )}
      </Table.Td>
    </Table.Tr>
  );
}

function UnclaimedRowActions({ row }: Props) {
  const { t } = useTranslation('roster');
  const code = row.participantCode;
  const [isEditing, editor] = useDisclosure();
  const [isRemoving, removal] = useDisclosure();
  return (
    <>
      <RowButtons
        editLabel={t('row.edit', { code })}
        removeLabel={t('row.remove', { code })}
        onEdit={editor.open}
        onRemove={removal.open}
      />
      {isEditing && <RosterRowModal row={row} onClose={editor.close} />}
      {isRemoving && (
        <ConfirmModal
          title={t('row.remove', { code })}
          message={t('row.removeMessage')}
          submitLabel={t('row.removeSubmit')}
          successMessage={t('row.removed', { code })}
          isDestructive
          namespace="roster"
          event="site:changed"
          save={() => api.delete('/roster/{rowId}', { path: { rowId: row.id } })}
          onClose={removal.close}
        />
      )}
    </>
  );
}
