import type { Schema } from '@calendula/common';
import { Button, FileButton, Group, Progress } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAlert, Icon } from '../../../ui';
import { UPLOAD_KEY, uploadMedia } from '../queries';

const ACCEPTED_TYPES = { image: 'image/png,image/jpeg', video: 'video/mp4' };

interface Props {
  kind: Schema<'GuidanceMediaKind'>;
  label: string;
  onUploaded: (media: Schema<'GuidanceMedia'>) => void;
  /** Other buttons on the same line. */
  children?: ReactNode;
}

export function UploadButton({ kind, label, onUploaded, children }: Props) {
  const { t } = useTranslation('guidance');
  const resetRef = useRef<() => void>(null);
  const [fraction, setFraction] = useState(0);
  const uploading = useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: (file: File) => uploadMedia(file, kind, setFraction),
    onMutate: () => setFraction(0),
    // Without a reset, choosing the same file again would fire no change.
    onSettled: () => resetRef.current?.(),
  });
  // An effect does not run for a card that was removed during its upload, and uses its current index.
  const reportUpload = useEffectEvent((media: Schema<'GuidanceMedia'>) => {
    onUploaded(media);
    // The effect runs again when a retained page returns, and must not undo a later choice.
    uploading.reset();
  });
  useEffect(() => {
    if (uploading.data) reportUpload(uploading.data);
  }, [uploading.data]);
  return (
    <>
      <Group gap="xs">
        <FileButton
          accept={ACCEPTED_TYPES[kind]}
          resetRef={resetRef}
          onChange={(file) => file && uploading.mutate(file)}
        >
          {(props) => (
            <Button
              {...props}
              variant="default"
              size="xs"
              loading={uploading.isPending}
              leftSection={<Icon path={mdiTrayArrowUp} size={16} />}
            >
              {label}
            </Button>
          )}
        </FileButton>
        {children}
      </Group>
      {uploading.isPending && <Progress aria-label={t('media.progress')} value={100 * fraction} />}
      <ErrorAlert error={uploading.error} namespace="guidance" />
    </>
  );
}
