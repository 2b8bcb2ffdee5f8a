const { register } = require('tsx/cjs/api');

// Jest does not resolve `@/` in a global setup.
module.exports = async () => {
  const unregister = register();
  const { startEmulators } = require('../../../dev/emulators/start-emulators.ts');
  unregister();
  globalThis.emulators = await startEmulators();
};
