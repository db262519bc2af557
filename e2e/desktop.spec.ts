import type { Page } from '@playwright/test';

import { getChatRow, getComposer, getVisibleText, openRoom, openTab } from './flows/chat';
import {
  approveLink,
  dumpBrowserStorage,
  getSignInCode,
  LINK_LIFETIME_SECONDS,
  pickPhoto,
  revokeOtherDevices,
  ROOM_NAME,
  signInComputer,
  test,
} from './flows/computer';
import { getTile, sendPreview, waitForImage } from './flows/media';
import { getHeading, pressButton } from './flows/signUp';
import { accounts, createTestImage, expect, readQrCode } from './support';

const TEXT = 'ปูนเข้าบ่ายสอง';
const COMPUTER_NAME = 'Chrome · Windows';

/** Returns a handle to the list of the real Web Notifications that the page creates from now on. */
function recordNotifications(computer: Page) {
  return computer.evaluateHandle(() => {
    const notifications: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        notifications.push(this);
      }
    };
    return notifications;
  });
}

test('a phone links a computer, which sends a message and a photo, and signs it out', async ({
  crew,
  openApp,
  openComputer,
  t,
}) => {
  const computer = await openComputer();
  const phone = await openApp({ account: accounts[0] });

  await openTab(phone, t('common.tabs.settings'));
  await pressButton(phone, t('devices.link.action'));
  await phone.device.scanCode(await readQrCode(computer));
  await expect(getVisibleText(phone, COMPUTER_NAME)).toBeVisible();
  await pressButton(phone, t('devices.link.confirm'));

  await openRoom(computer, ROOM_NAME);
  await getComposer(computer, t).fill(TEXT);
  await pressButton(computer, t('chat.composer.send'));
  await pickPhoto(computer, t, await createTestImage(phone));
  await sendPreview(computer, t);
  await waitForImage(getTile(computer, t));
  await expect
    .poll(() => crew.member.listMessages(crew.roomId))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ senderId: crew.owner.user.id, text: TEXT }),
        expect.objectContaining({ attachments: [expect.objectContaining({ mime: 'image/jpeg' })] }),
      ])
    );
  await expect.poll(() => dumpBrowserStorage(computer)).toContain(TEXT);

  await pressButton(phone, t('devices.signOut.action', { name: COMPUTER_NAME }));
  await pressButton(phone, t('devices.signOut.confirm'));

  await expect(getVisibleText(computer, t('computer.sessionRevoked'))).toBeVisible();
  await expect(getSignInCode(computer, t)).toBeVisible();
  await expect
    .poll(() => dumpBrowserStorage(computer))
    .not.toMatch(new RegExp(`${TEXT}|${ROOM_NAME}|${accounts[0].email}|"token"|cache/|staging/`));
});

test('the client is served under a policy that allows only its own scripts', async ({
  request,
  server,
}) => {
  const response = await request.get(`${server.url}/app/`);

  expect(response.headers()['content-security-policy']).toContain("script-src 'self';");
  expect(response.headers()['content-security-policy']).not.toContain('unsafe-');
});

test('an expired code is withdrawn, and a new one signs in', async ({
  crew,
  openComputer,
  server,
  t,
}) => {
  const computer = await openComputer();
  const expiredUrl = await readQrCode(computer);
  await expect(computer.getByRole('timer')).toHaveText(/(2:00|1:\d\d)$/);

  await server.advanceClock(LINK_LIFETIME_SECONDS + 1);

  await expect(getVisibleText(computer, t('computer.expired'))).toBeVisible();
  await expect(getSignInCode(computer, t)).toBeHidden();
  expect((await approveLink(crew.owner, expiredUrl)).error?.code).toBe('desktop_link_invalid');
  await pressButton(computer, t('computer.refresh'));
  await signInComputer(computer, t, crew.owner);
});

