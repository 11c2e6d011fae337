import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAccountPlusOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, Icon, QueryView } from '../../../ui';
import { useSiteStaff } from '../queries';
import { InvitationModal } from './InvitationModal';
import { StaffActionModal, type StaffSelection } from './StaffActionModal';
import { StaffRow } from './StaffRow';

export function StaffTab() {
  const { t } = useTranslation('site');
  const staffQuery = useSiteStaff();
  const [isInviting, invitation] = useDisclosure();
  const [selection, setSelection] = useState<StaffSelection>();
  return (
    <>
      <Group justify="space-between" wrap="nowrap">
        <Text size="sm" c="dimmed">
          {t('staff.intro')}
        </Text>
        <Button
          flex="none"
          leftSection={<Icon path={mdiAccountPlusOutline} />}
          onClick={invitation.open}
        >
          {t('staff.invite.label')}
        </Button>
      </Group>
      <QueryView query={staffQuery} skeletonHeights={[64, 64, 64]}>
        {(staff) => (
          <DataTable
            columns={[
              t('staff.columns.name'),
              t('staff.columns.role'),
              t('staff.columns.participants'),
            ]}
          >
            {staff.map((member) => (
              <StaffRow
                key={member.id}
                member={member}
                onSelect={(action) => setSelection({ member, action })}
              />
            ))}
          </DataTable>
        )}
      </QueryView>
      {isInviting && <InvitationModal onClose={invitation.close} />}
      {selection && <StaffActionModal {...selection} onClose={() => setSelection(undefined)} />}
    </>
  );
}
