import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../context/AccountContext';
import { useToday } from '../../hooks/useToday';
import { overlaySurveys } from '../../utils/survey';
import { useLocalWrites } from '../sync/hooks';

/** Returns the survey of every cycle by due date, as it stands on the phone's today. */
export function useSurveys() {
  const api = useApi();
  const query = useQuery({
    queryKey: ['surveys'],
    queryFn: () => api.get('/surveys'),
    meta: { refetchOn: ['/surveys', 'survey:changed', 'schedule:changed'] },
  });
  const stored = query.data?.surveys;
  const writes = useLocalWrites('/surveys');
  const today = useToday();
  const surveys = useMemo(
    () => overlaySurveys(stored ?? [], writes, today),
    [stored, writes, today],
  );
  return { surveys, query };
}
