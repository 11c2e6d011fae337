import { toDialUrl } from '../../utils/phoneNumber';

it.each([
  ['020 7946 0123', 'tel:02079460123'],
  ['+44 (0)20 7946-0123', 'tel:+442079460123'],
])('dials %s as %s', (number, expected) => {
  expect(toDialUrl(number)).toBe(expected);
});
