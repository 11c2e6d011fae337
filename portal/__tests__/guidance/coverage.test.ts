import type { Schema } from '@calendula/common';
import { expect, it } from 'vitest';
import { countGaps, getCoverage } from '../../src/features/guidance/coverage';
import { buildSymptom } from './fixtures';

const temperature: Schema<'Question'> = {
  id: 'temperature',
  text: 'Temperature?',
  type: 'number',
  fromGrade: 2,
  isRequired: false,
};

const selfCare: Schema<'Guidance'> = {
  id: 'stretching',
  version: 1,
  content: {
    symptomId: 'aches',
    minGrade: 1,
    maxGrade: 4,
    purpose: 'self_care',
    title: 'Stretching',
    kind: 'cards',
    cards: [],
  },
};

it('does not count self-care at a grade that alerts', () => {
  expect(getCoverage(buildSymptom(), 3, [selfCare])).toEqual([{ purpose: 'get_help', count: 0 }]);
});

it('needs get-help guidance too where an answer can alert', () => {
  expect(getCoverage(buildSymptom([temperature]), 2, [selfCare])).toEqual([
    { purpose: 'self_care', count: 1 },
    { purpose: 'get_help', count: 0 },
  ]);
});

it('needs only self-care below the grade at which the alerting question is asked', () => {
  expect(getCoverage(buildSymptom([temperature]), 1, [selfCare])).toEqual([
    { purpose: 'self_care', count: 1 },
  ]);
});

it('counts a gap for each grade of a symptom with no guidance', () => {
  expect(countGaps(buildSymptom(), [])).toBe(4);
});
