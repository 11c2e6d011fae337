import type { Schema } from '@calendula/common';
import { Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatInZone } from '../../services/time';
import { Flag, GradeCell, QueryView } from '../../ui';
import { describeAnswer } from './describeAnswer';
import { PhotoStrip } from './PhotoStrip';
import { useCatalogueVersion } from './queries';

type Revision = Schema<'TimelineRevision'>;

/** One revision's marks and symptoms, in the wording of the catalogue version that the patient saw. */
export function RevisionContent({
  revision,
  pendingPhotoIds,
}: {
  revision: Revision;
  pendingPhotoIds: string[];
}) {
  const { t } = useTranslation('patients');
  const catalogue = useCatalogueVersion(revision.catalogueVersion);
  return (
    <Stack gap="sm">
      <RevisionMarks revision={revision} />
      {revision.items.length === 0 ? (
        <Group gap="sm">
          <GradeCell grade={0} size={34} />
          <Text size="sm" fw={700}>
            {t('timeline.noSymptoms')}
          </Text>
        </Group>
      ) : (
        <QueryView query={catalogue} skeletonHeights={revision.items.map(() => 40)}>
          {({ symptoms }) =>
            revision.items.map((item) => (
              <SymptomRow
                key={item.symptomId}
                item={item}
                symptom={symptoms.find(({ id }) => id === item.symptomId)}
                pendingPhotoIds={pendingPhotoIds}
              />
            ))
          }
        </QueryView>
      )}
    </Stack>
  );
}

function RevisionMarks({ revision }: { revision: Revision }) {
  const { t } = useTranslation('patients');
  const { isPartial, isMerge, isLate, receivedAt, timeZone, clockSkewSeconds } = revision;
  const marks = [
    isPartial && t('marks.partial'),
    isMerge && t('marks.merged'),
    isLate && t('marks.late', { time: formatInZone(receivedAt, 'dateTime', timeZone) }),
    clockSkewSeconds !== undefined &&
      t(clockSkewSeconds > 0 ? 'marks.clockAhead' : 'marks.clockBehind', {
        duration: formatDuration(Math.abs(clockSkewSeconds)),
      }),
  ].filter((mark) => mark !== false);
  if (marks.length === 0) return null;
  return (
    <Group gap={4}>
      {marks.map((mark) => (
        <Flag key={mark} tone="warning">
          {mark}
        </Flag>
      ))}
    </Group>
  );
}

interface SymptomRowProps {
  item: Schema<'SymptomItem'>;
  /** Undefined if a merge kept a symptom that the newer catalogue version has dropped. */
  symptom: Schema<'Symptom'> | undefined;
  pendingPhotoIds: string[];
}

function SymptomRow({ item, symptom, pendingPhotoIds }: SymptomRowProps) {
  const { t } = useTranslation('patients');
  const name = symptom?.name ?? item.symptomId;
  return (
    <Group gap="sm" align="flex-start" wrap="nowrap">
      <GradeCell grade={item.grade} size={34} context={name} />
      <Stack gap={2} miw={0} mt={-3} style={{ overflowWrap: 'anywhere' }}>
        <div>
          <Text size="sm" fw={700}>
            {name}
          </Text>
          <Text fz={14} c="dimmed">
            {item.isGradeDerived ? t('marks.derivedGrade') : symptom?.gradeAnchors[item.grade]}
          </Text>
        </div>
        {item.answers.map((answer) => {
          const question = symptom?.questions.find(({ id }) => id === answer.questionId);
          return (
            <Text key={answer.questionId} fz={14} c="dimmed">
              {question?.text ?? answer.questionId}{' '}
              <Text span inherit fw={600} c="var(--color-text)" style={{ whiteSpace: 'pre-wrap' }}>
                {describeAnswer(answer, question)}
              </Text>
            </Text>
          );
        })}
        <PhotoStrip photoIds={item.photoIds} pendingPhotoIds={pendingPhotoIds} subject={name} />
      </Stack>
    </Group>
  );
}
