import type { Schema } from '@calendula/common';
import { Alert, Anchor, List } from '@mantine/core';
import { mdiProgressWrench } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useStaff } from '../../services/account';
import { Icon } from '../../ui';
import { useSiteSettings } from './queries';

const PATHS_BY_STEP: Record<Schema<'SiteSetupStep'>, string> = {
  urgent_phone: '/site/contacts',
  emergency_phone: '/site/contacts',
  staff_phone: '/site/contacts',
  content_approval: '/site/trial',
  clinician: '/site/staff',
};

export function SetupNotice() {
  return useStaff().isCoordinator ? <MissingSteps /> : null;
}

/** Lists what the site must still do before it can approve an applicant, or nothing if it is ready. */
export function MissingSteps() {
  const { t } = useTranslation('site');
  const missingSteps = useSiteSettings().data?.missingSteps;
  if (!missingSteps?.length) return null;
  return (
    <Alert
      color="yellow"
      icon={<Icon path={mdiProgressWrench} />}
      title={t('setup.title')}
      data-print="hidden"
    >
      {t('setup.message')}
      <List size="sm" mt={4} spacing={4}>
        {missingSteps.map((step) => (
          <List.Item key={step}>
            <Anchor
              component={Link}
              to={PATHS_BY_STEP[step]}
              c="inherit"
              underline="always"
              inherit
            >
              {t(`setup.steps.${step}`)}
            </Anchor>
          </List.Item>
        ))}
      </List>
    </Alert>
  );
}
