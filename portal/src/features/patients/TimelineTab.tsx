import { countDays, type Schema } from '@calendula/common';
import { Button, Divider, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { mdiCheckAll, mdiNotebookOutline } from '@mdi/js';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { api } from '../../services/api';
import {
  createLazyComponent,
  EmptyPanel,
  ErrorAlert,
  Icon,
  LazyBoundary,
  QueryView,
  ShowMoreButton,
} from '../../ui';
import { PastAlerts } from '../alerts/ParticipantAlerts';
import { getTimelineKey, useTimeline } from './queries';
import { TimelineDay } from './TimelineDay';

// The charts library is large, and the timeline must not wait for it.
const CurrentCyclePanels = createLazyComponent(
  'CurrentCyclePanels',
  () => import('../report/CurrentCyclePanels'),
);

type Participant = Schema<'ParticipantDetail'>;

export function TimelineTab({ participant }: { participant: Participant }) {
  const { t } = useTranslation('patients');
  const timeline = useTimeline(participant.id);
  return (
    <SimpleGrid cols={{ base: 1, lg: 2 }}>
      <Stack gap="sm" miw={0}>
        <QueryView query={timeline} skeletonHeights={[190, 150, 150]}>
          {({ pages }) => <TimelineDays participant={participant} pages={pages} />}
        </QueryView>
        <ShowMoreButton query={timeline} label={t('timeline.showEarlier')} />
      </Stack>
      <Stack gap="sm" miw={0}>
        <LazyBoundary>
          <CurrentCyclePanels participantId={participant.id} />
        </LazyBoundary>
        <PastAlerts participantId={participant.id} />
      </Stack>
    </SimpleGrid>
  );
}

function TimelineDays({
  participant,
  pages,
}: {
  participant: Participant;
  pages: Schema<'TimelinePage'>[];
}) {
  const { t } = useTranslation('patients');
  const { site } = useStaff();
  const entries = pages.flatMap((page) => page.items);
  const pendingPhotoIds = pages.flatMap((page) => page.pendingPhotoIds);
  const diaryUpdatedAt = pages[0]?.diaryUpdatedAt;
  if (entries.length === 0) {
    return (
      <EmptyPanel
        icon={mdiNotebookOutline}
        title={t('timeline.empty.title')}
        message={t('timeline.empty.message')}
      />
    );
  }
  return (
    <>
      {diaryUpdatedAt && (
        <ReviewBar participantId={participant.id} reviewedThrough={diaryUpdatedAt} />
      )}
      {participant.timeZone !== site.timeZone && (
        <Text size="xs" c="dimmed">
          {t('timeline.otherZone', { timeZone: participant.timeZone })}
        </Text>
      )}
      {entries.map((entry, index) => {
        const laterDate = entries[index - 1]?.date ?? participant.today;
        const gapDayCount = countDays(entry.date, laterDate) - 1;
        return (
          <Fragment key={entry.id}>
            {gapDayCount > 0 && (
              <Divider
                variant="dashed"
                color="var(--color-inputBorder)"
                label={t('timeline.gap', { count: gapDayCount })}
              />
            )}
            <TimelineDay
              participant={participant}
              entry={entry}
              pendingPhotoIds={pendingPhotoIds}
            />
          </Fragment>
        );
      })}
    </>
  );
}

function ReviewBar({
  participantId,
  reviewedThrough,
}: {
  participantId: string;
  reviewedThrough: string;
}) {
  const { t } = useTranslation('patients');
  const queryClient = useQueryClient();
  const review = useMutation({
    mutationFn: () =>
      api.put('/participants/{participantId}/review', {
        path: { participantId },
        body: { reviewedThrough },
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getTimelineKey(participantId) }),
  });
  return (
    <>
      <Group
        justify="space-between"
        gap="xs"
        bg="var(--color-surfaceMuted)"
        bdrs="lg"
        pl={18}
        pr={8}
        py={8}
      >
        <Text size="sm" fw={600}>
          {t('timeline.unreviewed')}
        </Text>
        <Button
          size="xs"
          variant="default"
          leftSection={<Icon path={mdiCheckAll} size={16} />}
          loading={review.isPending}
          onClick={() => review.mutate()}
        >
          {t('timeline.markReviewed')}
        </Button>
      </Group>
      <ErrorAlert error={review.error} />
    </>
  );
}
