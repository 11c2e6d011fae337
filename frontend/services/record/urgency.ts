import type { Schema } from '@calendula/common';
import { useEnrolment } from '../../context/AccountContext';
import { computeUrgency } from '../../utils/urgency';
import { useCatalogue } from './queries';

/** Computes the urgency of `items` on the phone, with the cached catalogue and the site's limits. */
export function useUrgency(items: Schema<'SymptomItem'>[] = []) {
  const { site } = useEnrolment();
  return computeUrgency(useCatalogue().data?.symptoms ?? [], site.thresholds, items);
}
