import { readLocalStorageValue, useLocalStorage } from '@mantine/hooks';
import { useEffect } from 'react';
import { playNotes } from './sound';

const CHIME_FREQUENCIES_HZ = [784, 988, 1319];
const REPEAT_INTERVAL_MS = 60_000;
const MUTE_STORAGE = { key: 'isChimeMuted', defaultValue: false, getInitialValueInEffect: false };

/** Returns the browser's mute setting and its setter. */
export function useChimeMute() {
  return useLocalStorage(MUTE_STORAGE);
}

export function playChime() {
  if (!readLocalStorageValue(MUTE_STORAGE)) playNotes(CHIME_FREQUENCIES_HZ);
}

export function useRepeatedChime(isRepeating: boolean) {
  useEffect(() => {
    if (!isRepeating) return;
    const timer = setInterval(playChime, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);
}
