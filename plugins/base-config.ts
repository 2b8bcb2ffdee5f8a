import { posix } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { THEMES } from '../constants/theme';
import { APP_SCHEME } from '../contracts/setup-code';
import { version } from '../package.json';
import { blockedPermissions, permissions } from './android-permissions';
import { PURPOSE_STRINGS } from './purpose-strings';
import { withoutUnusedServices } from './without-unused-services';

const { light, dark } = THEMES;

/** What every build shares. `root` is the way from that Expo project to the repository. */
export function baseConfig(root: string, appId = 'app.longcord.phone'): ExpoConfig {
  const icon = (name: string): string => posix.join(root, `assets/icons/${name}.png`);
  const brand = light.colors.fill.brand;

  return withoutUnusedServices({
    name: 'Longcord',
    slug: 'longcord',
    version,
    scheme: APP_SCHEME,
    platforms: ['android', 'ios', 'web'],
    userInterfaceStyle: 'automatic',
    icon: icon('icon'),
    locales: { es: { ios: PURPOSE_STRINGS.es } },
    web: { output: 'single', favicon: icon('favicon') },
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      infoPlist: { ...PURPOSE_STRINGS.en, UIBackgroundModes: ['audio'] },
    },
    android: {
      package: appId,
      allowBackup: false,
      permissions,
      blockedPermissions,
      adaptiveIcon: {
        foregroundImage: icon('adaptive-icon'),
        monochromeImage: icon('adaptive-icon'),
        backgroundColor: brand,
      },
      // Never DIAL: that is how an emergency number reaches the phone's own dialler.
      intentFilters: [{ action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: { scheme: 'tel' } }],
    },
    plugins: [
      '@config-plugins/react-native-webrtc',
      ['expo-audio', { enableBackgroundPlayback: false }],
      ['expo-localization', { supportedLocales: Object.keys(PURPOSE_STRINGS) }],
      ['expo-notifications', { icon: icon('notification-icon'), color: brand }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: posix.join(root, 'public/logo.png'),
          imageWidth: 112,
          backgroundColor: light.colors.page,
          dark: { backgroundColor: dark.colors.page },
        },
      ],
      [
        'react-native-notify-kit',
        {
          android: {
            foregroundService: {
              types: ['specialUse', 'microphone'],
              specialUseSubtype:
                'Stays registered with the company phone system, so that incoming calls ring',
            },
          },
        },
      ],
    ],
  });
}
