import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('notFound.action')} onPress={() => router.replace('/')} />}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </Screen>
  );
}
