import busy from '@/assets/sounds/busy.wav';
import ended from '@/assets/sounds/ended.wav';
import failure from '@/assets/sounds/failure.wav';
import key0 from '@/assets/sounds/key-0.wav';
import key1 from '@/assets/sounds/key-1.wav';
import key2 from '@/assets/sounds/key-2.wav';
import key3 from '@/assets/sounds/key-3.wav';
import key4 from '@/assets/sounds/key-4.wav';
import key5 from '@/assets/sounds/key-5.wav';
import key6 from '@/assets/sounds/key-6.wav';
import key7 from '@/assets/sounds/key-7.wav';
import key8 from '@/assets/sounds/key-8.wav';
import key9 from '@/assets/sounds/key-9.wav';
import keyHash from '@/assets/sounds/key-hash.wav';
import keyStar from '@/assets/sounds/key-star.wav';
import ringback from '@/assets/sounds/ringback.wav';
import ringtone from '@/assets/sounds/ringtone.wav';
import waiting from '@/assets/sounds/waiting.wav';
import type { CallSound } from '@/src/ports/call-audio.port';

export const SOUND_FILES: Record<CallSound, number> = { ringtone, ringback, waiting, busy, failure, ended };

export const KEY_FILES: Partial<Record<string, number>> = {
  ...Object.fromEntries([key0, key1, key2, key3, key4, key5, key6, key7, key8, key9].entries()),
  '*': keyStar,
  '#': keyHash,
};

export const repeats = (sound: CallSound): boolean => ['ringtone', 'ringback', 'waiting'].includes(sound);
