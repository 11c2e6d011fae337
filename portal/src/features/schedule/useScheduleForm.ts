import { useSaveForm, type SaveFormOptions } from '../../ui';

/** A form that changes cycles or events. */
export function useScheduleForm<Values extends Record<string, unknown>, Result>(
  options: Omit<SaveFormOptions<Values, Result>, 'namespace' | 'event'>,
) {
  return useSaveForm({ ...options, namespace: 'schedule', event: 'schedule:changed' });
}
