import type { Schema } from '@calendula/common';
import shared from '../../../common/testdata/missions.json';
import { findCaption, formatDuration } from '../../utils/guidanceMedia';
import { matchMissions, type RecordedSymptom } from '../../utils/missions';

const library = shared.library.map(({ id, ...tags }) => ({
  id,
  version: 1,
  content: { ...tags, title: id, kind: 'cards', cards: [] },
})) as Schema<'Guidance'>[];

it.each(shared.cases)('$name', ({ symptoms, expected }) => {
  const matches = matchMissions(library, symptoms as RecordedSymptom[]);

  expect(matches.map(({ guidance }) => guidance.id)).toEqual(expected);
});

it.each([
  [0, 'One'],
  [5, 'Two'],
  [9, undefined],
])('finds the caption at %d seconds', (seconds, expected) => {
  const captions = [
    { startSeconds: 0, endSeconds: 5, text: 'One' },
    { startSeconds: 5, endSeconds: 9, text: 'Two' },
  ];

  expect(findCaption(captions, seconds)?.text).toBe(expected);
});

it('formats a duration in minutes and whole seconds', () => {
  expect(formatDuration(65.9)).toBe('1:05');
});
