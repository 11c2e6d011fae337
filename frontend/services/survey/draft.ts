import { parseIso, type Schema } from '@calendula/common';
import * as v from 'valibot';
import type { LocalSurvey } from '../../utils/survey';
import { useStoredValue } from '../preferences';
import { useSurveys } from './queries';

const questionSchema = v.object({
  id: v.string(),
  text: v.string(),
  domain: v.picklist(['physical', 'emotional', 'social', 'daily']),
  labels: v.array(v.string()),
  isReversed: v.boolean(),
});

// A draft holds its own questions, since a coordinator may replace them before it is submitted.
const draftSchema = v.object({
  savedAtMs: v.number(),
  answers: v.array(v.object({ questionId: v.string(), value: v.number() })),
  questionSet: v.object({
    version: v.number(),
    title: v.string(),
    introduction: v.string(),
    attribution: v.string(),
    isValidated: v.boolean(),
    questions: v.array(questionSchema),
  }),
});

export interface SurveyContent {
  questionSet: Schema<'SurveyQuestionSet'>;
  answers: Schema<'SurveyAnswer'>[];
}

/**
 * Returns a survey's questions and answers, from this phone's draft or the server, whichever is
 * newer. `content` is undefined while the draft loads. `saveAnswers` rejects if the disk is full.
 */
export function useSurveyContent(survey: LocalSurvey) {
  const questionSets = useSurveys().query.data?.questionSets ?? [];
  const [draft, setDraft] = useStoredValue(`surveyDraft/${survey.cycleId}`, draftSchema);
  const content = draft === undefined ? undefined : chooseContent(survey, questionSets, draft);
  const saveAnswers = async (answers: Schema<'SurveyAnswer'>[]) => {
    if (!content) return;
    // Another phone's clock may be ahead, and this draft must still be the newer one.
    const savedAtMs = Math.max(Date.now(), getRecordedAtMs(survey));
    await setDraft({ savedAtMs, answers, questionSet: content.questionSet });
  };
  return { content, saveAnswers };
}

function getRecordedAtMs({ recordedAt }: LocalSurvey): number {
  return recordedAt ? parseIso(recordedAt).getTime() : 0;
}

function chooseContent(
  survey: LocalSurvey,
  questionSets: Schema<'SurveyQuestionSet'>[],
  draft: v.InferOutput<typeof draftSchema> | null,
): SurveyContent | undefined {
  if (draft && survey.status !== 'submitted' && draft.savedAtMs >= getRecordedAtMs(survey))
    return draft;
  const questionSet =
    [...questionSets, draft?.questionSet].find(
      (set) => set && set.version === survey.questionSetVersion,
    ) ?? questionSets[0];
  return questionSet && { questionSet, answers: survey.answers };
}
