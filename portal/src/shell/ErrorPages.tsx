import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiLockOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { useStaff } from '../services/account';
import { MessagePage } from '../ui';

export function ErrorPage() {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={mdiAlertCircleOutline}
      isFailure
      title={t('crash.title')}
      message={t('crash.message')}
    >
      <Button onClick={() => location.reload()}>{t('crash.action')}</Button>
    </MessagePage>
  );
}

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={mdiMapMarkerQuestionOutline}
      title={t('notFound.title')}
      message={t('notFound.message')}
    />
  );
}

export function CoordinatorOnly() {
  const { t } = useTranslation();
  if (useStaff().isCoordinator) return <Outlet />;
  return (
    <MessagePage
      icon={mdiLockOutline}
      title={t('coordinatorOnly.title')}
      message={t('coordinatorOnly.message')}
    />
  );
}
