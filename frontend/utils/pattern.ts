import { countDays, shiftDate, type IsoDate, type Schema } from '@calendula/common';

type Cycle = Schema<'Cycle'>;
type Report = Schema<'CycleReport'>;

const MODERATE_GRADE = 2;
const SEVERE_GRADE = 3;
const HARD_DAY_SHARE = 1 / 4;
const OUTLOOK_DAY_COUNT = 3;

/** A recorded day of the previous cycle, placed on the same cycle day of the present one. */
export interface PatternDay {
  date: IsoDate;
  cycleDay: number;
  maxGrade: number;
  gradeSum: number;
  /** The worst symptom first. */
  symptomNames: string[];
}

/**
 * Returns the recorded days of the previous cycle, on the dates of the present cycle or, between
 * cycles, of the next. It is empty unless both cycles have the same regimen.
 */
export function projectPreviousCycle(cycles: Cycle[], reports: Report[], today: IsoDate) {
  const index = cycles.findIndex((cycle) => countDays(cycle.startDate, today) < cycle.lengthDays);
  const [previous, cycle] = [cycles[index - 1], cycles[index]];
  if (!previous || !cycle) return [];
  const report = reports.find((candidate) => candidate.cycle.id === previous.id);
  if (!report || previous.regimen.toLowerCase() !== cycle.regimen.toLowerCase()) return [];
  return report.days
    .filter(({ day, isRecorded }) => isRecorded && day <= cycle.lengthDays)
    .map(({ day, grades }): PatternDay => {
      const symptoms = report.symptoms
        .map(({ symptomId, name }) => ({ name, grade: grades[symptomId] ?? 0 }))
        .filter(({ grade }) => grade > 0)
        .sort((first, second) => second.grade - first.grade);
      return {
        date: shiftDate(cycle.startDate, day - 1),
        cycleDay: day,
        maxGrade: Math.max(0, ...Object.values(grades)),
        gradeSum: Object.values(grades).reduce((sum, grade) => sum + grade, 0),
        symptomNames: symptoms.map(({ name }) => name),
      };
    });
}

function compareWorstFirst(first: PatternDay, second: PatternDay) {
  return second.maxGrade - first.maxGrade || second.gradeSum - first.gradeSum;
}

/**
 * Returns the hard days after `today`, by date. A day is hard if it had a severe symptom, or if it
 * had a moderate one and was at least as bad as the mildest day of the worst quarter.
 */
export function listHardDays(days: PatternDay[], today: IsoDate): PatternDay[] {
  const cutoff = [...days].sort(compareWorstFirst)[Math.ceil(days.length * HARD_DAY_SHARE) - 1];
  if (!cutoff) return [];
  const isHard = (day: PatternDay) =>
    day.maxGrade >= SEVERE_GRADE ||
    (day.maxGrade >= MODERATE_GRADE && compareWorstFirst(day, cutoff) <= 0);
  return days.filter((day) => day.date > today && isHard(day));
}

/** Describes how the three days after `today` went last cycle, or null if none was recorded. */
export function summariseNextDays(days: PatternDay[], today: IsoDate) {
  const lastDate = shiftDate(today, OUTLOOK_DAY_COUNT);
  const nextDays = days.filter(({ date }) => date > today && date <= lastDate);
  const [worstDay] = [...nextDays].sort(compareWorstFirst);
  if (!worstDay) return null;
  const cycleDays = nextDays.map(({ cycleDay }) => cycleDay);
  return { firstDay: Math.min(...cycleDays), lastDay: Math.max(...cycleDays), worstDay };
}
