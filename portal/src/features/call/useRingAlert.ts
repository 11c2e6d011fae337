import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showBrowserNotification } from '../../services/browserNotification';

const RING_INTERVAL_MS = 3_000;
const NOTE_FREQUENCIES_HZ = [659, 523, 659, 523];
const NOTE_SECONDS = 0.22;
const VOLUME = 0.15;

function playRing(audio: AudioContext) {
  // A browser keeps the context suspended until the page has been clicked.
  if (audio.state !== 'running') return void audio.resume().catch(console.warn);
  NOTE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = audio.currentTime + index * NOTE_SECONDS;
    const oscillator = new OscillatorNode(audio, { frequency });
    const envelope = new GainNode(audio);
    envelope.gain.setValueAtTime(VOLUME, startTime);
    envelope.gain.linearRampToValueAtTime(0, startTime + NOTE_SECONDS);
    oscillator.connect(envelope).connect(audio.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + NOTE_SECONDS);
  });
}

/** Plays a ringtone and, if the tab is in the background, shows a notification that names nobody. */
export function useRingAlert(isRinging: boolean) {
  const { t } = useTranslation('call');
  useEffect(() => {
    if (!isRinging) return;
    const notification = document.hasFocus()
      ? undefined
      : showBrowserNotification(t('notification'), { tag: 'call' });
    const audio = new AudioContext();
    audio.onstatechange = () => audio.state === 'running' && playRing(audio);
    const timer = setInterval(() => playRing(audio), RING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      notification?.close();
      void audio.close();
    };
  }, [isRinging, t]);
}
