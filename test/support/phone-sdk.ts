let phones = 0;

/** What must stand in for two of Firebase's modules, for phones to run under Node. */
export const PHONE_SDK = {
  // Node's build of the sign-in library cannot keep a sign-in; the React Native build can.
  'firebase/auth': () => {
    const manifest = require.resolve('@firebase/auth/package.json');
    return require(require('node:path').join(manifest, '..', require(manifest)['react-native']));
  },

  // Each phone has a process to itself, and so the default app. Here several share one.
  'firebase/app': (loadActual) => {
    const sdk = loadActual();
    const initializeApp = (options, settings) => {
      if (typeof settings === 'string') return sdk.initializeApp(options, settings);
      return sdk.initializeApp(options, { ...settings, name: `phone-${(phones += 1)}` });
    };
    return { ...sdk, initializeApp };
  },
};
