import type { Schema } from '@calendula/common';
import { listDiaryRows, overlayEntries } from '../../utils/diary';
import { buildEntry } from '../support/fixtures';

const CYCLES: Schema<'Cycle'>[] = [
  { id: 'cycle-1', number: 1, startDate: '2026-12-01', lengthDays: 21, regimen: 'AC' },
  { id: 'cycle-2', number: 2, startDate: '2027-01-05', lengthDays: 21, regimen: 'AC' },
];
const RECENT = overlayEntries([buildEntry('2027-01-05'), buildEntry('2027-01-06')], []);
const OLDER = [buildEntry('2026-12-22'), buildEntry('2026-12-21')];

it('lists entries newest first, and starts a section at each change of cycle', () => {
  expect(listDiaryRows(RECENT, OLDER, CYCLES)).toMatchObject([
    { entry: { date: '2027-01-06' }, cycleNumber: 2, startsSection: true },
    { entry: { date: '2027-01-05' }, cycleNumber: 2, startsSection: false },
    { entry: { date: '2026-12-22' }, cycleNumber: undefined, startsSection: true },
    { entry: { date: '2026-12-21' }, cycleNumber: 1, startsSection: true },
  ]);
});

it('starts no section for a patient with no cycles', () => {
  const rows = listDiaryRows(RECENT, OLDER, []);

  expect(rows.map(({ startsSection }) => startsSection)).toEqual([false, false, false, false]);
});
