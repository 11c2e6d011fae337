import { draftSchema } from '../../utils/recordDraft';
import { useStoredValue } from '../preferences';

export function useStoredDraft() {
  return useStoredValue('recordDraft', draftSchema);
}
