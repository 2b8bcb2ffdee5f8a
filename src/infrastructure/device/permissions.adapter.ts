import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

import type { PermissionKind, Permissions, PermissionState } from '@/src/ports/device.port';

const ANDROID_12 = 31;

/** From Android 12 on, a Bluetooth headset's microphone takes a permission of its own. Calls work without it. */
async function requestMicrophones(): Promise<PermissionResponse> {
  const response = await requestRecordingPermissionsAsync();
  if (response.granted && Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
  return response;
}

const SYSTEM: Record<PermissionKind, Record<'check' | 'request', () => Promise<PermissionResponse>>> = {
  microphone: { check: getRecordingPermissionsAsync, request: requestMicrophones },
  notifications: { check: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
  contacts: { check: Contacts.getPermissionsAsync, request: Contacts.requestPermissionsAsync },
  camera: { check: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
};

/** Not by `status`: Android calls notifications denied before it has ever asked. */
function stateOf({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

export function createPermissions(): Permissions {
  return {
    check: async (kind) => stateOf(await SYSTEM[kind].check()),
    request: async (kind) => stateOf(await SYSTEM[kind].request()),
    openSettings: () => Linking.openSettings().then(() => true),
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
      return () => subscription.remove();
    },
  };
}
