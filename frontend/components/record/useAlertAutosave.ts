import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import type { UrgentCause } from '../../utils/urgency';

/** Long enough to correct a mistyped temperature or a wrong tap. */
const AUTOSAVE_DELAY_MS = 30_000;

/**
 * Calls `savePartial` once for each set of `unsavedCauses` that the patient does not confirm: when
 * the app leaves the foreground, when the form unmounts, or after AUTOSAVE_DELAY_MS with no change.
 */
export function useAlertAutosave(
  unsavedCauses: UrgentCause[],
  savePartial: () => Promise<unknown>,
) {
  const causesKey = unsavedCauses.length > 0 ? JSON.stringify(unsavedCauses) : undefined;
  const attemptedKeyRef = useRef<string>(undefined);
  const saveUnsavedCauses = useEffectEvent(() => {
    if (!causesKey || causesKey === attemptedKeyRef.current) return;
    attemptedKeyRef.current = causesKey;
    // After a failure the causes stay unsaved, which the alert notice on Today reports.
    savePartial().catch(console.warn);
  });

  useEffect(() => {
    if (!causesKey) return;
    const timer = setTimeout(() => saveUnsavedCauses(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [causesKey]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') saveUnsavedCauses();
    });
    return () => {
      subscription.remove();
      saveUnsavedCauses();
    };
  }, []);
}
