import { ACCOUNT_KEY_PREFIX } from '../shared/storage-keys';

export const PREFERENCES_KEY = 'longcord/preferences';
export const SESSION_KEY = `${ACCOUNT_KEY_PREFIX}session`;

export const SECRET_KEYS = {
  sipLogin: 'longcord.sipLogin',
  device: 'longcord.deviceSecret',
  /** Secrets of sign-outs that the server has not heard of yet. */
  retiredDevices: 'longcord.retiredDeviceSecrets',
} as const;
