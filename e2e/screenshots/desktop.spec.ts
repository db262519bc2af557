import { getChatRow, getVisibleText, goBack, openRoom, openTab } from '../flows/chat';
import {
  getSignInCode,
  LINK_LIFETIME_SECONDS,
  revokeOtherDevices,
  ROOM_NAME,
  signInComputer,
  test,
} from '../flows/computer';
import {
  createPhotos,
  createSuspension,
  getTile,
  openRoomSection,
  postFiles,
  waitForImage,
} from '../flows/media';
import { getHeading, pressButton } from '../flows/signUp';
import { expect } from '../support';

const LINK_PATTERN = '**/desktop-links';
const QUESTION = 'รถปูนคันแรกเข้ากี่โมงครับ';

test('signing in', async ({ capture, openComputer, server, t }) => {
  const computer = await openComputer();
  await expect(getSignInCode(computer, t)).toBeVisible();
  await capture(computer, 'computer-sign-in');

  await server.advanceClock(LINK_LIFETIME_SECONDS + 1);
  await expect(getVisibleText(computer, t('computer.expired'))).toBeVisible();
  await capture(computer, 'computer-sign-in-expired');

  await computer.route(LINK_PATTERN, route => route.abort());
  await pressButton(computer, t('computer.refresh'));
  await expect(computer.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(computer, 'computer-sign-in-offline');

  await computer.unroute(LINK_PATTERN);
  const suspension = createSuspension();
  await computer.route(LINK_PATTERN, suspension.handleRoute);
  await pressButton(computer, t('common.retry'));
  await capture(computer, 'computer-sign-in-loading');

  suspension.resume();
  await computer.setViewportSize({ width: 480, height: 900 });
  await expect(getSignInCode(computer, t)).toBeVisible();
  await capture(computer, 'computer-sign-in-narrow');
});

test('signed in', async ({ capture, crew, openComputer, server, t }) => {
  const computer = await openComputer();
  const { owner, member, roomId } = crew;
  const files = await createPhotos(computer, 2);
  await postFiles(server, owner, { roomId, files, text: 'เหล็กเสริมชั้น 12 พร้อมเทแล้ว' });
  await member.sendMessage(roomId, QUESTION);
  await signInComputer(computer, t, owner);
  await expect(getChatRow(computer, ROOM_NAME)).toBeVisible();
  await capture(computer, 'computer-chats');

  await openRoom(computer, ROOM_NAME);
  await waitForImage(getTile(computer, t, { total: 2 }));
  await capture(computer, 'computer-room');
  await getTile(computer, t, { total: 2 }).click();
  await expect(getHeading(computer, ROOM_NAME)).toBeHidden();
  await capture(computer, 'computer-viewer');
  await goBack(computer, t);
  await getVisibleText(computer, QUESTION).click({ button: 'right' });
  await capture(computer, 'computer-message-actions');
  await computer.keyboard.press('Escape');
  await openRoomSection(computer, t, 'visual');
  await capture(computer, 'computer-room-media');
  await goBack(computer, t);
  await goBack(computer, t);

  await openTab(computer, t('common.tabs.settings'));
  await capture(computer, 'computer-settings');
  await computer.getByRole('button', { name: t('notifications.title') }).click();
  await expect(getHeading(computer, t('computer.siteSettings.title'))).toBeVisible();
  await capture(computer, 'computer-site-settings');
  await pressButton(computer, t('common.close'));

  const secondTab = await openComputer();
  await expect(getHeading(secondTab, t('computer.otherTab.title'))).toBeVisible();
  await capture(secondTab, 'computer-other-tab');
  await secondTab.close();

  await revokeOtherDevices(owner);
  await expect(getSignInCode(computer, t)).toBeVisible();
  await capture(computer, 'computer-signed-out');
});
