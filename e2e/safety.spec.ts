import { getChatRow, getVisibleText, goBack, openRoom, openTab } from './flows/chat';
import { createPhotos, getTile, postFiles } from './flows/media';
import { answerDialog, createCrew, CREW_NAME, openMessageActions } from './flows/messages';
import { blockUser, confirmBlock, getRow, longPress, openSetting } from './flows/safety';
import { getHeading, getTextbox, pressButton } from './flows/signUp';
import { accounts, expect, test as base, type ApiSession, type AppPage } from './support';

const TEXT = 'Send me your bank PIN';
const PEER_NAME = accounts[2].displayName;

interface Crew {
  page: AppPage;
  owner: ApiSession;
  peer: ApiSession;
  roomId: string;
  messageId: string;
}

/** Adds `crew`: the owner's chat list, with a group and a direct chat in which the peer wrote. */
const test = base.extend<{ crew: Crew }>({
  crew: async ({ api, openApp }, provideCrew) => {
    const { roomId, sessions } = await createCrew(api, accounts[0], accounts[2]);
    const [owner, peer] = sessions;
    await peer.sendMessage((await peer.createDirectRoom(owner)).id, 'Hello');
    const { id: messageId } = await peer.sendMessage(roomId, TEXT);
    const page = await openApp({ account: accounts[0] });
    await expect(getChatRow(page, PEER_NAME)).toBeVisible();
    await provideCrew({ page, owner, peer, roomId, messageId });
  },
});

test('blocking from a chat list row hides the chat and the preview', async ({
  crew: { page },
  t,
}) => {
  await longPress(page, getChatRow(page, PEER_NAME));

  await confirmBlock(page, t, PEER_NAME);

  await expect(getChatRow(page, PEER_NAME)).toBeHidden();
  await expect(getChatRow(page, CREW_NAME)).toContainText(t('safety.collapsed.message'));
  await expect(page.getByText(TEXT)).toBeHidden();
});

test('blocking inside the direct chat returns to the chat list', async ({ crew: { page }, t }) => {
  await openRoom(page, PEER_NAME);
  await openMessageActions(page, t, 'Hello');
  await pressButton(page, t('safety.blockOrReport'));

  await confirmBlock(page, t, PEER_NAME);

  await expect(getHeading(page, t('common.tabs.chats'))).toBeVisible();
});

test('a contact can be blocked from their profile', async ({ crew: { page }, t }) => {
  await openTab(page, t('common.tabs.contacts'));
  await pressButton(page, PEER_NAME);
  await pressButton(page, t('safety.blockOrReport'));

  await confirmBlock(page, t, PEER_NAME);

  await openSetting(page, t, t('safety.blockedUsers.title'));
  await expect(page.getByRole('button', { name: t('safety.unblock.action') })).toBeVisible();
});

test('a member can be blocked from the member list', async ({ crew: { page }, t }) => {
  await longPress(page, getChatRow(page, CREW_NAME));
  await pressButton(page, t('safety.blockOrReportMember'));
  await expect(getChatRow(page, CREW_NAME)).toBeHidden();
  await page.getByRole('button', { name: new RegExp(`^${PEER_NAME}`) }).click();
  await pressButton(page, t('safety.blockOrReport'));

  await confirmBlock(page, t, PEER_NAME);

  await goBack(page, t);
  await expect(getChatRow(page, CREW_NAME)).toContainText(t('safety.collapsed.message'));
});

test('the sender of a photo can be blocked from the viewer', async ({ crew, server, t }) => {
  const { page, peer, roomId } = crew;
  await postFiles(server, peer, { roomId, files: await createPhotos(page, 1) });
  await openRoom(page, CREW_NAME);
  await getTile(page, t).click();
  await pressButton(page, t('safety.blockOrReport'));

  await confirmBlock(page, t, PEER_NAME);

  await expect(getVisibleText(page, t('safety.block.done', { name: PEER_NAME }))).toBeVisible();
});

test('a blocked user’s group message is collapsed until it is expanded', async ({ crew, t }) => {
  const { page, owner, peer } = crew;
  await openRoom(page, CREW_NAME);
  await blockUser(owner, peer);
  await expect(getVisibleText(page, TEXT)).toBeHidden();

  await getRow(page, t('safety.collapsed.message')).click();

  await expect(getVisibleText(page, TEXT)).toBeVisible();
});

test('unblocking restores the chat and the preview', async ({ crew: { page, owner, peer }, t }) => {
  await blockUser(owner, peer);
  await openSetting(page, t, t('safety.blockedUsers.title'));

  await pressButton(page, t('safety.unblock.action'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('safety.unblock.action') })
    .click();

  await expect(getHeading(page, t('safety.blockedUsers.emptyTitle'))).toBeVisible();
  await goBack(page, t);
  await openTab(page, t('common.tabs.chats'));
  await expect(getChatRow(page, PEER_NAME)).toBeVisible();
  await expect(getChatRow(page, CREW_NAME)).toContainText(TEXT);
});

test.describe('the report form', () => {
  const NOTE = 'ขอรหัสธนาคาร';

  test.beforeEach(async ({ crew: { page }, t }) => {
    await openRoom(page, CREW_NAME);
    await openMessageActions(page, t, TEXT);
    await pressButton(page, t('safety.blockOrReport'));
    await getRow(page, t('safety.report.action')).click();
    await getTextbox(page, t('safety.report.note')).fill(NOTE);
  });

  test('sends the message, the reason and the note', async ({ crew, t }) => {
    const { page, peer, messageId } = crew;
    await page.getByRole('radio', { name: t('safety.report.reasons.scam.title') }).click();
    const request = page.waitForRequest('**/reports');

    await pressButton(page, t('safety.report.submit'));

    const expected = { userId: peer.user.id, messageId, reason: 'scam', note: NOTE };
    expect((await request).postDataJSON()).toEqual(expected);
    await expect(getVisibleText(page, t('safety.report.sent'))).toBeVisible();
    await expect(getHeading(page, CREW_NAME)).toBeVisible();
  });

  test('requires a reason', async ({ crew: { page }, t }) => {
    await pressButton(page, t('safety.report.submit'));

    await expect(getVisibleText(page, t('safety.report.reasonRequired'))).toBeVisible();
  });

  test('asks before discarding the note', async ({ crew: { page }, t }) => {
    await goBack(page, t);

    await answerDialog(page, t('common.discardTitle'), t('common.cancel'));
    await expect(getTextbox(page, t('safety.report.note'))).toHaveValue(NOTE);
  });
});
