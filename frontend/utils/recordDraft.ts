import type { IsoDate, Schema } from '@calendula/common';
import * as v from 'valibot';
import type { DiaryEntry } from './diary';
import { getFeverGrade, isBodyTemperature } from './temperature';
import { computeUrgency, type TemperatureLimits } from './urgency';

type Symptom = Schema<'Symptom'>;
type Question = Schema<'Question'>;
type Answer = Schema<'Answer'>;

const draftItemSchema = v.object({
  grade: v.optional(v.number()),
  answers: v.array(
    v.object({
      questionId: v.string(),
      optionIds: v.optional(v.array(v.string())),
      number: v.optional(v.number()),
      unit: v.optional(v.picklist(['C', 'F'])),
      text: v.optional(v.string()),
    }),
  ),
  photoIds: v.array(v.string()),
});

export const draftSchema = v.object({
  date: v.string(),
  baseRevisionId: v.optional(v.string()),
  /** The ticked symptoms, by id. */
  items: v.record(v.string(), draftItemSchema),
  emotionTemp: v.optional(v.number()),
  /** Photos that are on the phone and not yet in the upload queue. */
  newPhotoIds: v.array(v.string()),
});

/** An unfinished record form. */
export type RecordDraft = v.InferOutput<typeof draftSchema>;
export type DraftItem = v.InferOutput<typeof draftItemSchema>;

const FEVER_TERM = 'Fever';

export const MAX_PHOTOS_PER_SYMPTOM = 3;

export const EMPTY_ITEM: DraftItem = { answers: [], photoIds: [] };

/** Starts a form for `date`: empty, or with the answers of that date's entry. */
export function createDraft(date: IsoDate, entry?: DiaryEntry): RecordDraft {
  const items = (entry?.items ?? []).map(
    ({ symptomId, isGradeDerived, ...item }) =>
      [symptomId, { ...item, grade: isGradeDerived ? undefined : item.grade }] as const,
  );
  return {
    date,
    baseRevisionId: entry?.revisionId,
    items: Object.fromEntries(items),
    emotionTemp: entry?.emotionTemp,
    newPhotoIds: [],
  };
}

/** Returns the ticked symptoms in catalogue order, which puts the urgent ones first. */
export function listSelectedSymptoms(draft: RecordDraft, symptoms: Symptom[]): Symptom[] {
  return symptoms.filter(({ id }) => id in draft.items);
}

/** Returns the questions of an item's grade. A retired one stays only if it has an answer. */
export function listQuestions(symptom: Symptom, { grade = 0, answers }: DraftItem): Question[] {
  return symptom.questions.filter(
    ({ id, fromGrade, isRetired }) =>
      fromGrade <= grade && (!isRetired || answers.some(({ questionId }) => questionId === id)),
  );
}

/** Replaces the answer to a question, or removes it if `answer` is undefined. */
export function replaceAnswer(
  item: DraftItem,
  questionId: string,
  answer?: Omit<Answer, 'questionId'>,
): DraftItem {
  const others = item.answers.filter((other) => other.questionId !== questionId);
  return { ...item, answers: answer ? [...others, { ...answer, questionId }] : others };
}

/** The server would refuse the whole entry, and so its alert, for one answer that fails this. */
function isValidAnswer(
  { type, options = [], min = 0, max = 0 }: Question,
  answer: Answer,
): boolean {
  const { optionIds = [], number, unit, text } = answer;
  const areOptionsKnown = optionIds.every((optionId) => options.some(({ id }) => id === optionId));
  switch (type) {
    case 'single':
      return optionIds.length === 1 && areOptionsKnown;
    case 'multi':
      return areOptionsKnown && number === undefined && text === undefined;
    case 'scale':
      return number !== undefined && !unit && number >= min && number <= max;
    case 'number':
      return number !== undefined && unit !== undefined && isBodyTemperature(number, unit);
    case 'text':
      return Boolean(text?.trim());
  }
}

export type AnswerError = 'missing' | 'invalid';

export function findAnswerError(question: Question, item: DraftItem): AnswerError | undefined {
  const answer = item.answers.find(({ questionId }) => questionId === question.id);
  if (answer && isValidAnswer(question, answer)) return undefined;
  if (answer && question.type === 'number') return 'invalid';
  return question.isRequired ? 'missing' : undefined;
}

/** Returns the valid answers to the questions that the item's grade asks. */
function listValidAnswers(symptom: Symptom, item: DraftItem): Answer[] {
  return listQuestions(symptom, item).flatMap((question) =>
    item.answers.filter(
      (answer) => answer.questionId === question.id && isValidAnswer(question, answer),
    ),
  );
}

/** Returns the CTCAE grade of a fever's temperature, and 0 for anything else. */
function deriveGrade(symptom: Symptom, answers: Answer[]): number {
  const { number, unit } = answers.find((answer) => answer.unit) ?? {};
  const hasFeverTemperature = symptom.ctcaeTerm === FEVER_TERM && number !== undefined && unit;
  return hasFeverTemperature ? getFeverGrade(number, unit) : 0;
}

/** Returns the item as it would be saved. A missing grade is derived, so that its answers warn. */
export function buildProvisionalItem(symptom: Symptom, item: DraftItem): Schema<'SymptomItem'> {
  const answers = listValidAnswers(symptom, item);
  const grading =
    item.grade === undefined
      ? { grade: deriveGrade(symptom, answers), isGradeDerived: true }
      : { grade: item.grade };
  const photoIds = item.photoIds.slice(0, MAX_PHOTOS_PER_SYMPTOM);
  return { symptomId: symptom.id, ...grading, answers, photoIds };
}

/** Returns the items of every ticked symptom that has a chosen grade or an alerting answer. */
export function buildItems(
  draft: RecordDraft,
  symptoms: Symptom[],
  limits: TemperatureLimits,
): Schema<'SymptomItem'>[] {
  return listSelectedSymptoms(draft, symptoms)
    .map((symptom) => buildProvisionalItem(symptom, draft.items[symptom.id] ?? EMPTY_ITEM))
    .filter(
      (item) => !item.isGradeDerived || computeUrgency(symptoms, limits, [item]).urgency !== 'none',
    );
}
