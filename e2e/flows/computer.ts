import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  accounts,
  expect,
  getResponseData,
  readQrCode,
  type ApiSession,
  type TestFile,
} from '../support';
import { test as computerTest } from '../support/computer';
import { pressButton } from './signUp';

export const LINK_LIFETIME_SECONDS = 120;
export const ROOM_NAME = 'เทปูนชั้น 12';

interface Crew {
  /** The account that the computer signs in as. */
  owner: ApiSession;
  member: ApiSession;
  roomId: string;
}

export const test = computerTest.extend<{ crew: Crew }>({
  crew: async ({ api, language }, use) => {
    const [owner, member] = await Promise.all([api.signIn(accounts[0]), api.signIn(accounts[1])]);
    // A linked computer adopts the account's language.
    await getResponseData(owner.client.PATCH('/me', { body: { language } }));
    const room = await owner.createGroup(ROOM_NAME, [member]);
    await use({ owner, member, roomId: room.id });
  },
});

export function getSignInCode(computer: Page, t: TFunction) {
  return computer.getByRole('img', { name: t('computer.qrCode') });
}

export function approveLink(account: ApiSession, url: string) {
  const token = url.replace('nangan://desktop/', '');
  return account.client.POST('/desktop-links/approval', { body: { token } });
}

/** Approves the displayed code over HTTP, as the phone does, and ends on the chat list. */
export async function signInComputer(computer: Page, t: TFunction, account: ApiSession) {
  await getResponseData(approveLink(account, await readQrCode(getSignInCode(computer, t))));
  await expect(computer.getByRole('tab', { name: t('common.tabs.chats') })).toBeVisible();
}

/** Signs out every other device of `account`. */
export async function revokeOtherDevices({ client }: ApiSession) {
  const { devices } = await getResponseData(client.GET('/devices'));
  for (const device of devices.filter(({ current }) => !current)) {
    const params = { path: { deviceId: device.id } };
    await getResponseData(client.DELETE('/devices/{deviceId}', { params }));
  }
}

/** Goes from a room to the preview of `photo`. */
export async function pickPhoto(computer: Page, t: TFunction, photo: TestFile) {
  await pressButton(computer, t('chat.composer.attach'));
  const chooser = computer.waitForEvent('filechooser');
  await pressButton(computer, t('media.sources.gallery'));
  await (await chooser).setFiles(photo);
}

/** Returns everything that the page's origin stores, as text. A file appears as its path. */
export function dumpBrowserStorage(computer: Page): Promise<string> {
  return computer.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const contents: unknown[] = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name!));
      for (const storeName of Array.from(database.objectStoreNames)) {
        const store = database.transaction(storeName).objectStore(storeName);
        contents.push(
          await Promise.all([getResult(store.getAllKeys()), getResult(store.getAll())])
        );
      }
      database.close();
    }
    return JSON.stringify(contents);
  });
}
