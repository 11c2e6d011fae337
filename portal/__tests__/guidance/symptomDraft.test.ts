import { expect, it } from 'vitest';
import { buildQuestion, convertToSymptom } from '../../src/features/guidance/symptom/draft';
import { buildSymptom } from './fixtures';

it('derives unique ids for new questions and keeps saved ones', () => {
  const saved = { ...buildQuestion(), id: 'where_is_it', text: 'Where does it hurt?' };
  const added = { ...buildQuestion(), text: 'Where is it?' };

  const { questions } = convertToSymptom(buildSymptom([added, saved]));

  expect(questions.map(({ id }) => id)).toEqual(['where_is_it_2', 'where_is_it']);
});

it('gives valid ids to options whose labels have no Latin letter', () => {
  const options = [
    { id: '', label: '1' },
    { id: '', label: '예' },
  ];

  const { questions } = convertToSymptom(buildSymptom([{ ...buildQuestion(), options }]));

  expect(questions[0]?.options?.map(({ id }) => id)).toEqual(['option', 'option_2']);
});

it("drops the fields that a question's type does not have", () => {
  const { questions } = convertToSymptom(
    buildSymptom([{ ...buildQuestion(), text: 'Notes', type: 'text' }]),
  );

  expect(questions).toEqual([
    { id: 'notes', text: 'Notes', type: 'text', fromGrade: 1, isRequired: false },
  ]);
});
