import { expect, type Locator, type Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

/** Waits until a screenshot of `target` holds a readable QR code, and returns its text. */
export async function readQrCode(target: Page | Locator): Promise<string> {
  let text: string | undefined;
  async function decodeScreenshot() {
    const { data, width, height } = PNG.sync.read(await target.screenshot());
    // Not every phone reads light modules on a dark background.
    const options = { inversionAttempts: 'dontInvert' } as const;
    text = decodeQrCode(new Uint8ClampedArray(data), width, height, options)?.data;
    return text;
  }
  await expect.poll(decodeScreenshot, 'a readable QR code').toBeDefined();
  return text!;
}
