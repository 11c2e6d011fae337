import { fitAxis } from '../../utils/chartAxis';

it.each([
  { values: [72, 138], ticks: [60, 80, 100, 120, 140] },
  { values: [0, 5400], ticks: [0, 2000, 4000, 6000] },
  { values: [70], ticks: [70, 80] },
  { values: [0, 0], ticks: [0, 10] },
])('labels $values with $ticks', ({ values, ticks }) => {
  expect(fitAxis(values).ticks).toEqual(ticks);
});
