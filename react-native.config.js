module.exports = {
  dependencies: {
    // An unused peer of react-native-shimmer-placeholder: the app draws its gradient with SVG.
    'react-native-linear-gradient': { platforms: { android: null, ios: null } },
  },
};
