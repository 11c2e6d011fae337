import type { Schema } from '@calendula/common';

export function buildSymptom(questions: Schema<'Question'>[] = []): Schema<'Symptom'> {
  return {
    id: 'aches',
    name: 'Aches',
    group: 'body',
    gradeAnchors: ['None', 'Mild', 'Moderate', 'Severe', 'Very severe'],
    alertGrade: 3,
    emergencyGrade: 4,
    questions,
  };
}
