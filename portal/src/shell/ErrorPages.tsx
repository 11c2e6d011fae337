import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiLockOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, Outlet } from 'react-router';
import { useStaff } from '../services/account';
import { EmptyState } from '../ui';

export function ErrorPage() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={mdiAlertCircleOutline} title={t('crash.title')} message={t('crash.message')}>
      <Button onClick={() => location.reload()}>{t('crash.action')}</Button>
    </EmptyState>
  );
}

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiMapMarkerQuestionOutline}
      title={t('notFound.title')}
      message={t('notFound.message')}
    >
      <Button component={Link} to="/patients">
        {t('notFound.action')}
      </Button>
    </EmptyState>
  );
}

export function CoordinatorOnly() {
  const { t } = useTranslation();
  if (useStaff().isCoordinator) return <Outlet />;
  return (
    <EmptyState
      icon={mdiLockOutline}
      title={t('coordinatorOnly.title')}
      message={t('coordinatorOnly.message')}
    />
  );
}
