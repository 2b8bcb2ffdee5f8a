const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async () => {
  const { startEmulators } = requireTypeScript('../../../dev/emulators/start-emulators.ts', module.filename);
  globalThis.emulators = await startEmulators();
};
