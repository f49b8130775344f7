const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a transform cached for another address must not be reused.
  cacheVersion: `api-url:${process.env.WRENWAY_API_URL ?? ''}`,
});
