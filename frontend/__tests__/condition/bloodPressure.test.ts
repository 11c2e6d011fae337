import fc from 'fast-check';
import cases from '../../../common/testdata/blood-pressure.json';
import {
  encodeDateTime,
  parseBloodPressureMeasurement,
  validateReading,
} from '../../utils/bloodPressure';

function readMeasurement(hex: string) {
  const parsed = parseBloodPressureMeasurement(Buffer.from(hex, 'hex'));
  if (!parsed.ok) return { rejected: parsed.reason };
  const { ok, ...measurement } = parsed;
  const validation = validateReading(measurement);
  return validation.ok ? measurement : { rejected: validation.reason };
}

it.each(cases)('reads the case $name', ({ hex, expected }) => {
  expect(readMeasurement(hex)).toEqual(expected);
});

it('rejects an empty value as truncated', () => {
  expect(readMeasurement('')).toEqual({ rejected: 'truncated' });
});

it('treats a pressure of zero as a failed measurement', () => {
  expect(readMeasurement('00000000000000')).toEqual({ rejected: 'measurement_error' });
});

it('throws for no byte string', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 24, size: 'max' }), (bytes) => {
    const parsed = parseBloodPressureMeasurement(bytes);
    return !parsed.ok || (Number.isInteger(parsed.systolic) && Number.isInteger(parsed.diastolic));
  });

  fc.assert(property, { seed: 1810, numRuns: 20_000 });
});

it('encodes the wall clock as a Date Time', () => {
  expect(Buffer.from(encodeDateTime(new Date(2027, 0, 10, 9, 30, 5))).toString('hex')).toBe(
    'eb07010a091e05',
  );
});
