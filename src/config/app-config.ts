import Constants from 'expo-constants';

import type { AppConfig } from './app-config.types';

export type { AppConfig };

/** The settings that app.config.ts checked and built in. */
export function readConfig(): AppConfig {
  const firebase: AppConfig['firebase'] | undefined = Constants.expoConfig?.extra?.firebase;
  if (!firebase) throw new Error('This build has no Firebase settings. Make it with `npm run build`.');
  return { firebase };
}
