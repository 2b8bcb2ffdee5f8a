import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { AppState, Linking, Platform } from 'react-native';

import type { Device } from '@/src/ports/device.port';

import { createCommonDevice } from './common-device';
import { androidHandset } from './handset.module';

/** Leaves out signal strength and link speed, whose every change is reported too. */
function identify({ type, isConnected, details }: NetInfoState): string {
  return [type, isConnected, details && 'ipAddress' in details ? details.ipAddress : null].join();
}

export function createDevice(): Device {
  // The library's own test of the internet would contact Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Hermes has no `crypto`, which the calendar file's library expects.
  globalThis.crypto ??= { getRandomValues } as typeof globalThis.crypto;

  return {
    ...createCommonDevice(),
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    runAlone: () => Promise.resolve(),
    async openDialler(number) {
      // On Android a `tel:` link could lead straight back here, since Longcord opens those too.
      if (androidHandset) return androidHandset.openDialler(number).catch(() => false);
      if (Platform.OS === 'ios' && Platform.isPad) return false;
      // This can fail for a Cancel on the iPhone's prompt, after which no other way may be tried.
      await Promise.allSettled([Linking.openURL(`tel:${number}`)]);
      return true;
    },
    showOverLockScreen: (shown) => androidHandset?.showOverLockScreen(shown),
    onNetwork(listener) {
      let network: string | undefined;
      const stopListening = NetInfo.addEventListener((state) => {
        if (identify(state) === network) return;
        network = identify(state);
        listener(state.isConnected !== false);
      });
      // iOS tells a suspended app of no change, then or later.
      const returns = AppState.addEventListener(
        'change',
        (state) => state === 'active' && void NetInfo.refresh(),
      );
      return () => {
        stopListening();
        returns.remove();
      };
    },
    onLink(listener) {
      let listening = true;
      const report = ({ url }: { url: string | null }): void => {
        if (url && listening) listener(url);
      };
      void Linking.getInitialURL().then((url) => report({ url }));
      const subscriptions = [
        Linking.addEventListener('url', report),
        androidHandset?.addListener('onWindowLink', report),
      ];
      return () => {
        listening = false;
        subscriptions.forEach((subscription) => subscription?.remove());
      };
    },
  };
}
