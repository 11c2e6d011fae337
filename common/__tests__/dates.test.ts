import { afterEach, expect, it, vi } from 'vitest';
import { countDays, formatDate } from '../src/dates';

afterEach(() => vi.unstubAllEnvs());

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('keeps a calendar date in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatDate('2027-01-12', 'dayMonth')).toContain('12');
});

it("formats an instant in the device's new zone after it changes", () => {
  vi.stubEnv('TZ', 'Europe/London');
  formatDate('2027-01-12T03:15:00Z', 'time');

  vi.stubEnv('TZ', 'Asia/Kolkata');

  expect(formatDate('2027-01-12T03:15:00Z', 'time')).toContain('8:45');
});

it('formats an invalid date as empty text', () => {
  expect(formatDate('2027-13-45', 'date')).toBe('');
});

it.each([
  ['2027-03-27', '2027-03-29', 2],
  ['2027-11-01', '2027-10-30', -2],
])('counts whole days from %s to %s, across a change of clocks', (from, to, expectedCount) => {
  vi.stubEnv('TZ', 'Europe/London');

  expect(countDays(from, to)).toBe(expectedCount);
});
