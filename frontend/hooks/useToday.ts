import { toIsoDate, type IsoDate } from '@calendula/common';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

// Checking as each minute starts notices midnight, and a change of clock or time zone as well.
function subscribeToClock(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleCheck = () => {
    timer = setTimeout(
      () => {
        onChange();
        scheduleCheck();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleCheck();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the phone's local hour, from 0 to 23, and re-renders when it changes. */
export function useHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}

/** Returns the phone's local date, and re-renders when it changes. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}
