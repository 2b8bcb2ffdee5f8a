import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const UNUSED_ANDROID_SERVICES = [
  // Google's push service.
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  // Through this, expo-camera's barcode reader would send usage reports to Google.
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  // Screen sharing.
  'com.oney.WebRTCModule.MediaProjectionService',
];

const withoutAndroidServices: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => !UNUSED_ANDROID_SERVICES.includes($['android:name'])),
      ...UNUSED_ANDROID_SERVICES.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    return manifest;
  });

const withoutApplePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** Takes out what our libraries switch on unasked. */
export const withoutUnusedServices: ConfigPlugin = (config) =>
  withoutApplePush(withoutAndroidServices(config));
