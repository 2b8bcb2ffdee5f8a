// Import this before any adapter, so that the libraries find the mocked modules.
export * from './phone';
export * from './expo-modules';
export * from './react-native-modules';
export * from './notification-taps';
