import { parseIso, shiftDate, toIsoDate } from '@calendula/common';
import type { Person, Site } from './site';

/** Returns noon on the date `dayCount` days before today. */
export function getNoonDaysAgo(dayCount: number): Date {
  return parseIso(`${shiftDate(toIsoDate(new Date()), -dayCount)}T12:00:00`);
}

/** Plans one cycle of AC in which today is `cycleDay`, and returns its id. */
export async function planCycleAround(
  site: Site,
  { participantId }: Person,
  cycleDay: number,
  lengthDays = 21,
) {
  const startDate = toIsoDate(getNoonDaysAgo(cycleDay - 1));
  const cycles = await site.coordinator.api.post('/participants/{participantId}/cycles', {
    path: { participantId },
    body: { regimen: 'AC', startDate, lengthDays, cycleCount: 1 },
  });
  const cycle = cycles.find((planned) => planned.startDate === startDate);
  if (!cycle) throw new Error(`No cycle was planned for participant ${participantId}`);
  return cycle.id;
}
