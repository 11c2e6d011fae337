import type { Schema } from '@calendula/common';
import { ActionIcon, Badge, Group, Menu, Table, Text } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../../services/account';
import { Icon } from '../../../ui';
import type { StaffAction } from './StaffActionModal';

type Member = Schema<'SiteStaffMember'>;

function listActions({ isActive, participantCount, coverCount }: Member): StaffAction[] {
  if (!isActive) return ['reactivate'];
  const actions: StaffAction[] = [];
  if (participantCount > 0) actions.push('reassign');
  if (coverCount > 0) actions.push('endCover');
  return [...actions, 'rename', 'resend', 'deactivate'];
}

export function StaffRow({
  member,
  onSelect,
}: {
  member: Member;
  onSelect: (action: StaffAction) => void;
}) {
  const { t } = useTranslation('site');
  const isSelf = useStaff().id === member.id;
  return (
    <Table.Tr>
      <Table.Td style={{ overflowWrap: 'anywhere' }}>
        <Group gap="xs">
          <Text fw={700}>{member.name}</Text>
          {isSelf && <Badge variant="light">{t('staff.you')}</Badge>}
        </Group>
        <Text size="sm" c="dimmed">
          {member.email}
        </Text>
      </Table.Td>
      <Table.Td>{t(`staff.roles.${member.role}`)}</Table.Td>
      <Table.Td>
        <Caseload member={member} />
      </Table.Td>
      <Table.Td ta="right">
        <Menu position="bottom-end" shadow="md">
          <Menu.Target>
            <ActionIcon
              variant="default"
              size="lg"
              aria-label={t('staff.menu', { name: member.name })}
            >
              <Icon path={mdiDotsHorizontal} />
            </ActionIcon>
          </Menu.Target>
          <Menu.Dropdown>
            {listActions(member).map((action) => (
              <Menu.Item key={action} onClick={() => onSelect(action)}>
                {t(`staff.${action}.label`)}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      </Table.Td>
    </Table.Tr>
  );
}

function Caseload({ member }: { member: Member }) {
  const { t } = useTranslation('site');
  const { isActive, role, participantCount, soleParticipantCount, coverCount } = member;
  if (!isActive) {
    return (
      <Badge variant="light" color="gray">
        {t('staff.deactivated')}
      </Badge>
    );
  }
  if (role === 'coordinator') {
    return (
      <Text size="sm" c="dimmed">
        {t('staff.wholeSite')}
      </Text>
    );
  }
  return (
    <Group gap="xs">
      {t('staff.participantCount', { count: participantCount })}
      {soleParticipantCount > 0 && (
        <Badge variant="light" color="yellow">
          {t('staff.soleCount', { count: soleParticipantCount })}
        </Badge>
      )}
      {coverCount > 0 && (
        <Badge variant="light">{t('staff.coverCount', { count: coverCount })}</Badge>
      )}
    </Group>
  );
}
