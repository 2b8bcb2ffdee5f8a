import { getRandomValues, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from '@/src/ports/device.port';

const SECRET_BYTES = 32;
const toHex = (byte: number): string => byte.toString(16).padStart(2, '0');

/** What phones and browsers do alike. */
export function createCommonDevice(): Pick<Device, 'region' | 'newId' | 'newSecret' | 'onForeground'> {
  return {
    region: getLocales()[0].regionCode,
    newId: randomUUID,
    newSecret: () => Array.from(getRandomValues(new Uint8Array(SECRET_BYTES)), toHex).join(''),
    onForeground(listener) {
      // An "inactive" iPhone app is still on screen, under a prompt or the control centre.
      let onScreen = AppState.currentState !== 'background';
      listener(onScreen);
      const subscription = AppState.addEventListener('change', (state) => {
        if (onScreen !== (state !== 'background')) listener((onScreen = !onScreen));
      });
      return () => subscription.remove();
    },
  };
}
