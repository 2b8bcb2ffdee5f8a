import { setAudioModeAsync } from 'expo-audio';
import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { CallAudio, CallSound } from '@/src/ports/call-audio.port';

import { createAndroidAudio } from './android-audio';
import { createIosAudio } from './ios-audio';
import type { StopSound } from './phone-audio.types';
import { repeats } from './sound-files';
import { createKeyPlayer } from './sound-player';

/** Just over the longest sound that plays once. */
const CLOSING_TONE_MS = 1700;

export function createCallAudio(): CallAudio {
  const wanted = { sound: null as CallSound | null, inCall: false };
  /** Unset until the first sound, so that merely opening the app leaves the phone's audio alone. */
  let talking: boolean | undefined;
  let playing: { sound: CallSound; stop: StopSound } | undefined;
  let closingTimer: ReturnType<typeof setTimeout> | undefined;
  let lastStep: Promise<unknown> = Promise.resolve();

  const createPhoneAudio = Platform.OS === 'android' ? createAndroidAudio : createIosAudio;
  const { modeFor, startSound, ...routing } = createPhoneAudio(() => talking === true);
  const playKeyTone = createKeyPlayer();

  /** A phone refuses sounds while a mobile call has the audio. The next step still gets its turn. */
  const inTurn = (step: () => unknown): void => {
    lastStep = Promise.allSettled([lastStep.then(step)]);
  };

  /** Setting the mode undoes InCallManager's work, so it happens outside that library's session. */
  const setSession = async (shouldTalk: boolean): Promise<void> => {
    talking = shouldTalk;
    if (!shouldTalk) InCallManager.stop();
    await Promise.allSettled([setAudioModeAsync(modeFor(shouldTalk))]);
    if (shouldTalk) InCallManager.start();
  };

  const settle = async (): Promise<void> => {
    // A ringtone would end Android's call session, and is too loud for an ear.
    const sound = wanted.sound === 'ringtone' && wanted.inCall ? 'waiting' : wanted.sound;
    if (playing?.sound !== sound) {
      playing?.stop();
      playing = undefined;
    }
    // A call's last tone belongs where the call was heard, not on the loudspeaker.
    const shouldTalk = wanted.inCall || (talking === true && sound !== null && !repeats(sound));
    if (talking !== shouldTalk) await setSession(shouldTalk);
    if (sound) playing ??= { sound, stop: startSound(sound) };
  };

  const play: CallAudio['play'] = (sound) => {
    wanted.sound = sound;
    clearTimeout(closingTimer);
    if (sound && !repeats(sound)) closingTimer = setTimeout(() => play(null), CLOSING_TONE_MS);
    inTurn(settle);
  };

  return {
    ...routing,
    play,
    playKey(key) {
      inTurn(settle);
      inTurn(() => playKeyTone(key));
      inTurn(selectionAsync);
    },
    setInCall(inCall) {
      if (wanted.inCall === inCall) return;
      wanted.inCall = inCall;
      inTurn(settle);
    },
  };
}
