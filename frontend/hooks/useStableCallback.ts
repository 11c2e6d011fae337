import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler that never changes and calls the latest `callback`, for a memoised child. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
