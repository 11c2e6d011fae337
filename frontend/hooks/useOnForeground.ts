import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount and each time the app returns to the foreground. */
export function useOnForeground(callback: () => void) {
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    onForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}
