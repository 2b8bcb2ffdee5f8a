import type { Listener, Unsubscribe } from './subscription';

/** The first three repeat until replaced; the others play once. */
export type CallSound = 'ringtone' | 'ringback' | 'waiting' | 'busy' | 'failure' | 'ended';

export interface AudioRoute {
  id: string;
  /** `device` is one of a browser's outputs, known by its label. */
  kind: 'earpiece' | 'speaker' | 'wired' | 'bluetooth' | 'device';
  label: string | null;
}

export interface AudioRoutes {
  available: AudioRoute[];
  currentId: string | null;
}

export interface CallAudio {
  /** Null stops the sound. The ringtone vibrates, and follows the silent switch. */
  play(sound: CallSound | null): void;
  /** A key's tone and haptic. */
  playKey(key: string): void;
  /** Takes the device's audio for talking, with the screen off at the ear, or gives it back. */
  setInCall(inCall: boolean): void;
  chooseRoute(routeId: string): Promise<void>;
  onRoutes(listener: Listener<AudioRoutes>): Unsubscribe;
  /** True when a mobile call or another app takes the audio; false when it is back. */
  onInterruption(listener: Listener<boolean>): Unsubscribe;
}
