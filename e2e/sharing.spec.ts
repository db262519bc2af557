import { getComposer, getVisibleText, goBack, openRoom } from './flows/chat';
import {
  countStoredObjects,
  getCaptionField,
  getTile,
  routeTransfers,
  selectChats,
  UPLOAD_PATTERN,
  waitForImage,
} from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import { fillCredentials, getHeading, pressButton } from './flows/signUp';
import { accounts, createTestImage, expect } from './support';

const LINK = 'https://example.com/method-statement';

test(
  'one photo shared to three chats reaches all and is stored once',
  { tag: '@acceptance' },
  async ({ api, openApp, server, t }) => {
    const sender = await api.signIn(accounts[0]);
    const chats = accounts
      .slice(1, 4)
      .map((account, index) => ({ account, title: `Zone ${index + 1} crew` }));
    for (const { account, title } of chats) {
      await sender.createGroup(title, [await api.signIn(account)]);
    }
    const initialObjectCount = await countStoredObjects(server);
    const page = await openApp({ account: accounts[0] });
    let uploadCount = 0;
    await routeTransfers(page, UPLOAD_PATTERN, route => {
      uploadCount += 1;
      return route.fallback();
    });

    await page.device.shareFiles([await createTestImage(page)]);
    await pressButton(page, t('sharing.chooseChats'));
    await selectChats(
      page,
      chats.map(chat => chat.title)
    );
    await pressButton(page, t('sharing.sendToCount', { count: 3 }));

    for (const { account, title } of chats) {
      const recipientPage = await openApp({ account });
      await openRoom(recipientPage, title);
      await waitForImage(getTile(recipientPage, t));
    }
    expect(await countStoredObjects(server)).toBe(initialObjectCount + 1);
    expect(uploadCount).toBe(1);
  }
);

test('a shared link skips the preview and is sent to the chat found by search', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await page.device.shareText(LINK);
  await page.getByRole('searchbox').fill(' SLAB ');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await selectChats(page, [ROOM_NAME]);
  await pressButton(page, t('sharing.sendToCount', { count: 1 }));

  await expect(getComposer(page, t)).toBeVisible();
  await expect.poll(async () => (await peer.listMessages(roomId)).at(-1)?.links[0]?.url).toBe(LINK);
});

test('a share received while signed out opens after signing in', async ({ openApp, t }) => {
  const page = await openApp();
  await page.device.shareText(LINK, { isColdStart: true });
  await pressButton(page, t('auth.signIn'));
  await fillCredentials(page, t, accounts[0]);
  await pressButton(page, t('auth.signIn'));

  await expect(getHeading(page, t('sharing.chooseChats'))).toBeVisible();
  await expect(getVisibleText(page, LINK)).toBeVisible();
});

test('Back from the chats returns to the preview with its caption', async ({
  room: { page },
  t,
}) => {
  await page.device.shareFiles([await createTestImage(page)]);
  await getCaptionField(page, t).fill('Gate 4');
  await pressButton(page, t('sharing.chooseChats'));
  await goBack(page, t);

  await expect(getCaptionField(page, t)).toHaveValue('Gate 4');
});

test('leaving a share discards it, and the next one opens', async ({ room: { page }, t }) => {
  await page.device.shareText('First note');
  await expect(getVisibleText(page, 'First note')).toBeVisible();
  await page.device.shareText('Second note');

  await goBack(page, t);
  await expect(getVisibleText(page, 'Second note')).toBeVisible();
  await goBack(page, t);
  await expect(getComposer(page, t)).toBeVisible();
});
