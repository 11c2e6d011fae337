import { afterEach, expect, it, vi } from 'vitest';
import { formatDate } from '../src/dates';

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
