import { parseIso, type Schema } from '@calendula/common';
import * as z from 'zod/mini';
import type { LocalSurvey } from '../../utils/survey';
import { useStoredValue } from '../preferences';
import { useSurveys } from './queries';

const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  domain: z.enum(['physical', 'emotional', 'social', 'daily']),
  labels: z.array(z.string()),
  isReversed: z.boolean(),
});

// A draft holds its own questions, since a coordinator may replace them before it is submitted.
const draftSchema = z.object({
  savedAtMs: z.number(),
  answers: z.array(z.object({ questionId: z.string(), value: z.number() })),
  questionSet: z.object({
    version: z.number(),
    title: z.string(),
    introduction: z.string(),
    attribution: z.string(),
    isValidated: z.boolean(),
    questions: z.array(questionSchema),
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
  draft: z.infer<typeof draftSchema> | null,
): SurveyContent | undefined {
  if (draft && survey.status !== 'submitted' && draft.savedAtMs >= getRecordedAtMs(survey))
    return draft;
  const questionSet =
    [...questionSets, draft?.questionSet].find(
      (set) => set && set.version === survey.questionSetVersion,
    ) ?? questionSets[0];
  return questionSet && { questionSet, answers: survey.answers };
}
