/** Spans at least 40 to 120, since an axis fitted to the data makes normal variation look alarming. */
export function getPulseRange(days: { pulse?: number }[]): [number, number] {
  const pulses = days.flatMap(({ pulse }) => pulse ?? []);
  return [
    Math.floor(Math.min(40, ...pulses) / 20) * 20,
    Math.ceil(Math.max(120, ...pulses) / 20) * 20,
  ];
}
