import { getComposer, getVisibleText, openRoom } from './flows/chat';
import { answerDialog, createCrew, CREW_NAME } from './flows/messages';
import { getInvite, openSetting, resetInvite, scanCode } from './flows/safety';
import {
  fillCredentials,
  getHeading,
  getTextbox,
  newAccount,
  pressButton,
  signUp,
} from './flows/signUp';
import {
  accounts,
  expect,
  getResponseData,
  readQrCode,
  test as base,
  type ApiSession,
  type AppPage,
} from './support';

const [adminAccount, workerAccount, memberAccount] = accounts;

const test = base.extend<{ group: { admin: ApiSession; roomId: string; url: string } }>({
  group: [
    async ({ api }, provideGroup) => {
      const { roomId, sessions } = await createCrew(api, adminAccount, memberAccount);
      const [admin] = sessions;
      await provideGroup({ admin, roomId, url: (await getInvite(admin, roomId)).url });
    },
    { auto: true },
  ],
});

test('scanning a personal QR code adds the contact', async ({ api, openApp, t }) => {
  const [admin, worker] = await Promise.all([api.signIn(adminAccount), api.signIn(workerAccount)]);
  const params = { path: { userId: admin.user.id } };
  await getResponseData(worker.client.DELETE('/contacts/{userId}', { params }));
  const adminPage = await openApp({ account: adminAccount });
  const page = await openApp({ account: workerAccount });
  await openSetting(adminPage, t, t('invites.personal.title'));

  await scanCode(page, t, await readQrCode(adminPage));
  await pressButton(page, t('contacts.profile.add'));

  await expect(getHeading(page, adminAccount.displayName)).toBeVisible();
  await expect(getVisibleText(page, t('contacts.profile.isContact'))).toBeVisible();
});

test('a new user without contacts creates a group that a worker joins by its QR code', async ({
  openApp,
  server,
  t,
}) => {
  const groupName = 'Tower C night shift';
  const [page, workerPage] = await Promise.all([openApp(), openApp({ account: workerAccount })]);
  await signUp(page, t, server, newAccount);

  await pressButton(page, t('chat.list.start'));
  await pressButton(page, t('groups.newGroup'));
  await getTextbox(page, t('groups.name.label')).fill(groupName);
  await pressButton(page, t('groups.name.create'));
  await pressButton(workerPage, t('chat.newChat'));
  await pressButton(workerPage, t('invites.scanner.title'));
  await workerPage.device.scanCode(await readQrCode(page));
  await pressButton(workerPage, t('invites.join.submit'));

  await expect(getHeading(workerPage, groupName)).toBeVisible();
  await expect(getVisibleText(page, t('groups.memberCount', { count: 2 }))).toBeVisible();
});

test.describe('the invite screen', () => {
  let adminPage: AppPage;

  test.beforeEach(async ({ openApp, t }) => {
    adminPage = await openApp({ account: adminAccount });
    await openRoom(adminPage, CREW_NAME);
    await pressButton(adminPage, t('chat.room.info'));
    await pressButton(adminPage, t('invites.group.title'));
  });

  test('shows a QR code that admits a new worker from the empty chat list', async ({
    openApp,
    server,
    t,
  }) => {
    const page = await openApp();
    await signUp(page, t, server, newAccount);

    await pressButton(page, t('invites.scanner.title'));
    await page.device.scanCode(await readQrCode(adminPage));
    await expect(getVisibleText(page, t('invites.join.memberCount', { count: 2 }))).toBeVisible();
    await pressButton(page, t('invites.join.submit'));

    await expect(getComposer(page, t)).toBeVisible();
    await expect(getHeading(page, CREW_NAME)).toBeVisible();
  });

  test('copies the link of the QR code', async ({ t }) => {
    const url = await readQrCode(adminPage);

    await pressButton(adminPage, t('invites.code.copy'));

    await expect.poll(adminPage.device.getClipboardText).toBe(url);
  });

  test('shares the link with the name of the group', async ({ t }) => {
    const url = await readQrCode(adminPage);

    await pressButton(adminPage, t('invites.code.share'));

    const expected = t('invites.group.shareText', { name: CREW_NAME, url });
    await expect.poll(adminPage.device.getClipboardText).toBe(expected);
  });

  test('resets the code, after which the old one is refused', async ({ openApp, t }) => {
    const oldUrl = await readQrCode(adminPage);
    await pressButton(adminPage, t('invites.code.reset'));
    await answerDialog(adminPage, t('invites.code.resetTitle'), t('invites.code.resetConfirm'));
    await expect.poll(() => readQrCode(adminPage)).not.toBe(oldUrl);
    const page = await openApp({ account: workerAccount });

    await scanCode(page, t, oldUrl);

    await expect(getVisibleText(page, t('errors.codes.invite_invalid'))).toBeVisible();
  });
});

test('an invite link that launches the app opens the preview', async ({ group, openApp, t }) => {
  const page = await openApp({ account: workerAccount });

  await page.device.openLink(group.url, { isColdStart: true });
  await pressButton(page, t('invites.join.submit'));

  await expect(getComposer(page, t)).toBeVisible();
});

test('an invite link waits for sign-in', async ({ group, openApp, t }) => {
  const page = await openApp();
  await page.device.openLink(group.url);

  await pressButton(page, t('auth.signIn'));
  await fillCredentials(page, t, workerAccount);
  await pressButton(page, t('auth.signIn'));

  await expect(page.getByRole('button', { name: t('invites.join.submit') })).toBeVisible();
});

test('an invite that is reset during the preview is refused', async ({ group, openApp, t }) => {
  const page = await openApp({ account: workerAccount });
  await page.device.openLink(group.url);
  await expect(getHeading(page, CREW_NAME)).toBeVisible();
  await resetInvite(group.admin, group.roomId);

  await pressButton(page, t('invites.join.submit'));

  await expect(getVisibleText(page, t('errors.codes.invite_invalid'))).toBeVisible();
});

test('a sign-in code that arrives as a link opens no confirmation', async ({ api, openApp, t }) => {
  const body = { deviceName: 'Chrome · Windows' };
  const { url } = await getResponseData(api.client.POST('/desktop-links', { body }));
  const page = await openApp({ account: workerAccount });

  await page.device.openLink(url);

  await expect(getVisibleText(page, t('devices.link.scanRequired'))).toBeVisible();
  await expect(getHeading(page, t('common.tabs.chats'))).toBeVisible();
});

test('the scanner keeps scanning after an unknown code', async ({ group, openApp, t }) => {
  const page = await openApp({ account: workerAccount });
  await scanCode(page, t, 'WIFI:S:Site office;;');
  await expect(getVisibleText(page, t('invites.scanner.unknownCode'))).toBeVisible();

  await page.device.scanCode(group.url);

  await expect(getHeading(page, CREW_NAME)).toBeVisible();
});

test('the scanner starts once the camera is allowed in the phone’s settings', async ({
  openApp,
  t,
}) => {
  const page = await openApp({ account: workerAccount, permissions: { camera: 'blocked' } });
  await openSetting(page, t, t('invites.scanner.title'));
  await pressButton(page, t('invites.scanner.openSettings'));

  await page.device.setForeground(false);
  await page.device.setPermission('camera', 'granted');
  await page.device.setForeground(true);

  await expect(getVisibleText(page, t('invites.scanner.instructions'))).toBeVisible();
});
