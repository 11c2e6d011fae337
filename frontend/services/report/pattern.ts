import { useMemo } from 'react';
import { useToday } from '../../hooks/useToday';
import { listHardDays, projectPreviousCycle, type PatternDay } from '../../utils/pattern';
import { useCycles } from '../calendar/cycles';
import { useReports } from './queries';

export type HardDay = PatternDay;

/** Returns the previous cycle's recorded days, on the dates of this one. It works offline. */
export function usePatternDays(): PatternDay[] {
  const cycles = useCycles().data;
  const reports = useReports().data;
  const today = useToday();
  return useMemo(
    () => projectPreviousCycle(cycles ?? [], reports ?? [], today),
    [cycles, reports, today],
  );
}

/** Returns the dates after today whose cycle days were the hardest of the previous cycle. */
export function useHardDays(): HardDay[] {
  const days = usePatternDays();
  const today = useToday();
  return useMemo(() => listHardDays(days, today), [days, today]);
}
