import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { SECOND_MS, TIMING } from '@/contracts/limits';
import type { AudioRoute, AudioRoutes } from '@/src/ports/call-audio.port';
import type { Listener, Unsubscribe } from '@/src/ports/subscription';

import { androidHandset } from '../handset.module';
import type { PhoneAudio } from './phone-audio.types';
import { playSoundFile } from './sound-player';

/** By InCallManager's names for them. */
const ROUTES: AudioRoute[] = [
  { id: 'EARPIECE', kind: 'earpiece', label: null },
  { id: 'SPEAKER_PHONE', kind: 'speaker', label: null },
  { id: 'WIRED_HEADSET', kind: 'wired', label: null },
  { id: 'BLUETOOTH', kind: 'bluetooth', label: null },
];

/** AudioManager's AUDIOFOCUS codes. */
const FOCUS = { regained: 1, lost: -1, lostForNow: -2 };

/** A second on, a second off. The library plays a pattern once, so it lasts the whole ring. */
const RING_VIBRATION = [0, ...Array<number>(TIMING.ringMs / SECOND_MS).fill(SECOND_MS)];
const UNTIL_STOPPED = -1;

interface Events {
  /** The list is a JSON array of names. */
  onAudioDeviceChanged: { availableAudioDeviceList: string; selectedAudioDevice: string };
  onAudioFocusChange: { eventCode: number };
}

function on<Name extends keyof Events>(name: Name, listener: Listener<Events[Name]>): Unsubscribe {
  const subscription = DeviceEventEmitter.addListener(name, listener);
  return () => subscription.remove();
}

export function createAndroidAudio(isTalking: () => boolean): PhoneAudio {
  let routes: AudioRoutes = { available: [], currentId: null };

  on('onAudioDeviceChanged', ({ availableAudioDeviceList, selectedAudioDevice }) => {
    const available = ROUTES.filter(({ id }) => availableAudioDeviceList.includes(id));
    routes = { available, currentId: available.find(({ id }) => id === selectedAudioDevice)?.id ?? null };
  });
  // A music player never gives the audio back, so the call takes it, as a mobile call would.
  // Not by `requestAudioFocus`, whose claim would outlast the call.
  on('onAudioFocusChange', ({ eventCode }) => {
    if (isTalking() && eventCode === FOCUS.lost) InCallManager.start();
  });
  // The library ends its session with the window, though the call goes on.
  androidHandset?.addListener('onWindowClosed', () => isTalking() && InCallManager.start());

  return {
    modeFor: (talking) => ({
      // A tone that asked for the audio focus would look like an interruption of the call.
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: talking,
      shouldPlayInBackground: true,
    }),
    startSound(sound) {
      // These two follow the ring and call volumes, where a file would follow the media volume.
      if (sound === 'ringtone') {
        InCallManager.startRingtone('_DEFAULT_', RING_VIBRATION, 'default', UNTIL_STOPPED);
        return () => InCallManager.stopRingtone();
      }
      if (sound === 'ringback') {
        InCallManager.startRingback('_DTMF_');
        return () => InCallManager.stopRingback();
      }
      return playSoundFile(sound);
    },
    chooseRoute: async (routeId) => void (await InCallManager.chooseAudioRoute(routeId)),
    onRoutes(listener) {
      listener(routes);
      return on('onAudioDeviceChanged', () => listener(routes));
    },
    onInterruption: (listener) =>
      on('onAudioFocusChange', ({ eventCode }) => {
        if (eventCode === FOCUS.lostForNow) listener(true);
        if (eventCode === FOCUS.regained) listener(false);
      }),
  };
}
