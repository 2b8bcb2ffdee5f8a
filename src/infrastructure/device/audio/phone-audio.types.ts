import type { CallAudio, CallSound } from '@/src/ports/call-audio.port';

export type StopSound = () => void;

/** What Android and iOS do differently. */
export interface PhoneAudio extends Pick<CallAudio, 'chooseRoute' | 'onRoutes' | 'onInterruption'> {
  /** Sets the audio up for talking, or for the sounds of an idle phone. */
  setSession(talking: boolean): Promise<void>;
  startSound(sound: CallSound): StopSound;
}
