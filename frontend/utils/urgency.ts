import type { Schema } from '@calendula/common';
import { convertToCelsius } from './temperature';

const ALWAYS_ALERT_GRADE = 3;

type Item = Schema<'SymptomItem'>;
export type TemperatureLimits = Pick<
  Schema<'AlertThresholds'>,
  'highTemperatureCelsius' | 'lowTemperatureCelsius'
>;

export type UrgentCause = { key: string; symptomId: string; urgency: Schema<'Urgency'> } & (
  | { kind: 'grade'; symptomName: string; grade: number }
  | { kind: 'temperature'; value: number; unit: Schema<'TemperatureUnit'> }
  | { kind: 'answer'; summary: string; showsCrisisContact: boolean }
);

/**
 * Returns every reason for which `items` alert, and the highest urgency. The server runs the same
 * rule; both are tested with common/testdata/urgency.json.
 */
export function computeUrgency(
  symptoms: Schema<'Symptom'>[],
  limits: TemperatureLimits,
  items: Item[],
) {
  const causes = items.flatMap((item) => {
    const symptom = symptoms.find(({ id }) => id === item.symptomId);
    if (!symptom) return [];
    const answerCauses = item.answers.flatMap((answer) => [
      ...findTemperatureCauses(limits, item, answer),
      ...findOptionCauses(symptom, item, answer),
    ]);
    return [...findGradeCauses(symptom, item), ...answerCauses];
  });
  return { urgency: getHighestUrgency(causes), causes };
}

export function getHighestUrgency(causes: UrgentCause[]): Schema<'Urgency'> {
  if (causes.some((cause) => cause.urgency === 'emergency')) return 'emergency';
  return causes.length > 0 ? 'urgent' : 'none';
}

function findGradeCauses(symptom: Schema<'Symptom'>, { symptomId, grade }: Item): UrgentCause[] {
  if (grade < Math.min(symptom.alertGrade, symptom.emergencyGrade, ALWAYS_ALERT_GRADE)) return [];
  const urgency = grade >= symptom.emergencyGrade ? 'emergency' : 'urgent';
  const key = `${symptomId}:grade`;
  return [{ kind: 'grade', key, symptomId, urgency, symptomName: symptom.name, grade }];
}

function findTemperatureCauses(
  limits: TemperatureLimits,
  { symptomId }: Item,
  { number: value, unit }: Schema<'Answer'>,
): UrgentCause[] {
  if (value === undefined || unit === undefined) return [];
  const celsius = convertToCelsius(value, unit);
  const isHigh = celsius >= limits.highTemperatureCelsius;
  if (!isHigh && celsius >= limits.lowTemperatureCelsius) return [];
  const key = `${symptomId}:${isHigh ? 'high' : 'low'}_temperature`;
  return [{ kind: 'temperature', key, symptomId, urgency: 'urgent', value, unit }];
}

function findOptionCauses(
  symptom: Schema<'Symptom'>,
  { symptomId, grade }: Item,
  { questionId, optionIds = [] }: Schema<'Answer'>,
): UrgentCause[] {
  const options = symptom.questions.find(({ id }) => id === questionId)?.options ?? [];
  return options.flatMap(({ id, alert }) => {
    if (!alert || grade < alert.fromGrade || !optionIds.includes(id)) return [];
    const { urgency, summary, showsCrisisContact = false } = alert;
    const key = `${symptomId}:${questionId}:${id}`;
    return [{ kind: 'answer', key, symptomId, urgency, summary, showsCrisisContact }];
  });
}
