import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

/** Returns the participant's cycles that have a report, newest first. */
export function useReportCycles(participantId: string) {
  return useQuery({
    queryKey: ['reportCycles', participantId],
    queryFn: () => api.get('/participants/{participantId}/reports', { path: { participantId } }),
    // A cycle can begin while the page is open; its first entry brings it in.
    meta: { participantId, refetchOn: ['schedule:changed', 'entry:saved'] },
  });
}

export function useReport(participantId: string, cycleId: string) {
  return useQuery({
    queryKey: ['report', cycleId],
    queryFn: () => api.get('/reports/{cycleId}', { path: { cycleId } }),
    meta: { participantId, refetchOn: ['entry:saved', 'reading:saved', 'schedule:changed'] },
  });
}
