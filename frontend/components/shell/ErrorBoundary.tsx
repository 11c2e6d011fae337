import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SessionProvider } from '../../context/SessionContext';
import { ContactList } from '../help/ContactList';
import { Button, EmptyState, Screen } from '../ui';

/** Replaces the whole app after a render error, so it loads the stored contacts itself. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('actions.retry')} onPress={() => void retry()} />}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <SessionProvider>
        <ContactList />
      </SessionProvider>
    </Screen>
  );
}
