import { Badge, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../../services/account';
import { api } from '../../../services/api';
import { FormModal, QueryView } from '../../../ui';
import { CareTeamField, useCareTeamRule } from '../CareTeamField';
import { EditablePanel } from '../EditablePanel';
import { useCareTeam } from '../queries';
import { useSiteForm } from '../useSiteForm';

export function CareTeamPanel({ participantId }: { participantId: string }) {
  const { t } = useTranslation('site');
  const { isCoordinator } = useStaff();
  const query = useCareTeam(participantId);
  const careTeamIds = query.data?.map(({ id }) => id) ?? [];
  return (
    <EditablePanel
      title={t('careTeam.title')}
      note={t('careTeam.hint')}
      isReadOnly={!isCoordinator || !query.data}
      renderModal={(onClose) => (
        <CareTeamModal participantId={participantId} careTeamIds={careTeamIds} onClose={onClose} />
      )}
    >
      <QueryView query={query} skeletonHeights={[44]}>
        {(careTeam) =>
          careTeam.length === 0 ? (
            <Text>{t('careTeam.empty')}</Text>
          ) : (
            careTeam.map(({ id, name, email, isCover }) => (
              <div key={id}>
                <Group gap="xs">
                  <Text fw={600}>{name}</Text>
                  {isCover && <Badge variant="light">{t('careTeam.cover')}</Badge>}
                </Group>
                <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
                  {email}
                </Text>
              </div>
            ))
          )
        }
      </QueryView>
    </EditablePanel>
  );
}

interface ModalProps {
  participantId: string;
  careTeamIds: string[];
  onClose: () => void;
}

function CareTeamModal({ participantId, careTeamIds, onClose }: ModalProps) {
  const { t } = useTranslation('site');
  const validateCareTeam = useCareTeamRule();
  const { form, modalProps } = useSiteForm({
    initialValues: { careTeamIds },
    validate: { careTeamIds: validateCareTeam },
    save: (body) =>
      api.put('/participants/{participantId}/care-team', { path: { participantId }, body }),
    event: 'participant:changed',
    onClose,
  });
  return (
    <FormModal title={t('careTeam.edit')} {...modalProps}>
      <CareTeamField {...form.getInputProps('careTeamIds')} />
    </FormModal>
  );
}
