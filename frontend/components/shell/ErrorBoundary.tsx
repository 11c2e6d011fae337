import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { SessionContext } from '../../context/SessionContext';
import { useRequest } from '../../hooks/useRequest';
import { Session } from '../../services/session';
import { ContactList } from '../help/ContactList';
import { Button, EmptyState, Screen } from '../ui';

/**
 * Replaces the whole app after a render error, so it loads the stored contacts itself. It does not
 * use `SessionProvider`, which throws if storage is unreadable.
 */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { apiUrl, tokenStore } = useAdapters();
  const [session] = useState(() => new Session(apiUrl, tokenStore));
  const { isPending, runRequest } = useRequest();
  useEffect(() => void session.load().catch(console.warn), [session]);
  // A cached response may be the cause, and would then fail on every start.
  const restartApp = () =>
    runRequest(() => session.discardCacheIfOnline().catch(console.warn).then(retry));
  return (
    <Screen footer={<Button label={t('actions.retry')} isBusy={isPending} onPress={restartApp} />}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <SessionContext value={session}>
        <ContactList />
      </SessionContext>
    </Screen>
  );
}
