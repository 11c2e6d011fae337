import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import type { UrgentCause } from '../../utils/urgency';

/** Long enough to correct a mistyped temperature or a wrong tap. */
const AUTOSAVE_DELAY_MS = 30_000;
const MIDNIGHT_MARGIN_MS = 3_000;

/** A draft cannot be saved after its date, so the delay ends before midnight. */
function getAutosaveDelayMs(): number {
  const now = new Date();
  const remainingMs = endOfDay(now).getTime() - now.getTime() - MIDNIGHT_MARGIN_MS;
  return Math.max(0, Math.min(AUTOSAVE_DELAY_MS, remainingMs));
}

/**
 * Calls `savePartial` once for each set of `unsavedCauses` that the patient does not confirm: when
 * the app leaves the foreground, when the form unmounts, or after AUTOSAVE_DELAY_MS with no change.
 */
export function useAlertAutosave(
  unsavedCauses: UrgentCause[],
  savePartial: () => Promise<unknown>,
) {
  const causesKey = unsavedCauses.length > 0 ? JSON.stringify(unsavedCauses) : undefined;
  const isSavingRef = useRef(false);
  const saveUnsavedCauses = useEffectEvent(() => {
    if (!causesKey || isSavingRef.current) return;
    isSavingRef.current = true;
    savePartial().catch((error: unknown) => {
      // The causes stay unsaved, which the alert notice on Today reports. Leaving tries again.
      isSavingRef.current = false;
      console.warn(error);
    });
  });

  useEffect(() => {
    isSavingRef.current = false;
    if (!causesKey) return;
    const timer = setTimeout(() => saveUnsavedCauses(), getAutosaveDelayMs());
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
