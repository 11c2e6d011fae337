import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AccountContext';

/** The queued writes whose data a report summarises. */
export const REPORT_WRITE_PATHS = ['/entries', '/readings', '/readings/steps'];

/** Returns every report in full, newest first, so that each can be read offline. */
export function useReports() {
  const api = useApi();
  return useQuery({
    queryKey: ['reports'],
    queryFn: () => api.get('/reports'),
    meta: { refetchOn: [...REPORT_WRITE_PATHS, 'schedule:changed'] },
  });
}
