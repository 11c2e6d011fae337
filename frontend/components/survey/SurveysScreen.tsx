import { formatDate } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSurveyContent } from '../../services/survey/draft';
import { useSurveys } from '../../services/survey/queries';
import { findCurrentSurvey, isSurveyOpen, type LocalSurvey } from '../../utils/survey';
import { Button, EmptyState, Heading, ListRow, QueryView, Screen, StackHeader, Text } from '../ui';
import { SurveyState } from './SurveyState';

const ROW_APPEARANCES = {
  scheduled: { icon: 'calendar-clock-outline', tone: 'neutral' },
  due: { icon: 'clipboard-text-outline', tone: 'accent' },
  draft: { icon: 'clipboard-edit-outline', tone: 'accent' },
  submitted: { icon: 'clipboard-check-outline', tone: 'success' },
  missed: { icon: 'clipboard-clock-outline', tone: 'neutral' },
} as const;

const openSurvey = ({ cycleId }: LocalSurvey) => router.push(`/survey/${cycleId}`);

/** The current survey's introduction or state, above the next survey and the earlier ones. */
export function SurveysScreen() {
  const { t } = useTranslation('survey');
  const { surveys, query } = useSurveys();
  const current = findCurrentSurvey(surveys);
  const open = current && isSurveyOpen(current) ? current : undefined;
  const next = surveys.find(({ status }) => status === 'scheduled');
  const listed = surveys
    .filter((survey) => survey !== open && (survey.status !== 'scheduled' || survey === next))
    .reverse();
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={open && <StartButton survey={open} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[260, 64, 64]}>
        {() => (
          <>
            {open ? <Introduction survey={open} /> : <SurveyState survey={current} />}
            {listed.length > 0 && <Heading variant="label">{t('allSurveys')}</Heading>}
            {listed.map((survey) => (
              <SurveyRow key={survey.cycleId} survey={survey} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Introduction({ survey }: { survey: LocalSurvey }) {
  const { t } = useTranslation('survey');
  const questionSet = useSurveyContent(survey).content?.questionSet;
  if (!questionSet) return null;
  const date = formatDate(survey.lastDate, 'weekdayDayMonth');
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={questionSet.title}
      message={questionSet.introduction}
    >
      <Text isCentered>{t('open.summary', { count: questionSet.questions.length, date })}</Text>
      {!!questionSet.attribution && (
        <Text variant="caption" color="textSecondary" isCentered>
          {questionSet.attribution}
        </Text>
      )}
    </EmptyState>
  );
}

function StartButton({ survey }: { survey: LocalSurvey }) {
  const { t } = useTranslation('survey');
  const hasAnswers = Boolean(useSurveyContent(survey).content?.answers.length);
  return (
    <Button
      label={t(hasAnswers ? 'open.continue' : 'open.start')}
      trailingIcon="arrow-right"
      onPress={() => openSurvey(survey)}
    />
  );
}

function SurveyRow({ survey }: { survey: LocalSurvey }) {
  const { t } = useTranslation(['survey', 'common']);
  const { status, dueDate, lastDate, recordedAt = dueDate } = survey;
  const dates = {
    scheduled: dueDate,
    due: lastDate,
    draft: lastDate,
    missed: lastDate,
    submitted: recordedAt,
  };
  const isUnsent = status === 'submitted' && survey.isWaiting;
  const canOpen = status === 'submitted' || isSurveyOpen(survey);
  return (
    <ListRow
      {...ROW_APPEARANCES[status]}
      title={t('cycle', { number: survey.cycleNumber })}
      subtitle={
        isUnsent
          ? t('common:waitingToSync')
          : t(`status.${status}`, { date: formatDate(dates[status], 'dayMonth') })
      }
      onPress={canOpen ? () => openSurvey(survey) : undefined}
    />
  );
}
