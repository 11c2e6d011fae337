import type { Schema } from '@calendula/common';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useMediaSource } from '../../services/guidance/media';
import type { Mission } from '../../utils/missions';
import { Card, Heading, Notice, Text } from '../ui';
import { GuidanceFrame } from './GuidanceFrame';
import { VideoPlayback } from './VideoPlayback';
import { VideoPoster } from './VideoPoster';

interface Props {
  mission: Mission;
  video: Schema<'GuidanceVideo'>;
}

/** Nothing is downloaded until the patient presses Play. The transcript needs no network. */
export function VideoGuidanceView({ mission, video }: Props) {
  const { t } = useTranslation('guidance');
  const { mediaLoader } = useAdapters();
  const getMediaSource = useMediaSource();
  const [hasFailed, setHasFailed] = useState(false);
  const loading = useMutation({
    mutationFn: () => mediaLoader.resolveVideo(getMediaSource(video.videoId)),
    onMutate: () => setHasFailed(false),
    onError: () => setHasFailed(true),
    gcTime: 0,
  });
  return (
    <GuidanceFrame mission={mission} isScrollable>
      {loading.isSuccess && !hasFailed ? (
        <VideoPlayback source={loading.data} video={video} onError={() => setHasFailed(true)} />
      ) : (
        <VideoPoster video={video} isLoading={loading.isPending} onPlay={() => loading.mutate()} />
      )}
      {hasFailed && (
        <Notice tone="accent" title={t('video.failedTitle')} message={t('video.failed')} />
      )}
      <Card>
        <Heading>{t('video.transcript')}</Heading>
        {video.captions.map(({ startSeconds, text }) => (
          <Text key={startSeconds}>{text}</Text>
        ))}
      </Card>
    </GuidanceFrame>
  );
}
