import { requireNativeModule } from 'expo';
import { setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { AudioRoute, AudioRoutes } from '@/src/ports/call-audio.port';

import type { PhoneAudio } from './phone-audio.types';
import { playSoundFile } from './sound-player';

/** modules/telephony/ios/AudioSessionModule.swift. Ports go by their AVAudioSession.Port names. */
interface AudioSessionModule {
  availableInputs(): string[];
  currentOutputs(): string[];
  preferInput(ports: string[]): Promise<void>;
  addListener(event: 'onRouteChange', listener: () => void): { remove(): void };
  addListener(event: 'onInterruption', listener: (event: { began: boolean }) => void): { remove(): void };
}

/** iOS lists only inputs. Choosing one brings its output along; the speaker is an override. */
const ROUTES: { kind: AudioRoute['kind']; ports: string[] }[] = [
  { kind: 'earpiece', ports: ['MicrophoneBuiltIn', 'Receiver'] },
  { kind: 'speaker', ports: ['Speaker'] },
  { kind: 'wired', ports: ['MicrophoneWired', 'Headphones', 'USBAudio'] },
  { kind: 'bluetooth', ports: ['BluetoothHFP', 'BluetoothA2DPOutput', 'BluetoothLE', 'CarAudio'] },
];

const RING_VIBRATION = [0, 1500];

const modeFor: PhoneAudio['modeFor'] = (talking) => ({
  interruptionMode: talking ? 'doNotMix' : 'mixWithOthers',
  playsInSilentMode: talking,
  shouldPlayInBackground: talking,
  allowsRecording: talking,
  shouldRouteThroughEarpiece: talking,
});

function readRoutes(session: AudioSessionModule): AudioRoutes {
  const kindsOf = (present: string[]): AudioRoute['kind'][] =>
    ROUTES.filter(({ ports }) => ports.some((port) => present.includes(port))).map(({ kind }) => kind);
  const outputs = session.currentOutputs();
  const hasEarpiece = !(Platform.OS === 'ios' && Platform.isPad);
  return {
    available: kindsOf(['Speaker', ...session.availableInputs(), ...outputs])
      .filter((kind) => kind !== 'earpiece' || hasEarpiece)
      .map((kind) => ({ id: kind, kind, label: null })),
    currentId: kindsOf(outputs)[0] ?? null,
  };
}

export function createIosAudio(isTalking: () => boolean): PhoneAudio {
  const session = requireNativeModule<AudioSessionModule>('LongcordAudioSession');

  // Left alone, the library would darken the screen under a hand on every route.
  session.addListener('onRouteChange', () => {
    if (isTalking() && readRoutes(session).currentId === 'earpiece') InCallManager.startProximitySensor();
    else InCallManager.stopProximitySensor();
  });

  return {
    modeFor,
    startSound(sound) {
      if (sound !== 'ringtone') return playSoundFile(sound);
      // After a call InCallManager restores the talking mode on a queue of its own, and may have had the last word.
      void Promise.allSettled([setAudioModeAsync(modeFor(false))]);
      const stopFile = playSoundFile(sound);
      Vibration.vibrate(RING_VIBRATION, true);
      return () => {
        Vibration.cancel();
        stopFile();
      };
    },
    async chooseRoute(routeId) {
      const route = ROUTES.find(({ kind }) => kind === routeId);
      if (!route) return;
      InCallManager.setForceSpeakerphoneOn(route.kind === 'speaker');
      if (route.kind !== 'speaker') await session.preferInput(route.ports);
    },
    onRoutes(listener) {
      const report = (): void => listener(readRoutes(session));
      const subscription = session.addListener('onRouteChange', report);
      report();
      return () => subscription.remove();
    },
    onInterruption(listener) {
      const subscription = session.addListener('onInterruption', ({ began }) => listener(began));
      return () => subscription.remove();
    },
  };
}
