import type { Locator, Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createHash, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { components } from '../../src/api/schema';
import {
  createTestImage,
  expect,
  getResponseData,
  type ApiSession,
  type AppPage,
  type DevServer,
  type TestFile,
} from '../support';
import { getTextbox, pressButton } from './signUp';

export const UPLOAD_PATTERN = '**/attachments';
export const DOWNLOAD_PATTERN = '**/attachments/*';
export const OVERSIZED_BYTE_COUNT = 100 * 1024 * 1024 + 1;

export async function countStoredObjects(server: DevServer): Promise<number> {
  return (await readdir(path.join(server.dataDirectory, 'media/objects'))).length;
}

/** Returns `count` different photos, named `site-1.jpg` and so on. */
export function createPhotos(page: Page, count: number): Promise<TestFile[]> {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createTestImage(page, { name: `site-${index + 1}.jpg`, seed: index + 1 })
    )
  );
}

async function uploadFile(server: DevServer, sender: ApiSession, { name, buffer }: TestFile) {
  const body = new FormData();
  body.append('sha256', createHash('sha256').update(buffer).digest('hex'));
  body.append('name', name);
  body.append('file', new Blob([new Uint8Array(buffer)]), 'content');
  const headers = { Authorization: `Bearer ${sender.token}` };
  const response = await fetch(`${server.url}/attachments`, { method: 'POST', headers, body });
  expect(response.status, `status of the upload of ${name}`).toBe(200);
  return (await response.json()) as components['schemas']['Attachment'];
}

interface FileMessage {
  roomId: string;
  files: TestFile[];
  text?: string;
  /** For a message with one video. */
  poster?: TestFile;
}

/** Sends files over HTTP, as another device would. */
export async function postFiles(
  server: DevServer,
  sender: ApiSession,
  { roomId, files, text, poster }: FileMessage
) {
  const attachments = await Promise.all(files.map(file => uploadFile(server, sender, file)));
  const posterId = poster && (await uploadFile(server, sender, poster)).id;
  return getResponseData(
    sender.client.POST('/rooms/{roomId}/messages', {
      params: { path: { roomId } },
      body: {
        clientMessageId: randomUUID(),
        text,
        attachmentIds: attachments.map(attachment => attachment.id),
        attachmentOptions: files.map(({ name }) => ({ name, posterId })),
      },
    })
  );
}

export function openAttachSheet(page: Page, t: TFunction): Promise<void> {
  return pressButton(page, t('chat.composer.attach'));
}

/** Goes from a room to the preview of `files`. */
export async function attachFiles(
  page: AppPage,
  t: TFunction,
  source: 'gallery' | 'file',
  files: TestFile[]
) {
  await openAttachSheet(page, t);
  await page.device.pickFiles(files, () => pressButton(page, t(`media.sources.${source}`)));
}

/** Goes from a room to the preview of a file on disk, which can exceed Playwright's buffer limit. */
export async function attachFileFromDisk(page: Page, t: TFunction, filePath: string) {
  await openAttachSheet(page, t);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, t('media.sources.file')),
  ]);
  await chooser.setFiles(filePath);
}

export function getCaptionField(page: Page, t: TFunction) {
  return getTextbox(page, t('media.preview.caption'));
}

/** Goes from the preview back to the room. */
export async function sendPreview(page: Page, t: TFunction, caption = '') {
  await getCaptionField(page, t).fill(caption);
  await pressButton(page, t('media.preview.send'));
  await expect(getCaptionField(page, t)).toBeHidden();
}

/** Returns the tile of a sent photo or video. `position` counts from 1. */
export function getTile(
  page: Page,
  t: TFunction,
  {
    kind = 'image',
    position = 1,
    total = 1,
  }: { kind?: 'image' | 'video'; position?: number; total?: number } = {}
) {
  const name = t('media.itemLabel', { kind: t(`media.kinds.${kind}`), position, total });
  return page.getByRole('button', { name, exact: true });
}

/** Waits until the topmost image inside `container` is decoded, and at least `minWidth` wide. */
export async function waitForImage(container: Locator, minWidth = 1) {
  const image = container.locator('img').last();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThanOrEqual(minWidth);
}

/** Routes file transfers only. The preview makes them with XHR, and other requests with fetch. */
export async function routeTransfers(
  page: Page,
  pattern: string,
  handler: (route: Route) => Promise<void>
) {
  await page.route(pattern, route =>
    route.request().resourceType() === 'xhr' ? handler(route) : route.fallback()
  );
}

/** Returns a route handler that suspends its requests until `resume` is called. */
export function createSuspension() {
  let resume = () => {};
  const resumption = new Promise<void>(resolve => (resume = resolve));
  return { resume, handleRoute: (route: Route) => resumption.then(() => route.fallback()) };
}

/** Returns the function that lets the suspended transfers, and later ones, proceed. */
export async function suspendTransfers(page: Page, pattern: string) {
  const { handleRoute, resume } = createSuspension();
  await routeTransfers(page, pattern, handleRoute);
  return resume;
}

/** Answers the transfers that match `pattern` with an error, until `page.unroute(pattern)`. */
export function failTransfers(page: Page, pattern: string, status: number, code: string) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return routeTransfers(page, pattern, route =>
    route.fulfill({ status, headers, json: { code, message: 'failed by the test' } })
  );
}

/** Goes from a room to one tab of Room Info. */
export async function openRoomSection(
  page: Page,
  t: TFunction,
  section: 'visual' | 'files' | 'links'
) {
  await pressButton(page, t('chat.room.info'));
  await selectRoomSection(page, t, section);
}

export function selectRoomSection(page: Page, t: TFunction, section: 'visual' | 'files' | 'links') {
  return page.getByRole('radio', { name: t(`media.library.sections.${section}`) }).click();
}

/** Sets the photo of the editable avatar named `label` from the gallery. */
export async function choosePhoto(page: AppPage, t: TFunction, label: string, photo: TestFile) {
  await pressButton(page, label);
  await page.device.pickFiles([photo], () =>
    pressButton(page, t('media.sources.chooseFromGallery'))
  );
  await waitForImage(page.getByRole('button', { name: label }));
}

export async function selectChats(page: Page, titles: string[]) {
  for (const title of titles) {
    await page.getByRole('checkbox', { name: title }).click();
  }
}
