module.exports = {
  dependencies: {
    // An unused peer of react-native-shimmer-placeholder: the app draws its gradient with SVG.
    'react-native-linear-gradient': { platforms: { android: null, ios: null } },
    // Its ML Kit pod does not build for arm64 simulators. See src/native/phone/useQrOutput.ios.ts.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
