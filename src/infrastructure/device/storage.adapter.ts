import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { Failure } from '@/contracts/failures';
import type { KeyValueStore } from '@/src/ports/device.port';

/** Android stores a larger value without complaint, and then can never read it back. */
const ANDROID_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

function isTooLarge(value: string): boolean {
  return (
    Platform.OS === 'android' &&
    value.length * MAX_BYTES_PER_CHARACTER > ANDROID_VALUE_BYTES &&
    new TextEncoder().encode(value).length > ANDROID_VALUE_BYTES
  );
}

export function createStorage(): KeyValueStore {
  return {
    get: (key) => AsyncStorage.getItem(key),
    async set(key, value) {
      if (isTooLarge(value)) throw new Failure('storage_full');
      await AsyncStorage.setItem(key, value).catch((cause: unknown) => {
        throw new Failure('storage_full', undefined, { cause });
      });
    },
    async remove(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    keys: () => AsyncStorage.getAllKeys(),
  };
}
