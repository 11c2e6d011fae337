import type { Schema } from '@calendula/common';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api, queryClient } from '../../services/api';

const QUESTION_SETS_KEY = ['surveyQuestionSets'];

export function useParticipantSurveys(participantId: string) {
  return useQuery({
    queryKey: ['surveys', participantId],
    queryFn: () => api.get('/participants/{participantId}/surveys', { path: { participantId } }),
    meta: { participantId, refetchOn: ['survey:changed', 'schedule:changed'] },
  });
}

/** Returns the site's question sets, newest first. */
export function useQuestionSets() {
  return useInfiniteQuery({
    queryKey: QUESTION_SETS_KEY,
    queryFn: ({ pageParam }) => api.get('/survey-question-sets', { query: { before: pageParam } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => {
      const oldestVersion = page.at(-1)?.version ?? 1;
      return oldestVersion > 1 ? oldestVersion : undefined;
    },
    select: ({ pages }) => pages.flat(),
    meta: { refetchOn: ['survey:changed'] },
  });
}

export function usePublishQuestionSet() {
  return useMutation({
    mutationFn: (body: Schema<'SurveyQuestionSetWrite'>) =>
      api.post('/survey-question-sets', { body }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUESTION_SETS_KEY }),
  });
}
