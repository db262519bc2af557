import {
  getChatRow,
  getComposer,
  getVisibleText,
  goBack,
  openRoom,
  sendMessage,
} from './flows/chat';
import {
  countStoredObjects,
  createPhotos,
  getTile,
  postFiles,
  selectChats,
  waitForImage,
} from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import {
  chooseReaction,
  formatReactionCount,
  getReactionChips,
  putReaction,
  putReadMarker,
  typeEdit,
} from './flows/messageFeatures';
import { openMessageActions, postMessage, runMessageAction, typeMention } from './flows/messages';
import { getEntry, openNotes, selectAlbums } from './flows/notesAndAlbums';
import { getTextbox, pressButton } from './flows/signUp';
import { accounts, expect } from './support';

const [owner, peer] = accounts;
const TEXT = 'Zone C is taped off';

test('a group message counts its readers and names them on tap', async ({
  room: { page },
  openApp,
  t,
}) => {
  await sendMessage(page, t, TEXT);
  const peerPage = await openApp({ account: peer });
  await expect(getChatRow(peerPage, ROOM_NAME)).toContainText(TEXT);
  await expect(getVisibleText(page, t('receipts.readCount', { total: 1 }))).toBeHidden();

  await openRoom(peerPage, ROOM_NAME);
  await pressButton(page, t('receipts.readers', { total: 1 }));

  await expect(page.getByRole('dialog')).toContainText(peer.displayName);
});

test('a direct message shows Read in the room and a tick in the chat list', async ({
  api,
  openApp,
  t,
}) => {
  const [sender, reader] = await Promise.all([api.signIn(owner), api.signIn(peer)]);
  const message = await sender.sendMessage((await sender.createDirectRoom(reader)).id, TEXT);
  const page = await openApp({ account: owner });
  await openRoom(page, peer.displayName);

  await putReadMarker(reader, message);

  await expect(getVisibleText(page, t('receipts.read'))).toBeVisible();
  await goBack(page, t);
  await expect(getChatRow(page, peer.displayName).getByLabel(t('receipts.read'))).toBeVisible();
});

test('the chat list shows the tick of a message that was read while the app was closed', async ({
  api,
  openApp,
  t,
}) => {
  const [sender, reader] = await Promise.all([api.signIn(owner), api.signIn(peer)]);
  const message = await sender.sendMessage((await sender.createDirectRoom(reader)).id, TEXT);
  await putReadMarker(reader, message);

  const page = await openApp({ account: owner });

  await expect(getChatRow(page, peer.displayName).getByLabel(t('receipts.read'))).toBeVisible();
});

test('typing shows in the other member’s header until the message arrives', async ({
  room: { page },
  openApp,
  t,
}) => {
  const peerPage = await openApp({ account: peer });
  await openRoom(peerPage, ROOM_NAME);
  const [name] = owner.displayName.split(' ');
  const indicator = getVisibleText(peerPage, t('receipts.typing.one', { name }));

  await getComposer(page, t).fill(TEXT);
  await expect(indicator).toBeVisible();
  await pressButton(page, t('chat.composer.send'));

  await expect(getVisibleText(peerPage, TEXT)).toBeVisible();
  await expect(indicator).toBeHidden();
});

test('a reaction reaches the sender, who sees who reacted', async ({
  room: { page },
  openApp,
  t,
}) => {
  await sendMessage(page, t, TEXT);
  const peerPage = await openApp({ account: peer });
  await openRoom(peerPage, ROOM_NAME);

  await chooseReaction(peerPage, t, TEXT, 'thanks');
  await getReactionChips(page, t, 'thanks', 1).click();

  await expect(
    page.getByRole('group', { name: formatReactionCount(t, 'thanks', 1) })
  ).toContainText(peer.displayName);
});

test('Remove takes back a reaction for everyone', async ({ room, t }) => {
  const message = await room.peer.sendMessage(room.roomId, TEXT);
  await putReaction(room.owner, message.id, 'like');

  await getReactionChips(room.page, t, 'like', 1).click();
  await pressButton(room.page, t('reactions.remove'));

  await expect
    .poll(async () => (await room.peer.listMessages(room.roomId)).at(-1)?.reactions ?? [])
    .toEqual([]);
});

test('a photo forwarded to two chats is marked in both and not stored again', async ({
  room,
  server,
  openApp,
  t,
}) => {
  const { page, roomId } = room;
  const titles = ['Zone 1 crew', 'Zone 2 crew'];
  for (const title of titles) await room.owner.createGroup(title, [room.peer]);
  await postFiles(server, room.peer, { roomId, files: await createPhotos(page, 1), text: TEXT });
  await waitForImage(getTile(page, t));
  const initialObjectCount = await countStoredObjects(server);

  await runMessageAction(page, t, TEXT, 'forward');
  await selectChats(page, titles);
  await pressButton(page, t('sharing.sendToCount', { count: 2 }));

  const peerPage = await openApp({ account: peer });
  for (const title of titles) {
    await openRoom(peerPage, title);
    await expect(getVisibleText(peerPage, t('forwarding.label'))).toBeVisible();
    await waitForImage(getTile(peerPage, t));
    await goBack(peerPage, t);
  }
  expect(await countStoredObjects(server)).toBe(initialObjectCount);
});

test('the chosen photos of a message reach a new album', async ({ room, server, openApp, t }) => {
  const { page, roomId } = room;
  await postFiles(server, room.peer, { roomId, files: await createPhotos(page, 3), text: TEXT });

  await runMessageAction(page, t, TEXT, 'saveToAlbum');
  await page.getByRole('checkbox', { name: t('albums.saving.photo', { position: 2 }) }).click();
  await pressButton(page, t('albums.create'));
  await getTextbox(page, t('albums.name.label')).fill('Rebar');
  await pressButton(page, t('albums.name.create'));
  await pressButton(page, t('albums.saving.submit', { count: 2 }));

  const peerPage = await openApp({ account: peer });
  await openRoom(peerPage, ROOM_NAME);
  await openNotes(peerPage, t);
  await selectAlbums(peerPage, t);
  await expect(getEntry(peerPage, 'Rebar')).toContainText(t('albums.photoCount', { count: 2 }));
});

test('an edit reaches the other member with its new mention, marked as edited', async ({
  room,
  openApp,
  t,
}) => {
  const { page } = room;
  await room.owner.sendMessage(room.roomId, TEXT);
  const peerPage = await openApp({ account: peer });
  await openRoom(peerPage, ROOM_NAME);

  await typeEdit(page, t, TEXT, 'Zone D is taped off ');
  await typeMention(page, t, peer.displayName);
  await pressButton(page, t('editing.save'));

  await expect(getVisibleText(peerPage, `Zone D is taped off @${peer.displayName}`)).toBeVisible();
  await expect(getVisibleText(peerPage, `@${peer.displayName}`)).toBeVisible();
  await expect(getVisibleText(peerPage, t('editing.label'))).toBeVisible();
});

test('an important message does not offer Edit', async ({ room, t }) => {
  await postMessage(room.owner, room.roomId, { text: TEXT, important: true });

  await openMessageActions(room.page, t, TEXT);

  await expect(room.page.getByRole('button', { name: t('chat.actions.edit') })).toBeHidden();
});
