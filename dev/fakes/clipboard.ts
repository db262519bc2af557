import type { Clipboard } from '../../src/native/clipboard';

export interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    async setText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
