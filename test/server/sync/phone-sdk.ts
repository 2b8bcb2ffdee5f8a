// Makes the SDK under Node stand as it does on phones. Import this before anything that uses Firebase.
let phones = 0;

// Node's build of the sign-in library cannot keep a sign-in; the React Native build can.
jest.doMock('firebase/auth', () => {
  const manifest = require.resolve('@firebase/auth/package.json');
  return require(require('node:path').join(manifest, '..', require(manifest)['react-native']));
});

// Each phone has a process to itself, and so the default app. Here several share one.
jest.doMock('firebase/app', () => {
  const sdk = jest.requireActual('firebase/app');
  const initializeApp = (options, settings) => {
    if (typeof settings === 'string') return sdk.initializeApp(options, settings);
    return sdk.initializeApp(options, { ...settings, name: `phone-${(phones += 1)}` });
  };
  return { ...sdk, initializeApp };
});
