import { createRoot } from 'react-dom/client';

import { createApp } from '../../src/App';
import { createBrowserModules } from './browserModules';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:8080';
const MAX_PHONE_WIDTH = 500;

const serverUrl = new URLSearchParams(location.search).get('server') ?? DEFAULT_SERVER_URL;
const root = createRoot(document.getElementById('root')!);

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // An iframe gives dialogs, sheets and useWindowDimensions a phone-sized window too.
  root.render(<iframe className="phone-frame" title="Nangan" src={location.href} />);
} else {
  // Lists measure their rows on the first render, so the fonts must be loaded by then.
  await Promise.all([...document.fonts].map(font => font.load()));
  const App = createApp({ nativeModules: await createBrowserModules(), serverUrl });
  root.render(<App />);
}
