const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Data shards are JSON under their own extension, so that Metro ships them as assets outside the bundle.
config.resolver.assetExts.push('inkdata');

module.exports = config;
