import { expect, it } from 'vitest';
import { getCycleDay } from '../src';
import cases from '../testdata/cycle-day.json';

it.each(cases)('gives the cycle day for $name', ({ date, expectedDay, ...cycle }) => {
  expect(getCycleDay([cycle], date)?.day ?? null).toBe(expectedDay);
});
