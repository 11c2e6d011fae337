import type { Schema } from '@calendula/common';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

const refetchOn = ['participant:changed'];

export function useEnrolmentCounts() {
  return useQuery({
    queryKey: ['enrolments', 'counts'],
    queryFn: () => api.get('/enrolments/counts'),
    meta: { refetchOn },
  });
}

export function useEnrolments(query: {
  group: Schema<'EnrolmentGroup'>;
  search: string;
  page: number;
}) {
  return useQuery({
    queryKey: ['enrolments', 'page', query],
    queryFn: () => api.get('/enrolments', { query }),
    placeholderData: (previous) => previous,
    meta: { refetchOn },
  });
}

export function useEnrolment(participantId: string) {
  return useQuery({
    queryKey: ['enrolments', 'participant', participantId],
    queryFn: () => api.get('/participants/{participantId}/enrolment', { path: { participantId } }),
    meta: { refetchOn, participantId },
  });
}
