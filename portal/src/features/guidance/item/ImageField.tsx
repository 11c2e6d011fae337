import type { Schema } from '@calendula/common';
import { Button, Group, Input, SimpleGrid, Stack, UnstyledButton } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../ui';
import { Picture } from '../Picture';
import { UploadButton } from './UploadButton';

const BORDER = '1px solid var(--color-border)';

interface Props {
  label: string;
  /** The items whose images can be reused. */
  items: Schema<'GuidanceItem'>[];
  imageId: string | undefined;
  error?: ReactNode;
  onChange: (imageId: string) => void;
  onRemove?: () => void;
}

/** Lists each image once, with the heading of a card that uses it. */
function listImages(items: Schema<'GuidanceItem'>[]) {
  const cards = items.flatMap(({ content }) => content.cards);
  return [
    ...new Map(cards.flatMap(({ imageId, title }) => (imageId ? [[imageId, title] as const] : []))),
  ];
}

export function ImageField({ label, items, imageId, error, onChange, onRemove }: Props) {
  const { t } = useTranslation('guidance');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const images = listImages(items);
  const chooseImage = (chosenId: string) => {
    onChange(chosenId);
    setIsPickerOpen(false);
  };
  return (
    <Group role="group" aria-label={label} wrap="nowrap" align="flex-start">
      <Picture imageId={imageId} w={108} bd={BORDER} />
      <Stack gap={6} flex={1}>
        <div>
          <Input.Label labelElement="div">{label}</Input.Label>
          <Input.Description>{t('media.imageHelp')}</Input.Description>
        </div>
        <UploadButton
          kind="image"
          label={t('media.uploadImage')}
          onUploaded={({ id }) => onChange(id)}
        >
          {images.length > 0 && (
            <Button variant="default" size="xs" onClick={() => setIsPickerOpen(true)}>
              {t('media.chooseImage')}
            </Button>
          )}
          {imageId && onRemove && (
            <Button
              variant="subtle"
              size="xs"
              aria-label={t('media.removeImage')}
              onClick={onRemove}
            >
              {t('media.remove')}
            </Button>
          )}
        </UploadButton>
        {error && <Input.Error>{error}</Input.Error>}
      </Stack>
      {isPickerOpen && (
        <Dialog title={t('media.libraryTitle')} size="xl" onClose={() => setIsPickerOpen(false)}>
          <SimpleGrid cols={{ base: 3, sm: 5 }} spacing="xs">
            {images.map(([id, title]) => (
              <UnstyledButton
                key={id}
                aria-label={title}
                title={title}
                onClick={() => chooseImage(id)}
              >
                <Picture
                  imageId={id}
                  bd={id === imageId ? '2px solid var(--color-accent)' : BORDER}
                />
              </UnstyledButton>
            ))}
          </SimpleGrid>
        </Dialog>
      )}
    </Group>
  );
}
