import { getChatRow, goBack, openRoom, openTab } from './flows/chat';
import { choosePhoto, waitForImage } from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import {
  createAccount,
  getTextbox,
  linkPhone,
  newAccount,
  pressButton,
  verifyEmail,
} from './flows/signUp';
import { accounts, createTestImage, expect } from './support';

test('a photo chosen in Profile Setup shows in Settings', async ({ openApp, server, t }) => {
  const page = await openApp();
  await createAccount(page, t, newAccount);
  await verifyEmail(page, t, server, newAccount.email);
  await linkPhone(page, t, server, newAccount.phone);

  await choosePhoto(page, t, t('media.photo.profile'), await createTestImage(page));
  await getTextbox(page, t('auth.name')).fill(newAccount.displayName);
  await pressButton(page, t('auth.profileSetup.finish'));

  await openTab(page, t('common.tabs.settings'));
  await waitForImage(page.getByRole('button', { name: t('media.photo.profile') }));
});

test('another user sees a profile photo appear and disappear', async ({
  room: { page },
  openApp,
  t,
}) => {
  const peerPage = await openApp({ account: accounts[1] });
  const ownerRow = getChatRow(peerPage, accounts[0].displayName);
  await goBack(page, t);
  await openTab(page, t('common.tabs.settings'));

  await choosePhoto(page, t, t('media.photo.profile'), await createTestImage(page));
  await waitForImage(ownerRow);

  await pressButton(page, t('media.photo.profile'));
  await pressButton(page, t('media.photo.remove'));
  await expect(ownerRow.locator('img')).toHaveCount(0);
});

test('an admin sets the group photo, which a member sees and cannot change', async ({
  room: { page },
  openApp,
  t,
}) => {
  const peerPage = await openApp({ account: accounts[1] });
  await pressButton(page, t('chat.room.info'));
  await choosePhoto(page, t, t('media.photo.group'), await createTestImage(page));

  await waitForImage(getChatRow(peerPage, ROOM_NAME));
  await openRoom(peerPage, ROOM_NAME);
  await pressButton(peerPage, t('chat.room.info'));
  await expect(peerPage.getByRole('switch', { name: t('groups.mute') })).toBeVisible();
  await expect(peerPage.getByRole('button', { name: t('media.photo.group') })).toBeHidden();
});
