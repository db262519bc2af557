import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT } from './paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/screenshots');
const MAX_ATTEMPT_COUNT = 6;
const ATTEMPT_INTERVAL_MS = 150;
const NARROW_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_PERCENTAGE = 130;

/**
 * Saves `page` once two consecutive frames are equal, which is when its transitions have ended.
 * A page with a shimmer or a spinner never settles, so its last frame is saved.
 */
export async function captureScreenshot(page: Page, fileName: string): Promise<void> {
  let frame = await page.screenshot();
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), frame);
}

type Capture = (page: Page, name: string) => Promise<void>;

/** Captures `page` at the default size and again on the smallest supported phone. */
export async function captureBothSizes(capture: Capture, page: Page, name: string) {
  const viewport = page.viewportSize()!;
  await capture(page, name);
  await page.setViewportSize(NARROW_VIEWPORT);
  await capture(page, `${name}-narrow`);
  await page.setViewportSize(viewport);
}

/**
 * Scales font sizes and line heights, as a phone's font scale does. Chromium applies
 * `text-size-adjust` only to a context with `isMobile`. react-native-web still reports a
 * `fontScale` of 1, and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
async function setTextScale(page: Page, percentage: number): Promise<void> {
  await page.evaluate(
    value => document.documentElement.style.setProperty('text-size-adjust', `${value}%`),
    percentage
  );
}

/** Captures `page` as `<name>-large-text`: on the smallest supported phone, with text at 130%. */
export async function captureLargeText(capture: Capture, page: Page, name: string) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize(NARROW_VIEWPORT);
  await setTextScale(page, LARGE_TEXT_PERCENTAGE);
  await capture(page, `${name}-large-text`);
  await setTextScale(page, 100);
  await page.setViewportSize(viewport);
}
