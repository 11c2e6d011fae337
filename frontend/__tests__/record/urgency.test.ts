import type { Schema } from '@calendula/common';
import cases from '../../../common/testdata/urgency.json';
import { computeUrgency } from '../../utils/urgency';
import { CATALOGUE } from '../support/fixtures';

it.each(cases)('computes the urgency of $name', (testCase) => {
  const limits = {
    highTemperatureCelsius: testCase.highCelsius,
    lowTemperatureCelsius: testCase.lowCelsius,
  };

  const { urgency, causes } = computeUrgency(
    CATALOGUE.symptoms,
    limits,
    testCase.items as Schema<'SymptomItem'>[],
  );

  expect(causes.map(({ key }) => key)).toEqual(testCase.expectedKeys);
  expect(urgency).toBe(testCase.expectedUrgency);
});

it.each(CATALOGUE.symptoms)('asks at most two questions about mild $name', ({ questions }) => {
  expect(questions.filter(({ fromGrade }) => fromGrade <= 1).length).toBeLessThanOrEqual(2);
});
