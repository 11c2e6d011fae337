import { formatNumber, type Schema } from '@calendula/common';

const MIN_CELSIUS = 30;
const MAX_CELSIUS = 45;

/** Rounds to 0.01, so that 100.4 °F equals 38 °C. */
export function convertToCelsius(value: number, unit: Schema<'TemperatureUnit'>): number {
  return Math.round((unit === 'F' ? ((value - 32) * 5) / 9 : value) * 100) / 100;
}

export function isBodyTemperature(value: number, unit: Schema<'TemperatureUnit'>): boolean {
  const celsius = convertToCelsius(value, unit);
  return celsius >= MIN_CELSIUS && celsius <= MAX_CELSIUS;
}

/** Returns the CTCAE v5.0 fever grade of one reading. Grade 4 needs a duration, so it is never given. */
export function getFeverGrade(value: number, unit: Schema<'TemperatureUnit'>): number {
  const celsius = convertToCelsius(value, unit);
  if (celsius > 40) return 3;
  if (celsius > 39) return 2;
  return celsius >= 38 ? 1 : 0;
}

/** Reads a typed temperature with a decimal point or comma. Unreadable text gives 0, which is invalid. */
export function parseTemperature(text: string): number {
  return Number(text.trim().replace(',', '.')) || 0;
}

export function formatTemperature(value: number, unit: Schema<'TemperatureUnit'>): string {
  return `${formatNumber(value, 1)}\u00a0°${unit}`;
}
