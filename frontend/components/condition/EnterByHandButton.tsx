import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Replaces a monitor screen with the form for a manual reading. */
export function EnterByHandButton({ isPrimary = false }) {
  const { t } = useTranslation('condition');
  return (
    <Button
      label={t('enterByHand')}
      variant={isPrimary ? 'primary' : 'plain'}
      onPress={() => router.replace('/readings/new')}
    />
  );
}
