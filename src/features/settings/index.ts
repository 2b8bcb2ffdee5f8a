export { MicrophoneSheet } from './components/microphone-sheet/microphone-sheet';
export { OwnAvatar } from './components/own-avatar/own-avatar';
export { LineTestScreen } from './screens/line-test.screen';
export { MobileFallbackScreen } from './screens/mobile-fallback.screen';
export { SettingsScreen } from './screens/settings.screen';
