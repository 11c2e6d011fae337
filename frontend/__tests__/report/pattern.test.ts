import { listHardDays, projectPreviousCycle, summariseNextDays } from '../../utils/pattern';
import { buildReport, FIRST_CYCLE, SECOND_CYCLE } from './fixtures';

type GradesByDay = Parameters<typeof buildReport>[0];

function listHardDates(gradesByDay: GradesByDay, today: string, cycle = SECOND_CYCLE) {
  const days = projectPreviousCycle([FIRST_CYCLE, cycle], [buildReport(gradesByDay)], today);
  return listHardDays(days, today).map(({ date }) => date);
}

it('marks the worst quarter of the recorded days', () => {
  const grades = { 2: { nausea: 2 }, 3: { nausea: 2, fatigue: 2 }, 4: { nausea: 1 }, 5: {} };

  expect(listHardDates(grades, '2027-01-08')).toEqual(['2027-01-10']);
});

it('marks every day that had a severe symptom', () => {
  const grades = { 2: { nausea: 4 }, 3: { nausea: 3 } };

  expect(listHardDates(grades, '2027-01-08')).toEqual(['2027-01-09', '2027-01-10']);
});

it('marks no day of a cycle that was mild throughout', () => {
  expect(listHardDates({ 2: { nausea: 1, fatigue: 1 }, 3: {} }, '2027-01-08')).toEqual([]);
});

it('does not mark today', () => {
  expect(listHardDates({ 3: { nausea: 3 } }, '2027-01-10')).toEqual([]);
});

it('marks nothing during the first cycle', () => {
  expect(listHardDates({ 3: { nausea: 3 } }, '2027-01-07')).toEqual([]);
});

it('marks nothing in the first cycle of another regimen', () => {
  const cycle = { ...SECOND_CYCLE, regimen: 'Paclitaxel' };

  expect(listHardDates({ 3: { nausea: 3 } }, '2027-01-08', cycle)).toEqual([]);
});

it('follows a postponed cycle from the gap before it', () => {
  const cycle = { ...SECOND_CYCLE, startDate: '2027-01-15' };

  expect(listHardDates({ 3: { nausea: 3 } }, '2027-01-12', cycle)).toEqual(['2027-01-17']);
});

it('marks no day past the end of a shorter cycle', () => {
  const cycle = { ...SECOND_CYCLE, lengthDays: 14 };

  expect(listHardDates({ 15: { nausea: 3 } }, '2027-01-08', cycle)).toEqual([]);
});

it('says nothing about next days that were not recorded', () => {
  const report = buildReport({ 5: { nausea: 2 }, 9: { nausea: 2 } });
  const days = projectPreviousCycle([FIRST_CYCLE, SECOND_CYCLE], [report], '2027-01-12');

  expect(summariseNextDays(days, '2027-01-12')).toBeNull();
});
