module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['./test/support/babel-require-imports.js'] } },
};
