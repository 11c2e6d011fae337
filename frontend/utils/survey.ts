import type { IsoDate, Schema } from '@calendula/common';
import type { LocalWrite } from '../services/sync/hooks';

/** A survey as the phone knows it: the server's copy, with today's date and local writes applied. */
export type LocalSurvey = Schema<'Survey'> & { isWaiting: boolean };

export function overlaySurveys(
  stored: Schema<'Survey'>[],
  writes: LocalWrite<'/surveys'>[],
  today: IsoDate,
): LocalSurvey[] {
  return stored.map((original) => {
    let survey: LocalSurvey = { ...original, isWaiting: false };
    for (const { body, isWaiting } of writes) {
      if (body.cycleId !== survey.cycleId || survey.status === 'submitted') continue;
      const { answers, questionSetVersion, recordedAt } = body;
      const status = body.isSubmitted ? 'submitted' : 'draft';
      survey = { ...survey, answers, questionSetVersion, recordedAt, status, isWaiting };
    }
    return { ...survey, status: getStatus(survey, today) };
  });
}

function getStatus(survey: LocalSurvey, today: IsoDate): Schema<'SurveyStatus'> {
  if (survey.status === 'submitted') return 'submitted';
  if (today < survey.dueDate) return 'scheduled';
  if (today > survey.lastDate) return 'missed';
  return survey.answers.length > 0 ? 'draft' : 'due';
}

export function isSurveyOpen({ status }: LocalSurvey): boolean {
  return status === 'due' || status === 'draft';
}

/** Returns the open survey, or else the latest one that has been due, or else the first. */
export function findCurrentSurvey(surveys: LocalSurvey[]): LocalSurvey | undefined {
  const begun = surveys.filter(({ status }) => status !== 'scheduled');
  return surveys.find(isSurveyOpen) ?? begun.at(-1) ?? surveys.at(0);
}

export function setAnswer(
  answers: Schema<'SurveyAnswer'>[],
  questionId: string,
  value: number | null,
): Schema<'SurveyAnswer'>[] {
  const others = answers.filter((answer) => answer.questionId !== questionId);
  return value === null ? others : [...others, { questionId, value }];
}

/** Returns the label of the answer to `question`, or undefined if it was skipped. */
export function findAnswerLabel(
  question: Schema<'SurveyQuestion'>,
  answers: Schema<'SurveyAnswer'>[],
) {
  const answer = answers.find(({ questionId }) => questionId === question.id);
  return answer && question.labels[answer.value];
}
