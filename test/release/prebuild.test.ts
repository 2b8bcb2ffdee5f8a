import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { ROOT, runWithSettings } from './build-release';

const project = mkdtempSync(join(tmpdir(), 'longcord-prebuild-'));
const npx = async (command: string) =>
  (await runWithSettings(['npx', ...command.split(' ')], project)).stdout;
const linked = async (what: string) => JSON.parse(await npx(`expo-modules-autolinking ${what} --json`));
const readManifest = async (file: string) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
const readIos = (file: string) =>
  readFileSync(join(project, 'ios/Longcord', file), 'utf8').replace(/>\s+</g, '><');
const nameOf = (element) => element.$['android:name'];

let app;
let libraries;

beforeAll(async () => {
  for (const file of ['package.json', 'app.config.ts']) copyFileSync(join(ROOT, file), join(project, file));
  for (const folder of ['assets', 'modules', 'node_modules', 'plugins', 'public']) {
    symlinkSync(join(ROOT, folder), join(project, folder));
  }
  await npx('expo prebuild --no-install');

  const [expo, reactNative] = await Promise.all(
    ['resolve -p android', 'react-native-config -p android'].map(linked),
  );
  const manifests = [
    ...expo.modules.flatMap((module) => module.projects),
    ...Object.values(reactNative.dependencies).map((library) => library.platforms.android),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  app = await readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));
  libraries = await Promise.all(manifests.filter((file) => existsSync(file)).map(readManifest));
});
afterAll(() => rmSync(project, { recursive: true }));

/** What is left of some elements once the libraries' manifests are merged into the app's. */
function merged(elementsOf) {
  const all = [app, ...libraries].flatMap((manifest) => elementsOf(manifest) ?? []);
  const removed = all.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  // A library may name its own classes from the last dot of its package.
  return all.filter((element) => !removed.some((name) => name.endsWith(nameOf(element))));
}

describe('the Android project', () => {
  const services = () => merged((manifest) => manifest.application?.[0].service);

  test('asks for exactly the permissions that Longcord needs', () => {
    const names = merged((manifest) => manifest['uses-permission']).map(nameOf);
    expect([...new Set(names)].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('has one foreground service, for the line and the microphone, and none for push messages', () => {
    const typed = services().filter(({ $ }) => $['android:foregroundServiceType']);
    expect(typed.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'specialUse|microphone',
      },
    ]);
    expect(typed[0].property.map(nameOf)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);
    expect(JSON.stringify(services())).not.toContain('MESSAGING_EVENT');
  });

  test('allows no backup and no cleartext traffic', () => {
    expect(app.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      // From Android 12 on, only these rules keep secrets out of a move to a new phone.
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test('opens setup and tel: links, leaves dialling to the phone, and starts behind the lock screen', () => {
    const [activity] = app.application[0].activity;
    const filters = activity['intent-filter'].map(({ action, data }) => [
      nameOf(action[0]),
      data?.[0].$['android:scheme'],
    ]);
    expect(filters).toEqual([
      ['android.intent.action.MAIN', undefined],
      ['android.intent.action.VIEW', 'longcord'],
      ['android.intent.action.VIEW', 'tel'],
    ]);
    expect(activity.$).not.toHaveProperty('android:showWhenLocked');
  });

  test('has the icon that the call notifications name', () => {
    expect(existsSync(join(project, 'android/app/src/main/res/drawable-xxhdpi/notification_icon.png'))).toBe(
      true,
    );
  });
});

describe('the iOS project', () => {
  test('explains exactly four permissions, in our own words and in both languages', async () => {
    const info = readIos('Info.plist');
    const { plist } = await XML.parseXMLAsync(info);
    const purposes = plist.dict[0].key.filter((key) => key.endsWith('UsageDescription'));

    expect(purposes).toEqual(
      ['Camera', 'Contacts', 'LocalNetwork', 'Microphone'].map((name) => `NS${name}UsageDescription`),
    );
    for (const key of purposes) {
      expect(info).toMatch(new RegExp(`${key}</key><string>[^<]*Longcord`));
      expect(readIos('Supporting/es.lproj/InfoPlist.strings')).toContain(key);
    }
  });

  test('runs in the background for audio alone, allows no cleartext traffic, and claims no push service', () => {
    const info = readIos('Info.plist');
    expect(info).toContain('UIBackgroundModes</key><array><string>audio</string></array>');
    expect(info).toContain(
      'NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
    expect(readIos('Longcord.entitlements')).not.toContain('<key>');
  });

  test('links our audio module, and not notify-kit, which would take the taps on notifications', async () => {
    const [expo, reactNative] = await Promise.all(
      ['resolve -p apple', 'react-native-config -p ios'].map(linked),
    );
    expect(JSON.stringify(expo.modules)).toContain('AudioSessionModule');
    expect(reactNative.dependencies).toHaveProperty('react-native-webrtc');
    expect(reactNative.dependencies).not.toHaveProperty('react-native-notify-kit');
  });
});
