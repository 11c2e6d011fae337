import type { Schema } from '@calendula/common';
import { computeDailyMeans, overlayReadings, overlayStepTotals } from '../../utils/readings';
import { SITE } from '../support/fixtures';

const CONTEXT = { enrolledAt: '2026-12-01T10:00:00Z', thresholds: SITE.thresholds };
const ENVELOPE = { id: 'write-1', recordedAt: '2027-01-12T10:00:00', timeZone: 'Europe/London' };
const VALUES = { source: 'device', deviceSerial: 'S1', systolic: 120, diastolic: 80 } as const;

const STORED: Schema<'Reading'> = {
  ...VALUES,
  id: 'stored-1',
  date: '2027-01-11',
  measuredAt: '2027-01-11T08:00:00Z',
  deviceTime: '2027-01-11T08:00:00',
  timeQuality: 'exact',
  isUrgent: false,
};

const buildWrite = (deviceTime?: string) => ({
  body: { ...ENVELOPE, ...VALUES, deviceTime },
  isWaiting: true,
});

it.each([
  ['2027-01-10T09:00:00', 'exact', '2027-01-10'],
  [undefined, 'estimated', '2027-01-12'],
  ['2031-05-01T08:00:00', 'unreliable', '2027-01-12'],
  ['2026-11-01T08:00:00', 'unreliable', '2026-11-01'],
])('marks the monitor time %s as %s', (deviceTime, timeQuality, date) => {
  expect(overlayReadings([], [buildWrite(deviceTime)], CONTEXT)).toMatchObject([
    { timeQuality, date },
  ]);
});

it('lists once a reading that another phone already uploaded', () => {
  expect(overlayReadings([STORED], [buildWrite('2027-01-11T08:00:00')], CONTEXT)).toMatchObject([
    { id: 'stored-1' },
  ]);
});

it('leaves a gap for a day with no reading', () => {
  const readings = [STORED, { ...STORED, systolic: 130 }];

  expect(computeDailyMeans(readings, ['2027-01-10', '2027-01-11'], 'systolic')).toEqual([
    null,
    125,
  ]);
});

it('lowers a step total only from the day of first sign-in', () => {
  const buildTotals = (steps: number) =>
    ['2027-01-11', '2027-01-12'].map((date) => ({ date, steps }));
  const body = { ...ENVELOPE, firstSignInDate: '2027-01-12', totals: buildTotals(40) };

  expect([...overlayStepTotals(buildTotals(5000), [{ body, isWaiting: true }])]).toEqual([
    ['2027-01-12', 40],
    ['2027-01-11', 5000],
  ]);
});
