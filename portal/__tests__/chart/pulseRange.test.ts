import { expect, it } from 'vitest';
import { getPulseRange } from '../../src/chart/pulseRange';

it('spans 40 to 120 for normal pulses and days without one', () => {
  expect(getPulseRange([{ pulse: 66 }, {}, { pulse: 84 }])).toEqual([40, 120]);
});

it('widens to the next 20 around an outlier', () => {
  expect(getPulseRange([{ pulse: 35 }, { pulse: 131 }])).toEqual([20, 140]);
});
