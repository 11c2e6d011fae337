import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface Props {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('discard.title')} size="sm" withCloseButton={false} onClose={onClose}>
      <Text>{t('discard.message')}</Text>
      <Group justify="flex-end" mt="lg">
        <Button variant="default" onClick={onClose}>
          {t('discard.keep')}
        </Button>
        <Button color="red" onClick={onDiscard}>
          {t('discard.confirm')}
        </Button>
      </Group>
    </Dialog>
  );
}
