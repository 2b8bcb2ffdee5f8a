import { requireOptionalNativeModule } from 'expo';

/** modules/telephony/android/.../HandsetModule.kt */
interface HandsetModule {
  openDialler(number: string): Promise<boolean>;
  showOverLockScreen(shown: boolean): void;
  /** The user swiped the app away. Its JavaScript lives on in the foreground service. */
  addListener(event: 'onWindowClosed', listener: () => void): { remove(): void };
  /** A link opened a new window, of which React Native's Linking says nothing. */
  addListener(event: 'onWindowLink', listener: (event: { url: string }) => void): { remove(): void };
}

/** Null on iOS. */
export const androidHandset = requireOptionalNativeModule<HandsetModule>('LongcordHandset');
