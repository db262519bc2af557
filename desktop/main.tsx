import { createRoot } from 'react-dom/client';

import { createApp } from '../src/App';
import { AppFrame } from './components/AppFrame';
import { loadFonts } from './fonts';
import { createDesktopModules } from './modules';
import { OtherTabScreen } from './screens/OtherTabScreen';
import { QrSignInScreen } from './screens/QrSignInScreen';
import { acquireTabLock } from './tabLock';

const root = createRoot(document.getElementById('root')!);

await loadFonts();
await acquireTabLock({
  onBusy: takeOver => root.render(<OtherTabScreen onTakeOver={takeOver} />),
  // The reload stops this tab's data layer, and then shows OtherTabScreen.
  onLost: () => location.reload(),
});

const App = createApp({
  nativeModules: createDesktopModules(),
  serverUrl: location.origin,
  signedOutScreen: QrSignInScreen,
  frame: AppFrame,
});
root.render(<App />);
