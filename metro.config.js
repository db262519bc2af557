const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the server address, so a different address must not reuse cached output.
  cacheVersion: `server-url:${process.env.NANGAN_SERVER_URL ?? ''}`,
});
