import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { AppState, DeviceEventEmitter, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const freshPhone = () => ({
  grants: { microphone: 'granted', notifications: 'granted', contacts: 'undecided', camera: 'undecided' },
  /** What the user says to the next prompt. */
  answer: 'granted',
  keychain: new Map(),
  contacts: [],
  /** Notifications on show, and those that the system will show later, by id. */
  tray: new Map(),
  scheduled: new Map(),
  launchTap: null,
  launchPress: null,
  service: null,
  wakeLock: false,
  overLockScreen: false,
  audioMode: null,
  callSession: false,
  /** The names of the sounds that are playing. */
  sounds: new Set(),
  ports: { inputs: ['MicrophoneBuiltIn'], outputs: ['Receiver'] },
});

/** The state behind the mocked native modules. The libraries' own JavaScript runs on top of them. */
export const phone = freshPhone();

/** Every native module's events travel through React Native's emitter here. */
export const emit = (event: string, body?: unknown) => DeviceEventEmitter.emit(event, body);
export const addListener = (event: string, listener) => DeviceEventEmitter.addListener(event, listener);

export function moveApp(currentState: 'active' | 'inactive' | 'background') {
  Object.assign(AppState, { currentState });
  emit('appState', currentState);
}

/** Resolves once every promise that can settle has. */
export const settled = () => new Promise(jest.requireActual('node:timers').setImmediate);

/** Also deafens the adapters of earlier tests. */
export function resetPhone() {
  Object.assign(phone, freshPhone());
  const events = `appState onAudioDeviceChanged onAudioFocusChange onDidReceiveNotificationResponse onInterruption
    onRouteChange onWindowClosed onWindowLink`;
  for (const event of events.split(/\s+/)) DeviceEventEmitter.removeAllListeners(event);
  moveApp('active');
  jest.clearAllMocks();
}

AppState.addEventListener = (event, listener) =>
  addListener(event === 'change' ? 'appState' : event, listener);
moveApp('active');

// Jest would give every asset the same id.
const SOUNDS = join(__dirname, '../../../assets/sounds');
for (const file of readdirSync(SOUNDS)) jest.doMock(join(SOUNDS, file), () => basename(file, '.wav'));
