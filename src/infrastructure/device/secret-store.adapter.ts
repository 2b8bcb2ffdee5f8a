import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '@/src/ports/device.port';

/** The library refuses any other character in a key. */
const allowedKey = (key: string): string => key.replace(/[^\w.-]/g, '_');

export function createSecretStore(): SecretStore {
  // A locked phone must still register, and no backup may carry the secret to another phone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: (key) => SecureStore.getItemAsync(allowedKey(key), options),
    set: (key, value) => SecureStore.setItemAsync(allowedKey(key), value, options),
    remove: (key) => SecureStore.deleteItemAsync(allowedKey(key), options),
  };
}
