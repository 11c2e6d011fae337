import { countDays, formatDate, type Schema } from '@calendula/common';
import { Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiChevronDown, mdiChevronUp, mdiNotePlusOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { formatInZone } from '../../services/time';
import { Flag, Icon, Panel } from '../../ui';
import { AnnotationDialog, AnnotationNote } from './Annotations';
import { CycleDayText } from './CycleDayText';
import { RevisionContent } from './RevisionContent';

interface Props {
  participant: Schema<'ParticipantDetail'>;
  entry: Schema<'TimelineEntry'>;
  pendingPhotoIds: string[];
}

export function TimelineDay({ participant, entry, pendingPhotoIds }: Props) {
  const { t } = useTranslation('patients');
  const [showsRevisions, revisionList] = useDisclosure();
  const [isAnnotating, annotationDialog] = useDisclosure();
  const [current, ...earlier] = entry.revisions;
  if (!current) throw new Error(`Entry ${entry.id} has no revision`);
  const relativeDays = [t('time.today'), t('time.yesterday')];
  const day =
    relativeDays[countDays(entry.date, participant.today)] ??
    formatDate(entry.date, 'weekdayDayMonth');
  const title = t('timeline.dayTitle', {
    day,
    time: formatInZone(current.recordedAt, 'time', current.timeZone),
  });
  const summary = (
    <Group gap="xs">
      <Text size="xs" c="dimmed">
        {entry.cycle && <CycleDayText cycle={entry.cycle} />}
        {entry.cycle && entry.emotionTemp !== undefined && ' · '}
        {entry.emotionTemp !== undefined && t('timeline.mood', { value: entry.emotionTemp })}
      </Text>
      {entry.isUnreviewed && <Flag tone="neutral">{t('new')}</Flag>}
    </Group>
  );
  return (
    <Panel title={title} aside={summary} pb="xs">
      <Stack gap="xs">
        <RevisionContent revision={current} pendingPhotoIds={pendingPhotoIds} />
        {entry.annotations.map((annotation) => (
          <AnnotationNote key={annotation.id} annotation={annotation} />
        ))}
        <Group gap="xs" mx={-8} data-print="hidden">
          {earlier.length > 0 && (
            <Button
              variant="subtle"
              size="compact-xs"
              h={28}
              aria-expanded={showsRevisions}
              rightSection={
                <Icon path={showsRevisions ? mdiChevronUp : mdiChevronDown} size={16} />
              }
              onClick={revisionList.toggle}
            >
              {t('timeline.earlierRevisions', { count: earlier.length })}
            </Button>
          )}
          <Button
            variant="subtle"
            size="compact-xs"
            h={28}
            ml="auto"
            leftSection={<Icon path={mdiNotePlusOutline} size={16} />}
            onClick={annotationDialog.open}
          >
            {t('annotation.add')}
          </Button>
        </Group>
        {showsRevisions &&
          earlier.map((revision) => (
            <EarlierRevision
              key={revision.id}
              revision={revision}
              pendingPhotoIds={pendingPhotoIds}
            />
          ))}
      </Stack>
      {isAnnotating && (
        <AnnotationDialog
          participantId={participant.id}
          entry={entry}
          onClose={annotationDialog.close}
        />
      )}
    </Panel>
  );
}

function EarlierRevision({
  revision,
  pendingPhotoIds,
}: {
  revision: Schema<'TimelineRevision'>;
  pendingPhotoIds: string[];
}) {
  const { t } = useTranslation('patients');
  const time = formatInZone(revision.recordedAt, 'time', revision.timeZone);
  return (
    <Box bg="var(--color-background)" bdrs="md" p="sm" mb={8}>
      <Group justify="space-between" mb="xs">
        <Title order={3} fz="sm">
          {t('timeline.revisionTitle', { number: revision.number, time })}
        </Title>
        {revision.emotionTemp !== undefined && (
          <Text size="xs" c="dimmed">
            {t('timeline.mood', { value: revision.emotionTemp })}
          </Text>
        )}
      </Group>
      <RevisionContent revision={revision} pendingPhotoIds={pendingPhotoIds} />
    </Box>
  );
}
