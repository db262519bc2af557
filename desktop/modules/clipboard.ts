import type { Clipboard } from '../../src/native/clipboard';

export const clipboard: Clipboard = {
  setText: text => navigator.clipboard.writeText(text),
};
