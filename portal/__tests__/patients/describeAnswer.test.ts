import type { Schema } from '@calendula/common';
import { expect, it } from 'vitest';
import { describeAnswer } from '../../src/features/patients/describeAnswer';
import '../../src/i18n';

const question: Schema<'Question'> = {
  id: 'signs',
  text: 'Have you had any of these?',
  type: 'multi',
  fromGrade: 1,
  isRequired: true,
  options: [{ id: 'shivering', label: 'Shivering' }],
};

it('shows a Fahrenheit temperature in Celsius as well', () => {
  expect(describeAnswer({ questionId: 'temperature', number: 100.4, unit: 'F' })).toBe(
    '38.0 °C (entered as 100.4 °F)',
  );
});

it('shows zero on a scale as an answer', () => {
  expect(
    describeAnswer({ questionId: 'pain', number: 0 }, { ...question, type: 'scale', max: 10 }),
  ).toBe('0 of 10');
});

it('words an answer with no option selected', () => {
  expect(describeAnswer({ questionId: 'signs' }, question)).toBe('None of these');
});

it('keeps an option that the catalogue version lacks', () => {
  expect(
    describeAnswer({ questionId: 'signs', optionIds: ['shivering', 'confused'] }, question),
  ).toBe('Shivering; confused');
});
