import type { Schema } from '@calendula/common';
import { useEnrolment } from '../../context/AccountContext';
import { useToday } from '../../hooks/useToday';
import { getAlertStatus } from '../../utils/alertStatus';
import { computeUrgency } from '../../utils/urgency';
import { useStoredDraft } from './draft';
import { useCatalogue, useDiary } from './queries';

/** Computes the urgency of `items` on the phone, with the cached catalogue and the site's limits. */
export function useUrgency(items: Schema<'SymptomItem'>[] = []) {
  const { site } = useEnrolment();
  return computeUrgency(useCatalogue().data?.symptoms ?? [], site.thresholds, items);
}

export function useAlertStatus() {
  const [draft] = useStoredDraft();
  return getAlertStatus({
    today: useToday(),
    entries: useDiary().entries,
    draft,
    symptoms: useCatalogue().data?.symptoms ?? [],
    thresholds: useEnrolment().site.thresholds,
  });
}
