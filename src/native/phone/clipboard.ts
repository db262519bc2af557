import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  setText: async text => SystemClipboard.setString(text),
};
