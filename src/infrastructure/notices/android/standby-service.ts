import { requireNativeModule } from 'expo';
import { getRecordingPermissionsAsync } from 'expo-audio';
import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType as ServiceType } from 'react-native-notify-kit';

import type { NoticeDisplay } from '../notice-display.types';
import { asPlainText, LASTING_NOTIFICATION } from './notification-parts';

/** modules/telephony/android/.../WakeLockModule.kt */
interface WakeLockModule {
  setHeld(held: boolean): void;
}

/** Android has no type for a phone line, and cuts `dataSync` off after six hours a day. */
const LINE = ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE;
const MICROPHONE = ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;

/**
 * Off screen, three things keep the app's timers running: the foreground service keeps the process and its network,
 * the service's unfinished task keeps React Native from pausing them, and the wake lock keeps their clock going.
 */
export function createStandbyService(): NoticeDisplay['keepAwake'] {
  const wakeLock = requireNativeModule<WakeLockModule>('LongcordWakeLock');
  /** Empty while the service is stopped. */
  let types: ServiceType[] = [];
  let isWanted = false;
  let finishTask: (() => void) | undefined;

  notifee.registerForegroundService(async () => {
    if (isWanted) await new Promise<void>((resolve) => (finishTask = resolve));
  });

  const stop = async (): Promise<void> => {
    if (types.length === 0) return;
    types = [];
    finishTask?.();
    wakeLock.setHeld(false);
    await notifee.stopForegroundService();
  };

  return async (purpose, wording) => {
    isWanted = purpose !== null;
    if (!purpose) return stop();
    const needsMicrophone = purpose === 'call' && (await getRecordingPermissionsAsync()).granted;
    // From the background Android refuses to start the service, and ends an app that claims the microphone.
    const onScreen = AppState.currentState === 'active';
    const allowed = (needsMicrophone ? [LINE, MICROPHONE] : [LINE]).filter(
      (type) => onScreen || types.includes(type),
    );
    if (allowed.length === 0) return;

    await notifee.displayNotification({
      id: 'standby',
      ...asPlainText(wording.standby[purpose]),
      android: {
        ...LASTING_NOTIFICATION,
        channelId: 'line',
        asForegroundService: true,
        foregroundServiceTypes: allowed,
      },
    });
    types = allowed;
    wakeLock.setHeld(true);
  };
}
