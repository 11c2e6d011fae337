import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSurveyContent } from '../../services/survey/draft';
import { useSurveys } from '../../services/survey/queries';
import { isSurveyOpen, type LocalSurvey } from '../../utils/survey';
import { Button, Heading, QueryView, Screen, Skeleton, StackHeader } from '../ui';
import { AnswerList } from './AnswerList';
import { SurveyForm } from './SurveyForm';
import { SurveyState } from './SurveyState';

/** One cycle's survey: its questions while it is open, and otherwise its state and answers. */
export function SurveyScreen() {
  const { t } = useTranslation('survey');
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  const { surveys, query } = useSurveys();
  const survey = surveys.find((candidate) => candidate.cycleId === cycleId);
  if (survey) return <LoadedSurvey key={cycleId} survey={survey} />;
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryView query={query}>{() => <SurveyState survey={undefined} />}</QueryView>
    </Screen>
  );
}

function LoadedSurvey({ survey }: { survey: LocalSurvey }) {
  const { t } = useTranslation(['survey', 'common']);
  const { content, saveAnswers } = useSurveyContent(survey);
  const header = (
    <StackHeader title={t('title')} subtitle={t('cycle', { number: survey.cycleNumber })} />
  );
  if (!content) {
    return (
      <Screen header={header}>
        <Skeleton />
      </Screen>
    );
  }
  if (isSurveyOpen(survey))
    return <SurveyForm survey={survey} content={content} saveAnswers={saveAnswers} />;
  return (
    <Screen
      header={header}
      footer={<Button label={t('common:actions.done')} onPress={() => router.dismissTo('/')} />}
    >
      <SurveyState survey={survey} />
      {survey.status === 'submitted' && (
        <>
          <Heading variant="label">{t('yourAnswers')}</Heading>
          <AnswerList content={content} />
        </>
      )}
    </Screen>
  );
}
