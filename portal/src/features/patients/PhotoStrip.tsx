import { Group, Image, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCloudUploadOutline, mdiRefresh } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Icon } from '../../ui';

const THUMBNAIL_SIZE = 84;

interface Props {
  photoIds: string[];
  pendingPhotoIds: string[];
  /** What the photos show, for their alternative text. */
  subject: string;
}

export function PhotoStrip({ photoIds, pendingPhotoIds, subject }: Props) {
  const { t } = useTranslation('patients');
  if (photoIds.length === 0) return null;
  return (
    <Group gap="xs" mt={4}>
      {photoIds.map((photoId, index) =>
        pendingPhotoIds.includes(photoId) ? (
          <PhotoPlaceholder
            key={photoId}
            icon={mdiCloudUploadOutline}
            label={t('photo.uploading')}
          />
        ) : (
          <Photo
            key={photoId}
            photoId={photoId}
            title={t('photo.title', { number: index + 1, subject })}
          />
        ),
      )}
    </Group>
  );
}

function Photo({ photoId, title }: { photoId: string; title: string }) {
  const { t } = useTranslation('patients');
  const [isEnlarged, enlargement] = useDisclosure();
  const [hasFailed, setHasFailed] = useState(false);
  const source = `/photos/${photoId}`;
  if (hasFailed) {
    return (
      <UnstyledButton bdrs="md" onClick={() => setHasFailed(false)}>
        <PhotoPlaceholder icon={mdiRefresh} label={t('photo.failed')} />
      </UnstyledButton>
    );
  }
  return (
    <>
      <UnstyledButton bdrs="md" style={{ cursor: 'zoom-in' }} onClick={enlargement.open}>
        <Image
          src={source}
          alt={title}
          w={THUMBNAIL_SIZE}
          h={THUMBNAIL_SIZE}
          radius="md"
          loading="lazy"
          onError={() => setHasFailed(true)}
        />
      </UnstyledButton>
      {isEnlarged && (
        <Dialog onClose={enlargement.close} title={title} size="xl">
          <Image src={source} alt={title} fit="contain" mah="72vh" radius="md" />
        </Dialog>
      )}
    </>
  );
}

function PhotoPlaceholder({ icon, label }: { icon: string; label: string }) {
  return (
    <Stack
      component="span"
      w={THUMBNAIL_SIZE}
      h={THUMBNAIL_SIZE}
      gap={2}
      align="center"
      justify="center"
      c="dimmed"
      bd="1px dashed var(--color-inputBorder)"
      bdrs="md"
    >
      <Icon path={icon} />
      <Text span size="xs" ta="center" lh={1.2}>
        {label}
      </Text>
    </Stack>
  );
}
