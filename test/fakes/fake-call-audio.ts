import type { AudioRoutes, CallSound } from '@/src/ports/call-audio.port';

import { createEmitter, createReporter } from './emitter';

export function createFakeCallAudio() {
  let available: AudioRoutes['available'] = [
    { id: 'earpiece', kind: 'earpiece', label: null },
    { id: 'speaker', kind: 'speaker', label: null },
  ];
  const routes = createReporter<AudioRoutes>({ available, currentId: 'earpiece' });
  const interruptions = createEmitter<boolean>();
  const audio = {
    played: [] as (CallSound | null)[],
    keys: [] as string[],
    inCall: false,
    play: (sound: CallSound | null) => void audio.played.push(sound),
    playKey: (key: string) => void audio.keys.push(key),
    setInCall: (inCall: boolean) => void (audio.inCall = inCall),
    chooseRoute: async (currentId: string) => routes.emit({ available, currentId }),
    onRoutes: routes.on,
    onInterruption: interruptions.on,
    setRoutes(next: AudioRoutes) {
      available = next.available;
      routes.emit(next);
    },
    interrupt: interruptions.emit,
  };
  return audio;
}
