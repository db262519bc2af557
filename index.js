// Hermes lacks crypto.getRandomValues, which uuid needs, so this import comes first.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createPhoneModules } from './src/native/phone';

const nativeModules = createPhoneModules();

// babel.config.js validates this setting and inlines it at build time.
const serverUrl = process.env.NANGAN_SERVER_URL;

const App = createApp({ nativeModules, serverUrl });

AppRegistry.registerComponent(appName, () => App);
