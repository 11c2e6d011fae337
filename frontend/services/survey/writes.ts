import { useTranslation } from 'react-i18next';
import { findAnswerLabel, type LocalSurvey } from '../../utils/survey';
import { useEnqueueWrite } from '../sync/hooks';
import type { SurveyContent } from './draft';

/** Returns a function that queues a survey's answers, as a draft or as its submission. */
export function useEnqueueSurvey({ cycleId, cycleNumber }: LocalSurvey) {
  const { t } = useTranslation('survey');
  const enqueueWrite = useEnqueueWrite();
  return ({ questionSet, answers }: SurveyContent, { isSubmitted }: { isSubmitted: boolean }) =>
    enqueueWrite({
      path: '/surveys',
      body: { cycleId, questionSetVersion: questionSet.version, isSubmitted, answers },
      resourceKey: `survey/${cycleId}`,
      title: t(isSubmitted ? 'write.title' : 'write.draftTitle', { number: cycleNumber }),
      summary: questionSet.questions
        .map((question) => `${question.text} ${findAnswerLabel(question, answers) ?? t('skipped')}`)
        .join('\n'),
    });
}
