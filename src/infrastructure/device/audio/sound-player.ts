import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { CallSound } from '@/src/ports/call-audio.port';

import type { StopSound } from './phone-audio.types';
import { KEY_FILES, repeats, SOUND_FILES } from './sound-files';

/** By default a player that falls silent closes iOS's audio session, and the call's sound with it. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function playSoundFile(sound: CallSound): StopSound {
  const player = createAudioPlayer(SOUND_FILES[sound], PLAYER_OPTIONS);
  player.loop = repeats(sound);
  player.play();
  return () => {
    // One that is only paused would start again when the app returns to the screen.
    player.pause();
    player.remove();
    player.release();
  };
}

export function createKeyPlayer(): (key: string) => void {
  let player: AudioPlayer | undefined;
  return (key) => {
    const file = KEY_FILES[key];
    if (!file) return;
    player ??= createAudioPlayer(null, PLAYER_OPTIONS);
    player.replace(file);
    player.play();
  };
}
