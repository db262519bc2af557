import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, type ApiSession, type DevServer, type TestFile } from '../support';
import { uploadFile } from './media';
import { postMessage } from './messages';
import { pressButton } from './signUp';

const WAVEFORM = Array.from({ length: 48 }, (_, index) =>
  Math.round(12 + 88 * Math.abs(Math.sin(index * 1.3) * Math.cos(index * 0.23)))
);

/** Sends a recording over HTTP, as another device would. */
export async function postVoice(
  server: DevServer,
  sender: ApiSession,
  { roomId, file, durationMs = 3000 }: { roomId: string; file: TestFile; durationMs?: number }
) {
  const { id } = await uploadFile(server, sender, file);
  return postMessage(sender, roomId, {
    attachmentIds: [id],
    attachmentOptions: [{ name: file.name }],
    voice: { durationMs, waveform: WAVEFORM },
  });
}

export function getPlayButton(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('voice.play', { duration: '' }) });
}

export async function waitForRecordedSeconds(page: Page, minSeconds: number) {
  await expect
    .poll(async () => Number((await page.getByRole('timer').innerText()).slice(-2)), {
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(minSeconds);
}

/** Taps the microphone button and leaves the recording running. */
export async function startRecording(page: Page, t: TFunction, minSeconds = 1) {
  await pressButton(page, t('voice.recorder.start'));
  await waitForRecordedSeconds(page, minSeconds);
}

/** Holds the microphone button for a second of recording. The caller releases the mouse. */
export async function holdRecordButton(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('voice.recorder.start') }).hover();
  await page.mouse.down();
  await waitForRecordedSeconds(page, 1);
}

export async function slideToCancel(page: Page, t: TFunction) {
  await page.mouse.move(100, page.viewportSize()!.height - 60, { steps: 4 });
  await expect(page.getByText(t('voice.recorder.cancelHint'))).toBeVisible();
}

export async function seekToFraction(page: Page, fraction: number) {
  const slider = page.getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

/** Adds `offsetMs` to the clock from which the browser's recorder takes the elapsed time. */
export function advanceRecordingClock(page: Page, offsetMs: number) {
  return page.evaluate(offset => {
    const getTime = performance.now.bind(performance);
    performance.now = () => getTime() + offset;
  }, offsetMs);
}
