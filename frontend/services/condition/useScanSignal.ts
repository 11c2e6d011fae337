import { useEffect, useRef } from 'react';

/** `startScan` returns a signal that aborts at `stopScan`, at the next scan or on unmount. */
export function useScanSignal() {
  const controller = useRef<AbortController>(null);
  const stopScan = () => controller.current?.abort();
  const startScan = () => {
    stopScan();
    controller.current = new AbortController();
    return controller.current.signal;
  };
  useEffect(() => () => controller.current?.abort(), []);
  return { startScan, stopScan };
}
