import { Asset } from 'expo-asset';

import type { CallAudio } from '@/src/ports/call-audio.port';

import { createBrowserOutputs } from './browser-outputs.web';
import { KEY_FILES, repeats, SOUND_FILES } from './sound-files';

const addressOf = (file: number): string => Asset.fromModule(file).uri;

/** Playing is refused before the first click, and cut short by the next sound. Neither is a fault. */
const start = (element: HTMLAudioElement): void => void Promise.allSettled([element.play()]);

export function createCallAudio(): CallAudio {
  // Loaded now, since Chrome puts off loading a hidden tab's first sound until the tab is shown.
  const ringer = new Audio(addressOf(SOUND_FILES.ringtone));
  const tones = new Audio();
  const keys = new Audio();
  // The ringer stays on the system's output, to be heard with the headset lying on the desk.
  const routing = createBrowserOutputs([tones, keys]);
  let playing: HTMLAudioElement | undefined;

  const ringIfRefused = (): void => {
    if (playing === ringer && ringer.paused) start(ringer);
  };
  window.addEventListener('click', ringIfRefused);
  window.addEventListener('keyup', ringIfRefused);

  return {
    ...routing,
    play(sound) {
      playing?.pause();
      playing = undefined;
      if (!sound) return;
      playing = sound === 'ringtone' ? ringer : Object.assign(tones, { src: addressOf(SOUND_FILES[sound]) });
      start(Object.assign(playing, { loop: repeats(sound), currentTime: 0 }));
    },
    playKey(key) {
      const file = KEY_FILES[key];
      if (file) start(Object.assign(keys, { src: addressOf(file) }));
    },
    // A browser shares the audio with everything else.
    setInCall: () => undefined,
    onInterruption: () => () => undefined,
  };
}
