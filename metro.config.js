const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app instead of coming from a CDN.
config.resolver.assetExts.push('wasm');
// The web build has its settings compiled in, and Metro would go on serving the last build's from its cache.
config.cacheVersion = [
  require('./package.json').version,
  process.env.LONGCORD_FIREBASE_PROJECT_ID,
  process.env.LONGCORD_FIREBASE_API_KEY,
  process.env.LONGCORD_FUNCTIONS_REGION,
].join();

module.exports = config;
