import type { Schema } from '@calendula/common';
import { Box, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { Picture } from './Picture';
import { getMediaUrl } from './queries';

const BORDER = '1px solid var(--color-border)';

interface Props {
  content: Schema<'GuidanceContent'>;
  symptomName: string | undefined;
  cardIndex: number;
  onCardChange: (cardIndex: number) => void;
}

/** Draws an item the way the app's deck and video screens do. */
export function PhonePreview({ content, symptomName, cardIndex, onCardChange }: Props) {
  const { t } = useTranslation('guidance');
  const { urgentPhone } = useStaff().site.contacts;
  const { title, cards, video, purpose } = content;
  const card = cards[cardIndex];
  const hasNext = cardIndex < cards.length - 1;
  return (
    <Stack
      role="region"
      aria-label={t('preview.title')}
      gap={0}
      w={340}
      maw="100%"
      h={660}
      mx="auto"
      bg="var(--color-background)"
      bd="6px solid var(--color-heroEnd)"
      bdrs={36}
      style={{ overflow: 'hidden', overflowWrap: 'anywhere' }}
    >
      <Box ta="center" px="lg" pt="lg" pb="sm">
        <Text fz="lg" fw={800} lh={1.25}>
          {title || t('preview.untitled')}
        </Text>
        <Text size="xs" c="dimmed">
          {symptomName}
        </Text>
      </Box>
      <Stack tabIndex={0} flex={1} px="md" pb="sm" gap="sm" style={{ overflowY: 'auto' }}>
        {video && <VideoPreview key={video.videoId} video={video} />}
        {card && (
          <Paper radius="xl" bd={BORDER} p={8} my="auto">
            <Picture imageId={card.imageId} />
            <Stack gap={6} p="sm">
              <Text fz={22} fw={900} lh={1.2}>
                {card.title}
              </Text>
              <Text style={{ whiteSpace: 'pre-wrap' }}>{card.text}</Text>
            </Stack>
          </Paper>
        )}
      </Stack>
      {card && (
        <Text size="xs" c="dimmed" ta="center" pb="xs" aria-live="polite">
          {t('preview.position', { number: cardIndex + 1, count: cards.length })}
        </Text>
      )}
      <Stack gap="xs" p="md" bg="var(--color-surface)" style={{ borderTop: BORDER }}>
        {purpose === 'get_help' && (
          <Button component="div" color="red" radius="xl" size="md" style={{ cursor: 'default' }}>
            {t('preview.call', { number: urgentPhone })}
          </Button>
        )}
        <Group gap="xs">
          {cardIndex > 0 && (
            <Button
              variant="default"
              radius="xl"
              size="md"
              onClick={() => onCardChange(cardIndex - 1)}
            >
              {t('preview.previous')}
            </Button>
          )}
          <Button
            flex={1}
            radius="xl"
            size="md"
            onClick={() => onCardChange(hasNext ? cardIndex + 1 : 0)}
          >
            {t(hasNext ? 'preview.next' : 'preview.done')}
          </Button>
        </Group>
      </Stack>
    </Stack>
  );
}

function VideoPreview({ video }: { video: Schema<'GuidanceVideo'> }) {
  const { t } = useTranslation('guidance');
  const [seconds, setSeconds] = useState(0);
  const { videoId, posterId, captions } = video;
  const caption = captions.find(
    ({ startSeconds, endSeconds }) => startSeconds <= seconds && seconds < endSeconds,
  );
  return (
    <>
      <Paper
        radius="xl"
        bd={BORDER}
        bg="var(--color-heroEnd)"
        flex="none"
        style={{ overflow: 'hidden' }}
      >
        {videoId ? (
          <video
            controls
            preload="metadata"
            src={getMediaUrl(videoId)}
            poster={posterId ? getMediaUrl(posterId) : undefined}
            style={{ display: 'block', width: '100%', aspectRatio: '4 / 3' }}
            onTimeUpdate={(event) => setSeconds(event.currentTarget.currentTime)}
          />
        ) : (
          <Picture imageId={posterId} bdrs={0} />
        )}
        <Text c="var(--color-onHero)" size="sm" fw={700} ta="center" p="sm" mih={70}>
          {caption?.text}
        </Text>
      </Paper>
      <Paper radius="lg" bd={BORDER} p="md">
        <Text fw={800}>{t('preview.transcript')}</Text>
        {captions.map(({ text }, index) => (
          <Text key={index} size="sm" mt="xs">
            {text}
          </Text>
        ))}
      </Paper>
    </>
  );
}
