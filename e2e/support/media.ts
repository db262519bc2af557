import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** A file in the form that Playwright's file chooser takes. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface SceneOptions {
  name?: string;
  width?: number;
  height?: number;
  /** Selects the colours and the shapes. Equal options produce equal images. */
  seed?: number;
}

export function createTestFile(
  name: string,
  content: string | Buffer,
  mimeType = 'application/octet-stream'
): TestFile {
  return { name, mimeType, buffer: Buffer.from(content) };
}

/** Runs in the page. Returns a canvas with a building under construction and a tower crane. */
function drawScene({ width = 1200, height = 900, seed = 0 }: SceneOptions): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  const fillRect = (style: string | CanvasGradient, ...rect: [number, number, number, number]) => {
    context.fillStyle = style;
    context.fillRect(...rect);
  };
  context.scale(width / 100, height / 100);

  const sky = context.createLinearGradient(0, 0, 0, 85);
  sky.addColorStop(0, `hsl(${195 + ((seed * 17) % 50)} 65% 55%)`);
  sky.addColorStop(1, `hsl(${20 + ((seed * 29) % 40)} 80% 86%)`);
  fillRect(sky, 0, 0, 100, 100);
  fillRect('#8a6f52', 0, 85, 100, 15);

  const left = 8 + ((seed * 7) % 18);
  for (let floorIndex = 0; floorIndex < 3 + (seed % 3); floorIndex++) {
    const top = 74 - floorIndex * 11;
    [0, 14, 28, 42].forEach(offset => fillRect('#7b8590', left + offset, top, 2, 11));
    fillRect('#b4bcc4', left - 2, top, 48, 2);
  }
  fillRect('#f2a516', 80, 12, 2.5, 73);
  fillRect('#f2a516', 30, 15, 64, 2);
  fillRect('#333b44', left + 30, 17, 0.4, 7);
  fillRect('#c2410c', left + 25, 24, 10, 2.5);
  return canvas;
}

/** Draws a JPEG in `page`. */
export async function createTestImage(page: Page, options: SceneOptions = {}): Promise<TestFile> {
  const scene = await page.evaluateHandle(drawScene, options);
  const dataUrl = await scene.evaluate(canvas => canvas.toDataURL('image/jpeg', 0.9));
  const content = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return createTestFile(options.name ?? 'site.jpg', content, 'image/jpeg');
}

/** Runs in the page. Returns the bytes of an MP4 recording of `canvas`, about a second long. */
async function recordCanvas(canvas: HTMLCanvasElement): Promise<number[]> {
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4;codecs=vp9' });
  const recording = new Promise<BlobEvent>(resolve => (recorder.ondataavailable = resolve));
  recorder.start();
  for (let frameIndex = 0; frameIndex < 12; frameIndex++) {
    canvas.getContext('2d')!.fillRect(frameIndex * 4, 90, 4, 2);
    await new Promise(resolve => setTimeout(resolve, 100));
  }
  recorder.stop();
  return [...new Uint8Array(await (await recording).data.arrayBuffer())];
}

/** Records an MP4 video in `page`. Its bytes differ on each call. */
export async function createTestVideo(page: Page, options: SceneOptions = {}): Promise<TestFile> {
  const scene = await page.evaluateHandle(drawScene, { width: 480, height: 270, ...options });
  const content = Buffer.from(await scene.evaluate(recordCanvas));
  return createTestFile(options.name ?? 'site.mp4', content, 'video/mp4');
}

/** Reads a 3-second tone in the format that phones record: mono AAC in MP4. */
export async function readTestVoice(): Promise<TestFile> {
  const buffer = await readFile(path.join(__dirname, '../fixtures/voice.m4a'));
  return { name: 'voice.m4a', mimeType: 'audio/mp4', buffer };
}
