import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

export function useSiteSettings() {
  return useQuery({
    queryKey: ['site', 'settings'],
    queryFn: () => api.get('/site'),
    meta: { refetchOn: ['site:changed'] },
  });
}

export function useSiteStaff() {
  return useQuery({
    queryKey: ['site', 'staff'],
    queryFn: () => api.get('/site/staff'),
    meta: { refetchOn: ['site:changed', 'participant:changed'] },
  });
}

export function useCareTeam(participantId: string) {
  return useQuery({
    queryKey: ['site', 'careTeam', participantId],
    queryFn: () => api.get('/participants/{participantId}/care-team', { path: { participantId } }),
    meta: { refetchOn: ['participant:changed', 'site:changed'], participantId },
  });
}

export function useAbsences(participantId: string) {
  return useQuery({
    queryKey: ['site', 'absences', participantId],
    queryFn: () => api.get('/participants/{participantId}/absences', { path: { participantId } }),
    meta: { refetchOn: ['participant:changed'], participantId },
  });
}
