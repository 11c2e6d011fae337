import { useEffect } from 'react';
import { useToday } from '../../hooks/useToday';
import { useReports } from '../../services/report/queries';
import { useSurveys } from '../../services/survey/queries';

/** Keeps the reports and surveys cached, so that they open offline. */
export function ReportEffects() {
  useSurveys();
  const { refetch } = useReports();
  const today = useToday();
  // A report begins and is issued at midnight, with no event from the server.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, today]);
  return null;
}
