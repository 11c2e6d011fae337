import type { Colors } from '@calendula/common';
import type { CalendarDay } from '../../utils/calendar';
import type { IconName, Tone } from '../ui';

/** How each kind of calendar item looks. Each has its own icon, so colour is never the only cue. */
export const MARKS = {
  cycleStart: { icon: 'flag-variant', color: 'text', tone: 'highlight' },
  visit: { icon: 'hospital-building', color: 'accentText', tone: 'accent' },
  trial: { icon: 'flask', color: 'primary', tone: 'neutral' },
  personal: { icon: 'heart', color: 'success', tone: 'success' },
  hardDay: { icon: 'waves', color: 'danger', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; color: keyof Colors; tone: Tone }>;

export type MarkName = keyof typeof MARKS;

export const MARK_NAMES = Object.keys(MARKS) as MarkName[];

export function listMarks(day: CalendarDay | undefined): MarkName[] {
  return MARK_NAMES.filter((name) => {
    if (name === 'cycleStart') return day?.startingCycle;
    if (name === 'hardDay') return day?.hardDay;
    return day?.events.some(({ type }) => type === name);
  });
}
