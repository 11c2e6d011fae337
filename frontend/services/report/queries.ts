import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AccountContext';

/** Returns every report in full, newest first, so that each can be read offline. */
export function useReports() {
  const api = useApi();
  return useQuery({
    queryKey: ['reports'],
    queryFn: () => api.get('/reports'),
    meta: { refetchOn: ['/entries', '/readings', '/readings/steps', 'schedule:changed'] },
  });
}
