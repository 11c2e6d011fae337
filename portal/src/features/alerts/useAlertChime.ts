import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { playChime, useRepeatedChime } from '../../services/chime';
import { useSocketEvent } from '../../services/realtime';

/** It is undefined for the alerts that are found open after a reconnection. */
type AlertId = string | undefined;

/**
 * Returns a function that chimes for an alert. If the user is in another tab or window, the chime
 * repeats until she returns or the alert is acknowledged.
 */
export function useAlertChime(openCount: number | undefined) {
  const [unseenIds, setUnseenIds] = useState<AlertId[]>([]);
  useRepeatedChime(unseenIds.length > 0 && openCount !== 0);
  useWindowEvent('focus', () => setUnseenIds([]));
  useSocketEvent('alert:acknowledged', ({ alertId }) =>
    setUnseenIds((ids) => ids.filter((id) => id !== alertId)),
  );
  return (alertId: AlertId) => {
    playChime();
    if (!document.hasFocus()) setUnseenIds((ids) => [...ids, alertId]);
  };
}
