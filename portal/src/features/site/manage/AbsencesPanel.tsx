import { formatDate, type Schema } from '@calendula/common';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { ConfirmModal, Panel, QueryView, RowButtons } from '../../../ui';
import { useAbsences } from '../queries';
import { AbsenceModal } from './AbsenceModal';

export function AbsencesPanel({ participantId }: { participantId: string }) {
  const { t } = useTranslation('site');
  const query = useAbsences(participantId);
  const [isAdding, addition] = useDisclosure();
  return (
    <Panel
      title={t('absences.title')}
      aside={
        <Button size="xs" variant="default" onClick={addition.open}>
          {t('absences.add')}
        </Button>
      }
    >
      <Stack gap="sm">
        <Text size="sm" c="dimmed">
          {t('absences.note')}
        </Text>
        <QueryView query={query} skeletonHeights={[44]}>
          {(absences) =>
            absences.length === 0 ? (
              <Text size="sm">{t('absences.empty')}</Text>
            ) : (
              absences.map((absence) => (
                <AbsenceRow key={absence.id} participantId={participantId} absence={absence} />
              ))
            )
          }
        </QueryView>
      </Stack>
      {isAdding && <AbsenceModal participantId={participantId} onClose={addition.close} />}
    </Panel>
  );
}

function AbsenceRow({
  participantId,
  absence,
}: {
  participantId: string;
  absence: Schema<'Absence'>;
}) {
  const { t } = useTranslation('site');
  const [isEditing, editor] = useDisclosure();
  const [isRemoving, removal] = useDisclosure();
  const dates = t('absences.dates', {
    start: formatDate(absence.startDate, 'date'),
    end: formatDate(absence.endDate, 'date'),
  });
  return (
    <Group justify="space-between" wrap="nowrap">
      <div>
        <Text fw={600}>{dates}</Text>
        <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {absence.reason}
        </Text>
      </div>
      <RowButtons
        editLabel={t('absences.editNamed', { dates })}
        removeLabel={t('absences.removeNamed', { dates })}
        onEdit={editor.open}
        onRemove={removal.open}
      />
      {isEditing && (
        <AbsenceModal participantId={participantId} absence={absence} onClose={editor.close} />
      )}
      {isRemoving && (
        <ConfirmModal
          title={t('absences.remove')}
          message={t('absences.removeMessage', { dates })}
          submitLabel={t('absences.remove')}
          successMessage={t('absences.removed')}
          isDestructive
          namespace="site"
          event="participant:changed"
          save={() =>
            api.delete('/participants/{participantId}/absences/{absenceId}', {
              path: { participantId, absenceId: absence.id },
            })
          }
          onClose={removal.close}
        />
      )}
    </Group>
  );
}
