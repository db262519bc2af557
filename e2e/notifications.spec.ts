import { getChatRow, getVisibleText, openRoom, sendNumberedMessages } from './flows/chat';
import { createCrew, CREW_NAME, postMessage } from './flows/messages';
import { getHeading, pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [lek, somchai, pim] = accounts;
const NOTICE = 'Crane lift at 14:00';

test('the permission card opens the settings and leaves once notifications are on', async ({
  openApp,
  t,
}) => {
  const page = await openApp({ account: lek, permissions: { notifications: 'blocked' } });
  await expect(getVisibleText(page, t('notifications.offTitle'))).toBeVisible();

  await pressButton(page, t('notifications.settings'));
  await expect.poll(page.device.getOpenedSettings).toEqual(['notifications']);
  await page.device.setForeground(false);
  await page.device.setPermission('notifications', 'granted');
  await page.device.setForeground(true);

  await expect(getVisibleText(page, t('notifications.offTitle'))).toBeHidden();
});

test('a tap on a notification opens its room over another room', async ({ openApp, api }) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const page = await openApp({ account: lek });
  await openRoom(page, somchai.displayName);
  await sessions[0].sendMessage(roomId, NOTICE);
  const notification = await page.device.waitForNotification({ roomId });

  await page.device.respondToNotification(notification, 'open');

  await expect(getHeading(page, CREW_NAME)).toBeVisible();
  await expect(getVisibleText(page, NOTICE)).toBeInViewport();
});

test('a tap that starts the app opens the message among many others', async ({ openApp, api }) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const [sender] = sessions;
  const page = await openApp({ account: lek });
  await expect(getChatRow(page, CREW_NAME)).toBeVisible();
  await sendNumberedMessages(sender, roomId, 40);
  const { id } = await postMessage(sender, roomId, { text: NOTICE, important: true });
  const notification = await page.device.waitForNotification({ messageId: id });
  await sendNumberedMessages(sender, roomId, 90);

  await page.device.launchFromNotification(notification);

  await expect(getHeading(page, CREW_NAME)).toBeVisible();
  await expect(getVisibleText(page, NOTICE)).toBeInViewport();
});

test('reading a room withdraws its notification', async ({ openApp, api }) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const page = await openApp({ account: lek });
  await expect(getChatRow(page, CREW_NAME)).toBeVisible();
  await sessions[0].sendMessage(roomId, NOTICE);
  await page.device.waitForNotification({ roomId });

  await openRoom(page, CREW_NAME);

  await expect
    .poll(page.device.getNotifications)
    .not.toContainEqual(expect.objectContaining({ roomId }));
});
