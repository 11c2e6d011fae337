import { Checkbox, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../ui';
import { useSiteStaff } from './queries';

const MAX_CARE_TEAM_SIZE = 20;

interface Props {
  value?: string[];
  error?: ReactNode;
  onChange: (accountIds: string[]) => void;
}

export function useCareTeamRule() {
  const { t } = useTranslation('site');
  return ({ length }: string[]) => {
    if (length === 0) return t('careTeam.tooFew');
    return length > MAX_CARE_TEAM_SIZE ? t('careTeam.tooMany', { max: MAX_CARE_TEAM_SIZE }) : null;
  };
}

/** Chooses among the site's active clinicians. */
export function CareTeamField({ value, error, onChange }: Props) {
  const { t } = useTranslation('site');
  const staffQuery = useSiteStaff();
  return (
    <Checkbox.Group
      label={t('careTeam.title')}
      description={t('careTeam.hint')}
      value={value}
      error={error}
      onChange={onChange}
    >
      <Stack gap="sm" py="xs" px={4} mah={240} style={{ overflowY: 'auto' }}>
        <QueryView query={staffQuery} skeletonHeights={[44]}>
          {(staff) =>
            staff
              .filter(({ role, isActive }) => role === 'clinician' && isActive)
              .map(({ id, name, participantCount }) => (
                <Checkbox
                  key={id}
                  value={id}
                  label={name}
                  description={t('staff.participantCount', { count: participantCount })}
                />
              ))
          }
        </QueryView>
      </Stack>
    </Checkbox.Group>
  );
}
