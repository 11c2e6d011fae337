import type { Schema } from '@calendula/common';

export const GUIDED_GRADES = [1, 2, 3, 4];

type Symptom = Schema<'Symptom'>;
type Purpose = Schema<'GuidancePurpose'>;

/** The number of published items of a purpose that a grade needs. Zero is a gap. */
interface Coverage {
  purpose: Purpose;
  count: number;
}

function canAnswerAlert({ questions }: Symptom, grade: number): boolean {
  return questions
    .filter((question) => !question.isRetired && question.fromGrade <= grade)
    .some(
      ({ type, options = [] }) =>
        type === 'number' ||
        options.some(({ alert, isRetired }) => alert && !isRetired && alert.fromGrade <= grade),
    );
}

function listNeededPurposes(symptom: Symptom, grade: number): Purpose[] {
  if (grade >= symptom.alertGrade) return ['get_help'];
  return canAnswerAlert(symptom, grade) ? ['self_care', 'get_help'] : ['self_care'];
}

export function getCoverage(
  symptom: Symptom,
  grade: number,
  published: Schema<'Guidance'>[],
): Coverage[] {
  const tagged = published.filter(
    ({ content }) =>
      content.symptomId === symptom.id && content.minGrade <= grade && grade <= content.maxGrade,
  );
  return listNeededPurposes(symptom, grade).map((purpose) => ({
    purpose,
    count: tagged.filter(({ content }) => content.purpose === purpose).length,
  }));
}

export function countGaps(symptom: Symptom, published: Schema<'Guidance'>[]): number {
  return GUIDED_GRADES.flatMap((grade) => getCoverage(symptom, grade, published)).filter(
    ({ count }) => count === 0,
  ).length;
}
