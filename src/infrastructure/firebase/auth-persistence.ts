import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

import type { SecretStore } from '@/src/ports/device.port';

// The SDK's React Native build exports this, but its published types are those of the browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** The SDK's keys read `firebase:<what>:<API key>:<app>`, and a keychain takes no colons or brackets. */
const secretKeyOf = (key: string): string => `longcord.${key.split(':', 2).join('.')}`;

/** The sign-in holds a refresh token, so it goes where backups do not reach. */
export function authPersistenceIn(secrets: SecretStore): Persistence {
  return getReactNativePersistence({
    getItem: (key) => secrets.get(secretKeyOf(key)),
    setItem: (key, value) => secrets.set(secretKeyOf(key), value),
    removeItem: (key) => secrets.remove(secretKeyOf(key)),
  });
}
