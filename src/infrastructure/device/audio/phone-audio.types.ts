import type { AudioMode } from 'expo-audio';

import type { CallAudio, CallSound } from '@/src/ports/call-audio.port';

export type StopSound = () => void;

/** What Android and iOS do differently. */
export interface PhoneAudio extends Pick<CallAudio, 'chooseRoute' | 'onRoutes' | 'onInterruption'> {
  /** For talking, or for the sounds of an idle phone. */
  modeFor(talking: boolean): Partial<AudioMode>;
  startSound(sound: CallSound): StopSound;
}
