import type { Schema } from '@calendula/common';
import { randomId } from '@mantine/hooks';

export const DOMAINS = [
  'physical',
  'emotional',
  'social',
  'daily',
] as const satisfies Schema<'SurveyDomain'>[];

/** The bounds of `SurveyQuestionSetWrite` in the OpenAPI contract. */
export const LIMITS = {
  titleLength: 80,
  noteLength: 500,
  questionCount: 60,
  textLength: 200,
  minLabelCount: 2,
  maxLabelCount: 11,
  labelLength: 60,
};

interface QuestionValues extends Omit<Schema<'SurveyQuestion'>, 'labels'> {
  /** One label a line. */
  labelLines: string;
}

export interface QuestionSetValues extends Omit<Schema<'SurveyQuestionSetContent'>, 'questions'> {
  questions: QuestionValues[];
}

/** Returns a new question with the domain and scale of `previous`, since most sets repeat them. */
export function buildQuestion(previous?: QuestionValues): QuestionValues {
  const defaults = { domain: 'physical', labelLines: '', isReversed: false } as const;
  return { ...defaults, ...previous, id: randomId('q_'), text: '' };
}

/** Returns the form's values for a copy of `source`, or for an empty set. */
export function buildValues(source: Schema<'SurveyQuestionSet'> | null): QuestionSetValues {
  if (!source) {
    return {
      title: '',
      introduction: '',
      attribution: '',
      isValidated: false,
      questions: [buildQuestion()],
    };
  }
  const { title, introduction, attribution } = source;
  const questions = source.questions.map(({ labels, ...question }) => ({
    ...question,
    labelLines: labels.join('\n'),
  }));
  // An edited instrument is no longer the validated one, unless the coordinator says so again.
  return { title, introduction, attribution, isValidated: false, questions };
}

function splitLabels(labelLines: string): string[] {
  return labelLines
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function findLabelsError(labelLines: string) {
  const labels = splitLabels(labelLines);
  if (labels.length < LIMITS.minLabelCount || labels.length > LIMITS.maxLabelCount)
    return 'labelCount';
  if (labels.some((label) => label.length > LIMITS.labelLength)) return 'labelLength';
  return new Set(labels).size < labels.length ? 'labelRepeated' : null;
}

export function buildWrite(
  values: QuestionSetValues,
  baseVersion: number,
): Schema<'SurveyQuestionSetWrite'> {
  const questions = values.questions.map(({ labelLines, ...question }) => ({
    ...question,
    labels: splitLabels(labelLines),
  }));
  return { ...values, questions, baseVersion };
}
