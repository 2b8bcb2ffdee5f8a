const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = require('../metro.config').resolver.assetExts;

// A phone's debug build asks for lazy bundles whatever EXPO_NO_METRO_LAZY says.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) => rewriteRequestUrl(url).replace('lazy=true', 'lazy=false');

module.exports = config;
