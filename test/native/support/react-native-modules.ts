import { AppRegistry, NativeModules } from 'react-native';

import { isAndroid, phone } from './phone';

jest.doMock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** React Native's timers run in the background for as long as one of these does. */
const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, task) => headlessTasks.set(name, task));
export const runHeadlessTask = (name: string, event: object) => headlessTasks.get(name)()(event);

export const spies = (names: string) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, jest.fn()]));

const startRingtone = jest.fn(() => {
  phone.sounds.add('ringtone');
  phone.callSession = false;
});

Object.assign(NativeModules.RNCNetInfo, {
  ...spies('addListener removeListeners configure'),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: { ipAddress: '192.0.2.1' } }),
});

export const nativeModules = Object.assign(NativeModules, {
  InCallManager: {
    ...spies('setForceSpeakerphoneOn startProximitySensor stopProximitySensor'),
    ...(isAndroid && spies('chooseAudioRoute')),
    start: jest.fn(() => (phone.callSession = true)),
    stop: () => (phone.callSession = false),
    startRingtoneWithVibration: startRingtone,
    stopRingtone: () => phone.sounds.delete('ringtone'),
    startRingback: () => phone.sounds.add('ringback'),
    stopRingback: () => phone.sounds.delete('ringback'),
  },
});

function showService(notification) {
  const isNew = !phone.service;
  const service = Object.assign((phone.service ??= { taskRuns: true }), notification);
  if (!isNew) return;
  const task = runHeadlessTask('app.notifee.foreground-service-headless-task', { notification });
  void task.then(() => (service.taskRuns = false));
}

if (isAndroid) {
  for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
    nativeModules[`RNC${kind}Picker`] ??= {};
  nativeModules.NotifeeApiModule = {
    ...spies('addListener removeListeners'),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    createChannels: jest.fn(async () => undefined),
    getInitialNotification: async () => phone.launchPress,
    async displayNotification(notification) {
      if (notification.android.asForegroundService) return showService(notification);
      if (phone.grants.notifications !== 'granted') throw new Error('POST_NOTIFICATIONS is not granted');
      phone.tray.set(notification.id, notification);
    },
    cancelAllNotificationsWithIds: async (ids) =>
      ids.forEach((id) => phone.tray.get(id)?.android && phone.tray.delete(id)),
    cancelDisplayedNotifications: async () => phone.tray.clear(),
    stopForegroundService: async () => (phone.service = null),
  };
}
