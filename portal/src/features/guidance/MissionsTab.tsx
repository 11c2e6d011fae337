import { formatDate, type Schema } from '@calendula/common';
import { Anchor, Badge, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { mdiCheck, mdiHandHeartOutline } from '@mdi/js';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { EmptyPanel, Icon, Panel, QueryView, ShowMoreButton } from '../../ui';
import { Picture } from './Picture';
import { PreviewModal } from './PreviewModal';

export function MissionsTab({ participantId }: { participantId: string }) {
  const { t } = useTranslation('guidance');
  const query = useInfiniteQuery({
    queryKey: ['missions', participantId],
    queryFn: ({ pageParam }) =>
      api.get('/participants/{participantId}/missions', {
        path: { participantId },
        query: { before: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextBefore,
    meta: { participantId, refetchOn: ['entry:saved', 'mission:changed', 'guidance:changed'] },
  });
  return (
    <Stack>
      <QueryView query={query} skeletonHeights={[160, 160]}>
        {({ pages }) =>
          pages[0]?.days.length === 0 ? (
            <EmptyPanel
              icon={mdiHandHeartOutline}
              title={t('missions.emptyTitle')}
              message={t('missions.emptyMessage')}
            />
          ) : (
            <SimpleGrid cols={{ base: 1, lg: 2 }}>
              {pages.flatMap(({ days, timeZone }) =>
                days.map((day) => <DayPanel key={day.date} day={day} timeZone={timeZone} />),
              )}
            </SimpleGrid>
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </Stack>
  );
}

function DayPanel({
  day: { date, missions },
  timeZone,
}: {
  day: Schema<'MissionDay'>;
  timeZone: string;
}) {
  const { t } = useTranslation('guidance');
  const { data: catalogue } = useQuery({
    queryKey: ['missionSymptoms'],
    queryFn: () => api.get('/catalogue'),
    staleTime: Infinity,
    meta: { refetchOn: ['catalogue:changed'] },
  });
  const count = missions.length;
  const doneCount = missions.filter(({ doneAt }) => doneAt).length;
  return (
    <Panel
      title={formatDate(date, 'weekdayDayMonth')}
      aside={
        <Text size="sm" c="dimmed">
          {count === 0 ? t('missions.none') : t('missions.summary', { doneCount, count })}
        </Text>
      }
    >
      <Stack gap="sm" role={count > 0 ? 'list' : undefined}>
        {missions.map((mission) => (
          <MissionRow
            key={mission.guidance.id}
            mission={mission}
            symptomName={
              catalogue?.symptoms.find(({ id }) => id === mission.guidance.content.symptomId)?.name
            }
            timeZone={timeZone}
          />
        ))}
      </Stack>
    </Panel>
  );
}

interface RowProps {
  mission: Schema<'Mission'>;
  symptomName: string | undefined;
  timeZone: string;
}

function MissionRow({ mission: { guidance, grade, doneAt }, symptomName, timeZone }: RowProps) {
  const { t } = useTranslation(['guidance', 'common']);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { content, version } = guidance;
  const details = [
    symptomName,
    grade === undefined ? t('missions.noLongerApplies') : t('common:grade', { grade }),
    content.purpose === 'get_help' && t('purposes.get_help'),
    t('item.version', { version }),
  ];
  return (
    <Group role="listitem" wrap="nowrap" gap="sm">
      <Picture imageId={content.video?.posterId ?? content.cards[0]?.imageId} w={60} bdrs="sm" />
      <Stack gap={0} flex={1} align="flex-start">
        <Anchor
          component="button"
          ta="start"
          size="sm"
          fw={700}
          c="var(--color-text)"
          onClick={() => setIsPreviewOpen(true)}
        >
          {content.title}
        </Anchor>
        <Text size="xs" c="dimmed">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Badge
        variant="light"
        color={doneAt ? 'green' : 'gray'}
        flex="none"
        leftSection={doneAt && <Icon path={mdiCheck} size={14} />}
      >
        {doneAt
          ? t('missions.doneAt', { time: formatDate(doneAt, 'time', timeZone) })
          : t('missions.notDone')}
      </Badge>
      {isPreviewOpen && (
        <PreviewModal
          content={content}
          symptomName={symptomName}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Group>
  );
}
