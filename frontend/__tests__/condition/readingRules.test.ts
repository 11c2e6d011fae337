import { cases, defaultThresholds } from '../../../common/testdata/readings.json';
import { parseReadingForm } from '../../utils/readingForm';
import { findReadingCauses, needsUrgentAdvice, validateReading } from '../../utils/readingRules';

it.each(cases)('agrees with the server on $name', ({ values, thresholds, expected }) => {
  const validation = validateReading(values);

  const outcome = validation.ok
    ? { causes: findReadingCauses(values, thresholds ?? defaultThresholds) }
    : { reason: validation.reason, field: validation.field };

  expect(outcome).toEqual(expected);
});

it.each([
  ['a real value above the range', 261, 120, 88, true],
  ['a real value below the range', 55, 35, 88, true],
  ['a real pulse below the range', 120, 80, 25, true],
  ['swapped numbers', 90, 120, 70, false],
  ['a missing digit', 120, 8, 70, false],
])('decides the urgent advice for %s', (_, systolic, diastolic, pulse, expected) => {
  expect(needsUrgentAdvice({ systolic, diastolic, pulse }, defaultThresholds)).toBe(expected);
});

describe('parseReadingForm', () => {
  it('requires both pressures and no pulse', () => {
    expect(parseReadingForm({ systolic: '', diastolic: ' ', pulse: '' })).toEqual({
      errors: { systolic: 'required', diastolic: 'required' },
    });
  });

  it.each(['1e2', '8.5', '-80', 'abc'])('refuses %s', (diastolic) => {
    expect(parseReadingForm({ systolic: '120', diastolic, pulse: '' }).errors).toEqual({
      diastolic: 'not_a_number',
    });
  });
});
