// Lets Expo follow this file's imports of TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from './plugins/base-config';
import { readReleaseSettings } from './plugins/release-settings';

export default function releaseConfig(): ExpoConfig {
  const { config, appId } = readReleaseSettings(process.env);
  const { ios, plugins = [], ...base } = baseConfig('.', appId);
  return {
    ...base,
    extra: config,
    ios: {
      ...ios,
      infoPlist: { ...ios?.infoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    plugins: [...plugins, ['expo-build-properties', { android: { usesCleartextTraffic: false } }]],
  };
}
