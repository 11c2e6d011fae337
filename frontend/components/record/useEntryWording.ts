import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { formatTemperature } from '../../utils/temperature';
import type { UrgentCause } from '../../utils/urgency';

type GradeKey = '0' | '1' | '2' | '3' | '4';

const MILD_GRADE = 1;

/** Returns functions that put an entry's parts into the patient's words. */
export function useEntryWording() {
  const { t } = useTranslation(['record', 'common']);
  const describeGrade = (grade: number) => t(`common:grades.${String(grade) as GradeKey}`);

  const describeAnswer = (question: Schema<'Question'>, answer: Schema<'Answer'>): string => {
    const { optionIds = [], number, unit, text } = answer;
    if (text !== undefined) return text;
    if (number !== undefined) {
      return unit
        ? formatTemperature(number, unit)
        : t('scaleAnswer', { number, max: question.max });
    }
    const chosen = question.options?.filter(({ id }) => optionIds.includes(id)) ?? [];
    return chosen.map(({ label }) => label).join('; ') || t('noneOfThese');
  };

  const describeItems = (items: Schema<'SymptomItem'>[], symptoms: Schema<'Symptom'>[]): string =>
    items
      .flatMap((item) => {
        const symptom = symptoms.find(({ id }) => id === item.symptomId);
        const answers = item.answers.flatMap((answer) => {
          const question = symptom?.questions.find(({ id }) => id === answer.questionId);
          return question ? `${question.text} ${describeAnswer(question, answer)}` : [];
        });
        return [`${symptom?.name ?? item.symptomId}: ${describeGrade(item.grade)}`, ...answers];
      })
      .join('\n') || t('noSymptoms');

  /** A temperature says more than the grade beside it, so it replaces that. */
  const describeCauses = (causes: UrgentCause[]): string => {
    const isCovered = (cause: UrgentCause) =>
      cause.kind === 'grade' &&
      cause.urgency !== 'emergency' &&
      causes.some((other) => other.symptomId === cause.symptomId && other.kind === 'temperature');
    const sentences = causes
      .filter((cause) => !isCovered(cause))
      .map((cause) => {
        if (cause.kind === 'answer') return t('cause.answer', { summary: cause.summary });
        if (cause.kind === 'temperature')
          return t('cause.temperature', {
            temperature: formatTemperature(cause.value, cause.unit),
          });
        // "Mild" would contradict the advice to call.
        return t(cause.grade > MILD_GRADE ? 'cause.grade' : 'cause.symptom', {
          symptom: cause.symptomName.toLowerCase(),
          grade: describeGrade(cause.grade).toLowerCase(),
        });
      });
    return sentences.join(' ');
  };

  return { describeGrade, describeAnswer, describeItems, describeCauses };
}