test.describe('a linked computer', () => {
  let computer: Page;

  test.beforeEach(async ({ crew, openComputer, t }) => {
    computer = await openComputer();
    await signInComputer(computer, t, crew.owner);
  });

  test('stays signed in after a reload', async () => {
    await computer.reload();

    await expect(getChatRow(computer, ROOM_NAME)).toBeVisible();
  });

  test('returns to the code after Sign out', async ({ t }) => {
    await openTab(computer, t('common.tabs.settings'));
    await pressButton(computer, t('auth.signOut.action'));
    await computer
      .getByRole('dialog')
      .getByRole('button', { name: t('auth.signOut.action') })
      .click();

    await expect(getSignInCode(computer, t)).toBeVisible();
    await expect.poll(() => dumpBrowserStorage(computer)).not.toContain(ROOM_NAME);
  });

  test('is wiped at its next start when it was revoked while closed', async ({
    crew,
    openComputer,
    t,
  }) => {
    await expect.poll(() => dumpBrowserStorage(computer)).toContain(ROOM_NAME);
    await computer.close();
    await revokeOtherDevices(crew.owner);

    const nextTab = await openComputer();

    await expect(getSignInCode(nextTab, t)).toBeVisible();
    await expect.poll(() => dumpBrowserStorage(nextTab)).not.toContain(ROOM_NAME);
  });

  test('sends with Enter, and breaks the line with Shift+Enter', async ({ crew, t }) => {
    await openRoom(computer, ROOM_NAME);
    await getComposer(computer, t).fill('first');
    await computer.keyboard.press('Shift+Enter');
    await computer.keyboard.type('second');
    await computer.keyboard.press('Enter');

    await expect
      .poll(() => crew.member.listMessages(crew.roomId))
      .toContainEqual(expect.objectContaining({ text: 'first\nsecond' }));
    await expect(getComposer(computer, t)).toBeEmpty();
  });

  test('opens the actions of a message with a right-click', async ({ crew, t }) => {
    await openRoom(computer, ROOM_NAME);
    await crew.member.sendMessage(crew.roomId, TEXT);

    await getVisibleText(computer, TEXT).click({ button: 'right' });

    await expect(computer.getByRole('button', { name: t('chat.actions.reply') })).toBeVisible();
  });

  test('shows a Web Notification that opens its room', async ({ crew }) => {
    const notifications = await recordNotifications(computer);
    await expect(getChatRow(computer, ROOM_NAME)).toBeVisible();

    await crew.member.sendMessage(crew.roomId, TEXT);
    // The demo crew's unread rooms notify a new device too.
    const findIndex = () =>
      notifications.evaluate(
        (shown, text) => shown.findIndex(({ body }) => body.includes(text)),
        TEXT
      );
    await expect.poll(findIndex).not.toBe(-1);
    await notifications.evaluate(
      (shown, index) => shown[index]!.dispatchEvent(new Event('click')),
      await findIndex()
    );

    await expect(getHeading(computer, ROOM_NAME)).toBeVisible();
  });

  test('hands its outbox to the tab that takes over, which sends it once', async ({
    crew,
    openComputer,
    t,
  }) => {
    await computer.route('**/messages', route => route.abort());
    await openRoom(computer, ROOM_NAME);
    await getComposer(computer, t).fill(TEXT);
    await pressButton(computer, t('chat.composer.send'));
    await expect.poll(() => dumpBrowserStorage(computer)).toContain(TEXT);

    const secondTab = await openComputer();
    await pressButton(secondTab, t('computer.otherTab.takeOver'));

    await expect(getHeading(computer, t('computer.otherTab.title'))).toBeVisible();
    const listCopies = async () =>
      (await crew.member.listMessages(crew.roomId)).filter(({ text }) => text === TEXT);
    await expect.poll(listCopies).toHaveLength(1);
  });

  test('starts in a waiting tab when the running tab closes', async ({ openComputer, t }) => {
    const secondTab = await openComputer();
    await expect(getHeading(secondTab, t('computer.otherTab.title'))).toBeVisible();

    await computer.close();

    await expect(getChatRow(secondTab, ROOM_NAME)).toBeVisible();
  });
});
