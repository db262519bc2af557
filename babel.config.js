const { resolveServerUrl } = require('./scripts/serverUrl');

module.exports = api => {
  const setting = api.cache.using(() => process.env.NANGAN_SERVER_URL);
  const serverUrl = resolveServerUrl(setting, { isRelease: api.env('production') });

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { 'process.env.NANGAN_SERVER_URL': serverUrl }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
