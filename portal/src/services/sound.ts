import { useSyncExternalStore } from 'react';

const NOTE_SECONDS = 0.22;
const VOLUME = 0.15;

let sharedContext: AudioContext | undefined;

/** A browser keeps the context suspended until the page has had a click or a key press. */
function getAudioContext(): AudioContext {
  if (sharedContext) return sharedContext;
  const audio = new AudioContext();
  const resumeAudio = () => void audio.resume().catch(console.warn);
  addEventListener('click', resumeAudio);
  addEventListener('keydown', resumeAudio);
  return (sharedContext = audio);
}

function subscribeToAudioState(onChange: () => void) {
  const audio = getAudioContext();
  audio.addEventListener('statechange', onChange);
  return () => audio.removeEventListener('statechange', onChange);
}

export function useIsSoundBlocked(): boolean {
  return useSyncExternalStore(subscribeToAudioState, () => getAudioContext().state !== 'running');
}

/** Plays the notes in turn. While sound is blocked it drops them, or they would all play later. */
export function playNotes(frequenciesHz: number[]) {
  const audio = getAudioContext();
  if (audio.state !== 'running') return;
  frequenciesHz.forEach((frequency, index) => {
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
