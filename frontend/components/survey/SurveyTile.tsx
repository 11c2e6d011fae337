import { formatDate } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useSurveyContent } from '../../services/survey/draft';
import { useSurveys } from '../../services/survey/queries';
import { findCurrentSurvey, isSurveyOpen, type LocalSurvey } from '../../utils/survey';
import { Tile } from '../ui';

const openSurveys = () => router.push('/survey');

export function SurveyTile() {
  const { t } = useTranslation(['survey', 'common']);
  const { surveys, query } = useSurveys();
  const survey = findCurrentSurvey(surveys);
  if (survey && isSurveyOpen(survey)) return <OpenSurveyTile survey={survey} />;

  const getCaption = () => {
    if (!query.data) return t(query.error ? 'tile.failed' : 'tile.loading');
    if (!survey) return t('tile.none');
    if (survey.status === 'scheduled') {
      return t('tile.scheduled', { date: formatDate(survey.dueDate, 'dayMonth') });
    }
    if (survey.status === 'missed') return t('tile.missed', { number: survey.cycleNumber });
    return survey.isWaiting
      ? t('common:waitingToSync')
      : t('tile.submitted', { number: survey.cycleNumber });
  };
  const isDone = survey?.status === 'submitted' && !survey.isWaiting;
  return (
    <Tile
      title={t('tile.title')}
      caption={getCaption()}
      icon={isDone ? 'clipboard-check-outline' : 'clipboard-text-outline'}
      tone={isDone ? 'success' : 'neutral'}
      onPress={openSurveys}
    />
  );
}

function OpenSurveyTile({ survey }: { survey: LocalSurvey }) {
  const { t } = useTranslation('survey');
  const today = useToday();
  const { content } = useSurveyContent(survey);
  const getCaption = () => {
    if (today === survey.lastDate) return t('tile.lastDay');
    if (!content?.answers.length)
      return t('tile.due', { date: formatDate(survey.lastDate, 'weekday') });
    return t('tile.draft', {
      answered: content.answers.length,
      total: content.questionSet.questions.length,
    });
  };
  return (
    <Tile
      title={t('tile.dueTitle')}
      caption={getCaption()}
      icon="clipboard-text-outline"
      tone="accent"
      onPress={openSurveys}
    />
  );
}
