import { useReports } from '../../services/report/queries';
import { useSurveys } from '../../services/survey/queries';

/** Keeps the reports and surveys cached, so that they open offline. */
export function ReportEffects() {
  useReports();
  useSurveys();
  return null;
}
