import type { Schema } from '@calendula/common';
import type { FormErrors, UseFormReturnType } from '@mantine/form';
import type { TFunction } from 'i18next';

const MAX_ID_STEM_LENGTH = 32;
/** The server keeps this id for a question of the type `number`. */
const TEMPERATURE_ID = 'temperature';

type Symptom = Schema<'Symptom'>;
type Question = Schema<'Question'>;

/** In the form, a question or an option that was never saved has an empty id. */
export type SymptomForm = UseFormReturnType<Symptom>;

export function buildOption(): Schema<'QuestionOption'> {
  return { id: '', label: '' };
}

/** A new question has the fields of every type, so that switching its type loses nothing. */
export function buildQuestion(): Question {
  const options = [buildOption(), buildOption()];
  return {
    id: '',
    text: '',
    type: 'single',
    fromGrade: 1,
    isRequired: false,
    options,
    min: 0,
    max: 10,
  };
}

export function isChoice({ type }: Question): boolean {
  return type === 'single' || type === 'multi';
}

/** Derives an identifier from `text` that is not in `usedIds`, and adds it. Exports show these ids. */
function claimId(text: string, fallback: string, usedIds: Set<string>): string {
  const words = text.toLowerCase().match(/[a-z][a-z0-9]*/g);
  const stem = words?.join('_').slice(0, MAX_ID_STEM_LENGTH) ?? fallback;
  let id = stem;
  for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${stem}_${suffix}`;
  usedIds.add(id);
  return id;
}

function convertQuestion(draft: Question, questionIds: Set<string>): Question {
  const { options = [], min, max, minLabel, maxLabel, ...common } = draft;
  const question = { ...common, id: draft.id || claimId(draft.text, 'question', questionIds) };
  if (draft.type === 'scale') return { ...question, min, max, minLabel, maxLabel };
  if (!isChoice(draft)) return question;
  const optionIds = new Set(options.map(({ id }) => id));
  return {
    ...question,
    options: options.map((option) => ({
      ...option,
      id: option.id || claimId(option.label, 'option', optionIds),
    })),
  };
}

/** Gives new questions and options their ids, and drops the fields that a question's type lacks. */
export function convertToSymptom(draft: Symptom): Symptom {
  const questionIds = new Set([TEMPERATURE_ID, ...draft.questions.map(({ id }) => id)]);
  return {
    ...draft,
    questions: draft.questions.map((question) => convertQuestion(question, questionIds)),
  };
}

export function validateDraft(draft: Symptom, t: TFunction<['guidance', 'common']>): FormErrors {
  const errors: FormErrors = {};
  const requireText = (path: string, text: string) => {
    if (!text.trim()) errors[path] = t('common:required');
  };
  requireText('name', draft.name);
  draft.gradeAnchors.forEach((anchor, grade) => requireText(`gradeAnchors.${grade}`, anchor));
  if (draft.emergencyGrade < draft.alertGrade) errors.emergencyGrade = t('editor.gradeOrder');
  draft.questions.forEach((question, index) => {
    const { text, type, min = 0, max = 0, options = [], isRetired } = question;
    const path = `questions.${index}`;
    requireText(`${path}.text`, text);
    if (type === 'scale') requireText(`${path}.min`, String(min));
    if (type === 'scale' && max <= min) errors[`${path}.max`] = t('questions.scaleOrder');
    if (!isChoice(question)) return;
    const minCount = type === 'single' ? 2 : 1;
    if (!isRetired && options.filter((option) => !option.isRetired).length < minCount) {
      errors[`${path}.options`] = t('questions.tooFewOptions', { count: minCount });
    }
    options.forEach(({ label, alert }, optionIndex) => {
      requireText(`${path}.options.${optionIndex}.label`, label);
      if (alert) requireText(`${path}.options.${optionIndex}.alert.summary`, alert.summary);
    });
  });
  return errors;
}
