export interface Axis {
  min: number;
  max: number;
  /** The labelled values, from `min` to `max` in equal steps. */
  ticks: number[];
}

const MAX_SECTION_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

/** Returns an axis with round labels that contains every one of `values`. */
export function fitAxis(values: number[]): Axis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  for (let magnitude = 10; ; magnitude *= 10) {
    for (const step of STEP_FACTORS.map((factor) => factor * magnitude)) {
      const min = Math.floor(lowest / step) * step;
      const sectionCount = Math.max(1, Math.ceil((highest - min) / step));
      if (sectionCount <= MAX_SECTION_COUNT)
        return divideAxis(min, min + sectionCount * step, sectionCount);
    }
  }
}

export function divideAxis(min: number, max: number, sectionCount = 2): Axis {
  const step = (max - min) / sectionCount;
  const ticks = Array.from({ length: sectionCount + 1 }, (_, index) => min + index * step);
  return { min, max, ticks };
}
