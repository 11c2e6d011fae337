import { listDateParts, parseBirthDate } from '../../utils/birthDate';

it.each([
  ['14', '3', '1961', '1961-03-14'],
  ['29', '02', '1964', '1964-02-29'],
  ['29', '2', '1961', null],
  ['3', '14', '1961', null],
  ['14', '3', '61', null],
  ['', '', '', null],
  ['13', '1', '2027', null],
])('reads day %s, month %s, year %s as %s', (day, month, year, expected) => {
  expect(parseBirthDate({ day, month, year }, '2027-01-12')).toBe(expected);
});

it.each([
  ['en-GB', ['day', 'month', 'year']],
  ['en-US', ['month', 'day', 'year']],
  ['ko-KR', ['year', 'month', 'day']],
  ['ar-EG', ['day', 'month', 'year']],
])('orders the parts of a date for %s', (locale, expected) => {
  expect(listDateParts(locale)).toEqual(expected);
});
