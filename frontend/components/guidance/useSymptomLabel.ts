import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../services/record/queries';
import type { RecordedSymptom } from '../../utils/missions';
import { useEntryWording } from '../record/useEntryWording';

/** Names what a mission is for, such as "Nausea · Moderate". */
export function useSymptomLabel({ symptomId, grade, urgency }: RecordedSymptom): string {
  const { t } = useTranslation('guidance');
  const { describeGrade } = useEntryWording();
  const name = useCatalogue().data?.symptoms.find(({ id }) => id === symptomId)?.name ?? '';
  // "Mild" beside a fever would contradict the advice to call.
  return urgency === 'none' ? t('symptom', { name, grade: describeGrade(grade) }) : name;
}
