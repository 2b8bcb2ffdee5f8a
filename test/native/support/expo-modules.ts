import { randomFillSync, randomUUID } from 'node:crypto';

import { addListener, isAndroid, phone } from './phone';

function permission(kind: string, name = '') {
  const check = async () => ({
    granted: phone.grants[kind] === 'granted',
    canAskAgain: phone.grants[kind] !== 'denied',
  });
  const request = () => {
    if (phone.grants[kind] === 'undecided') phone.grants[kind] = phone.answer;
    return check();
  };
  return { [`get${name}PermissionsAsync`]: check, [`request${name}PermissionsAsync`]: request };
}

class AudioPlayer {
  constructor(source, _interval, keepsSession) {
    Object.assign(this, { source, keepsSession });
  }
  replace(source) {
    phone.sounds.delete(this.source?.uri);
    this.source = source;
  }
  play() {
    phone.sounds.add(this.source.uri);
  }
  pause() {
    phone.sounds.delete(this.source.uri);
    if (!isAndroid && !this.keepsSession) phone.callSession = false;
  }
  remove() {}
  release() {}
}

class Contact {
  static getAllDetails = async () => phone.contacts;
  // jest-expo takes a function for a class only if it has a method.
  getDetails() {}
}

const ours = isAndroid
  ? {
      LongcordWakeLock: { setHeld: (held) => (phone.wakeLock = held) },
      LongcordHandset: {
        addListener,
        openDialler: jest.fn(async () => true),
        showOverLockScreen: (shown) => (phone.overLockScreen = shown),
      },
    }
  : {
      LongcordAudioSession: {
        addListener,
        availableInputs: () => phone.ports.inputs,
        currentOutputs: () => phone.ports.outputs,
        preferInput: jest.fn(async () => undefined),
      },
    };

export const expoModules = Object.assign(globalThis.expo.modules, ours, {
  ExpoAudio: {
    ...permission('microphone', 'Recording'),
    AudioPlayer,
    AudioRecorder: AudioPlayer,
    setAudioModeAsync: jest.fn(async (audioMode) => {
      const needsMore = audioMode.allowsRecording || audioMode.shouldPlayInBackground;
      if (!isAndroid && needsMore && !audioMode.playsInSilentMode) throw new Error('Invalid audio mode');
      // On both platforms this undoes what InCallManager has set up.
      Object.assign(phone, { audioMode, callSession: false });
    }),
  },
  ExpoCamera: { ...permission('camera', 'Camera'), addListener },
  ExpoContactsNext: { ...permission('contacts'), Contact },
  ExpoHaptics: { selectionAsync: jest.fn(async () => undefined) },
  ExpoNotificationPermissionsModule: permission('notifications'),
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: jest.fn(async () => undefined) },
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(id, content, trigger) {
      (trigger?.timestamp ? phone.scheduled : phone.tray).set(id, { ...content, trigger });
    },
    cancelScheduledNotificationAsync: async (id) => phone.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  },
  ExpoNotificationPresenter: {
    // It cannot remove one of notify-kit's by id.
    dismissNotificationAsync: async (id) => phone.tray.get(id)?.android || phone.tray.delete(id),
    dismissAllNotificationsAsync: async () => phone.tray.clear(),
  },
  ExpoNotificationsEmitter: {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => phone.launchTap,
    clearLastNotificationResponse: () => (phone.launchTap = null),
  },
  ExpoPushTokenManager: { addListener, getDevicePushTokenAsync: jest.fn() },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
    getValueWithKeyAsync: async (key) => phone.keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => phone.keychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => phone.keychain.delete(key),
  },
  ExpoSharing: { shareAsync: jest.fn(async () => undefined) },
});

jest.doMock('expo-crypto', () => ({ randomUUID, getRandomValues: randomFillSync }));
jest.doMock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
