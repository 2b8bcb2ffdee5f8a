const { transformSync } = require('esbuild');

// Tests that draw nothing skip Babel's React Native preset, which is many times slower.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: true,
      supported: { 'dynamic-import': false },
    }),
};
