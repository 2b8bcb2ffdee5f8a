const named = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

/** Beside those that the libraries declare. test/release holds the whole list. */
export const permissions = named('BLUETOOTH_CONNECT', 'USE_FULL_SCREEN_INTENT');

/** Declared by the template or a library, for things that Longcord never does. */
export const blockedPermissions = [
  ...named(
    'ACCESS_NOTIFICATION_POLICY',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CONTACTS',
    'WRITE_EXTERNAL_STORAGE',
  ),
  'com.google.android.c2dm.permission.RECEIVE',
];
