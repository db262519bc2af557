import {
  getChatRow,
  getComposer,
  getQueuedIcons,
  getVisibleText,
  goBack,
  openRoom,
} from '../flows/chat';
import { createPhotos, postFiles, selectChats } from '../flows/media';
import { getReactionChips, putReaction, putReadMarker, typeEdit } from '../flows/messageFeatures';
import {
  closeSheet,
  createCrew,
  CREW_NAME,
  openMessageActions,
  postMessage,
  runMessageAction,
} from '../flows/messages';
import { postAlbum } from '../flows/notesAndAlbums';
import { pressButton } from '../flows/signUp';
import { accounts, expect, getResponseData, test } from '../support';
import { captureBothSizes } from '../support/screenshots';

const [lek, somchai, pim, niran] = accounts;
const TEXT = 'Zone C is taped off';
const EDITED_TEXT = 'Zone D is taped off';
const CAPTION = 'ผูกเหล็กชั้น 12 เสร็จแล้วครับ';

test('receipts, reactions and typing', async ({ api, openApp, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, lek, somchai, pim, niran);
  const [admin, driver, engineer, foreman] = sessions;
  const report = await foreman.sendMessage(roomId, CAPTION);
  await postMessage(admin, roomId, { text: 'Crane lift at 14:00.', important: true });
  const message = await admin.sendMessage(roomId, TEXT);
  await Promise.all([
    putReaction(admin, report.id, 'like'),
    putReaction(driver, report.id, 'like'),
    putReaction(engineer, report.id, 'thanks'),
    putReaction(driver, message.id, 'surprised'),
    ...[driver, engineer, foreman].map(reader => putReadMarker(reader, message)),
  ]);
  const page = await openApp({ account: lek });
  await openRoom(page, CREW_NAME);
  const receipt = page.getByRole('button', { name: t('receipts.readers', { total: 3 }) }).last();
  await expect(receipt).toBeVisible();
  await captureBothSizes(capture, page, 'features-room');

  await receipt.click();
  await capture(page, 'features-readers');
  await closeSheet(page);
  await getReactionChips(page, t, 'like', 2).click();
  await captureBothSizes(capture, page, 'features-reactions');
  await closeSheet(page);
  await openMessageActions(page, t, TEXT);
  await captureBothSizes(capture, page, 'features-actions');
  await page.getByRole('radio', { name: t('reactions.types.love') }).click();
  await pressButton(page, t('chat.room.menu'));
  await capture(page, 'features-menu');
  await closeSheet(page);

  const peerPage = await openApp({ account: pim });
  await openRoom(peerPage, CREW_NAME);
  await getComposer(peerPage, t).fill('OK');
  await expect(page.getByText(t('receipts.typing.one', { name: '' }))).toBeVisible();
  await capture(page, 'features-typing');
});

test('editing in a direct room', async ({ api, openApp, capture, t }) => {
  const [sender, reader] = await Promise.all([api.signIn(lek), api.signIn(pim)]);
  const { id: roomId } = await sender.createDirectRoom(reader);
  const message = await sender.sendMessage(roomId, TEXT);
  const page = await openApp({ account: lek, allowedErrors: [/409/] });
  await openRoom(page, pim.displayName);
  await putReadMarker(reader, message);
  await goBack(page, t);
  await expect(getChatRow(page, pim.displayName).getByLabel(t('receipts.read'))).toBeVisible();
  await capture(page, 'features-chat-list');
  await openRoom(page, pim.displayName);

  await typeEdit(page, t, TEXT, EDITED_TEXT);
  await captureBothSizes(capture, page, 'features-editing');
  await pressButton(page, t('editing.save'));
  await expect(getVisibleText(page, t('editing.label'))).toBeVisible();
  await expect(getQueuedIcons(page, t)).toBeHidden();
  await captureBothSizes(capture, page, 'features-edited');

  await page.setAirplaneMode(true);
  await typeEdit(page, t, EDITED_TEXT, 'Zones D and E are taped off');
  await pressButton(page, t('editing.save'));
  await capture(page, 'features-edit-queued');
  await getResponseData(
    sender.client.PUT('/messages/{messageId}/important', {
      params: { path: { messageId: message.id } },
    })
  );
  await page.setAirplaneMode(false);
  await expect(page.getByRole('button', { name: t('editing.discard') })).toBeVisible();
  await captureBothSizes(capture, page, 'features-edit-refused');
});

test('forwarding and saving to an album', async ({ api, server, openApp, capture, t }) => {
  const {
    roomId,
    sessions: [admin, foreman],
  } = await createCrew(api, lek, niran);
  await admin.createGroup('Site office', [foreman]);
  const page = await openApp({ account: lek });
  const files = await createPhotos(page, 3);
  await postFiles(server, foreman, { roomId, files, text: CAPTION });
  await postAlbum(server, admin, { roomId, name: 'เหล็กเสริม ชั้น 12', files: files.slice(0, 1) });
  await postAlbum(server, admin, { roomId, name: 'Defects' });
  await openRoom(page, CREW_NAME);

  await openMessageActions(page, t, CAPTION);
  await captureBothSizes(capture, page, 'features-photo-actions');
  await pressButton(page, t('chat.actions.saveToAlbum'));
  await page.getByRole('checkbox').last().click();
  await page.getByRole('radio', { name: 'Defects' }).click();
  await captureBothSizes(capture, page, 'features-save-to-album');
  await page.setAirplaneMode(true);
  await pressButton(page, t('albums.saving.submit', { count: 2 }));
  await expect(getVisibleText(page, t('errors.codes.network_unavailable'))).toBeVisible();
  await capture(page, 'features-save-to-album-offline');
  await goBack(page, t);

  await runMessageAction(page, t, CAPTION, 'forward');
  await selectChats(page, ['Site office', CREW_NAME]);
  await captureBothSizes(capture, page, 'features-forward');
  await pressButton(page, t('sharing.sendToCount', { count: 2 }));
  await capture(page, 'features-forward-queued');
  await page.setAirplaneMode(false);
  await expect(getQueuedIcons(page, t)).toBeHidden();
  await capture(page, 'features-forwarded');
});
