import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showBrowserNotification } from '../../services/browserNotification';
import { playNotes } from '../../services/sound';

const RING_INTERVAL_MS = 3_000;
const RING_FREQUENCIES_HZ = [659, 523, 659, 523];

/** Plays a ringtone and, if the tab is in the background, shows a notification that names nobody. */
export function useRingAlert(isRinging: boolean) {
  const { t } = useTranslation('call');
  useEffect(() => {
    if (!isRinging) return;
    const notification = document.hasFocus()
      ? undefined
      : showBrowserNotification(t('notification'), { tag: 'call' });
    const playRing = () => playNotes(RING_FREQUENCIES_HZ);
    playRing();
    const timer = setInterval(playRing, RING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      notification?.close();
    };
  }, [isRinging, t]);
}
