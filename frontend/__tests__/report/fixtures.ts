import { listDates, type Schema } from '@calendula/common';

const SYMPTOM_NAMES: Record<string, string> = { nausea: 'Nausea', fatigue: 'Tiredness' };

/** On the tests' today, 12 January 2027, the second cycle is on day 5. */
export const FIRST_CYCLE = {
  id: 'cycle-1',
  number: 1,
  startDate: '2026-12-18',
  lengthDays: 21,
  regimen: 'AC',
};
export const SECOND_CYCLE = { ...FIRST_CYCLE, id: 'cycle-2', number: 2, startDate: '2027-01-08' };

/** Returns an issued report of the first cycle. A day that is not in `gradesByDay` has no entry. */
export function buildReport(
  gradesByDay: Record<number, Record<string, number>>,
  overrides: Partial<Schema<'CycleReport'>> = {},
): Schema<'CycleReport'> {
  const entries = Object.values(gradesByDay);
  const symptoms = Object.entries(SYMPTOM_NAMES).flatMap(([symptomId, name]) => {
    const grades = entries.flatMap((entry) => entry[symptomId] ?? []);
    const symptom = {
      symptomId,
      name,
      maxGrade: Math.max(...grades),
      meanGrade: 1.5,
      presentDayCount: grades.length,
    };
    return grades.length > 0 ? [symptom] : [];
  });
  const { cycle = FIRST_CYCLE } = overrides;
  return {
    participantName: 'Test Patient',
    participantCode: 'LDN-0101',
    cycle,
    status: 'issued',
    elapsedDayCount: cycle.lengthDays,
    figures: {
      recordedDayCount: entries.length,
      gapEntryCount: 0,
      meanEmotionTemp: entries.length > 0 ? 60 : null,
      meanSteps: null,
      meanSystolic: null,
      meanDiastolic: null,
      meanPulse: null,
    },
    symptoms,
    days: listDates(cycle.startDate, cycle.lengthDays).map((date, index) => {
      const grades = gradesByDay[index + 1];
      return {
        day: index + 1,
        date,
        isRecorded: Boolean(grades),
        grades: grades ?? {},
        emotionTemp: grades && 60,
      };
    }),
    ...overrides,
  };
}
