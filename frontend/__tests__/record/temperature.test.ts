import { getFeverGrade } from '../../utils/temperature';

it.each([
  [35.5, 'C', 0],
  [37.9, 'C', 0],
  [38, 'C', 1],
  [39, 'C', 1],
  [39.1, 'C', 2],
  [40, 'C', 2],
  [40.1, 'C', 3],
  [100.4, 'F', 1],
  [102.2, 'F', 1],
  [102.3, 'F', 2],
  [104.1, 'F', 3],
] as const)('gives %d °%s fever grade %d', (value, unit, expectedGrade) => {
  expect(getFeverGrade(value, unit)).toBe(expectedGrade);
});
