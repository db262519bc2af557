import {
  clearSeededTasks,
  getListCard,
  getPicker,
  HOUR_MS,
  openCardForm,
  openRecords,
  postApproval,
  postHandover,
  postStep,
  showWaitingTasks,
} from '../flows/cards';
import { getVisibleText, goBack, openRoom, openTab } from '../flows/chat';
import { addChecklistItems, getChecklistItem, openChecklist, postTick } from '../flows/checklist';
import { openCardBoard, openGamePicker, postGameAction, startGame } from '../flows/games';
import { createPhotos, uploadFile } from '../flows/media';
import { postMessage } from '../flows/messages';
import { getEntry, postNote } from '../flows/notesAndAlbums';
import { getHeading, pressButton } from '../flows/signUp';
import { openSummary } from '../flows/summary';
import {
  accounts,
  test as base,
  expect,
  getResponseData,
  type ApiSession,
  type AppPage,
} from '../support';
import { captureLargeText } from '../support/screenshots';

const ROOM_NAME = 'งานโครงสร้างอาคารผู้ป่วยนอก ชั้นที่ ๑๒ ฝั่งตะวันออก';
const PEER_NAME = 'ประสิทธิ์ศักดิ์ วงศ์สวัสดิ์รุ่งเรืองชัย';
const JOB_TITLE = 'ติดตั้งปั๊มน้ำและท่อน้ำทิ้งชั้นที่ ๒ ให้ผู้รับเหมาช่วง';
const SUBJECT = 'ขอทำงานล่วงเวลาเทคอนกรีตพื้น';
const ITEM_TEXT = 'ตรวจค้ำยันและแบบหล่อก่อนเทคอนกรีต';

interface Crew {
  roomId: string;
  viewer: ApiSession;
  peer: ApiSession;
  page: AppPage;
}

/** Adds `crew`: a group with a long Thai name, whose other member has one too. */
const test = base.extend<{ crew: Crew }>({
  crew: async ({ api, openApp }, provideCrew) => {
    await clearSeededTasks(api, accounts[0]);
    const [viewer, peer] = await Promise.all([api.signIn(accounts[0]), api.signIn(accounts[1])]);
    await getResponseData(peer.client.PATCH('/me', { body: { displayName: PEER_NAME } }));
    const { id: roomId } = await viewer.createGroup(ROOM_NAME, [peer]);
    await provideCrew({ roomId, viewer, peer, page: await openApp({ account: accounts[0] }) });
  },
});

test('tasks', async ({ crew: { roomId, viewer, peer, page }, capture, t }) => {
  const dueAt = new Date(Date.now() - 2.5 * HOUR_MS).toISOString();
  const job = await postHandover(peer, roomId, viewer, { title: JOB_TITLE, dueAt });
  await postStep(viewer, job.id, { action: 'accept' });
  await postApproval(viewer, roomId, [peer], { subject: SUBJECT });
  await openTab(page, t('common.tabs.tasks'));
  await expect(getListCard(page, JOB_TITLE)).toContainText(t('handovers.actions.complete'));
  await captureLargeText(capture, page, 'cards-tasks');
  await showWaitingTasks(page, t);
  await captureLargeText(capture, page, 'cards-tasks-waiting');
});

test('cards and records', async ({ crew: { roomId, viewer, peer, page }, capture, t }) => {
  await postMessage(viewer, roomId, { text: ITEM_TEXT, important: true });
  await openRoom(page, ROOM_NAME);
  await postHandover(viewer, roomId, peer, { title: JOB_TITLE });
  await expect(getVisibleText(page, JOB_TITLE)).toBeVisible();
  await captureLargeText(capture, page, 'cards-handover');
  await postApproval(peer, roomId, [viewer], { subject: SUBJECT });
  await expect(getVisibleText(page, SUBJECT)).toBeVisible();
  await captureLargeText(capture, page, 'cards-approval');
  await openRecords(page, t);
  await expect(getListCard(page, SUBJECT)).toBeVisible();
  await captureLargeText(capture, page, 'cards-records');
});

test('forms', async ({ crew: { page }, capture, t }) => {
  await openRoom(page, ROOM_NAME);
  await openCardForm(page, t, 'approval');
  await captureLargeText(capture, page, 'cards-approval-form');
  await goBack(page, t);
  await openCardForm(page, t, 'handover');
  await captureLargeText(capture, page, 'cards-handover-form');
  await getPicker(page, t('handovers.due.label')).click();
  await captureLargeText(capture, page, 'cards-handover-due');
});

test('room tools', async ({ crew: { roomId, viewer, peer, page }, server, capture, t }) => {
  await addChecklistItems(viewer, roomId, [ITEM_TEXT, JOB_TITLE]);
  const [photo] = await createPhotos(page, 1);
  await postTick(peer, roomId, ITEM_TEXT, (await uploadFile(server, peer, photo!)).id);
  await postNote(peer, roomId, JOB_TITLE, ITEM_TEXT);
  await peer.sendMessage(roomId, ITEM_TEXT);
  await openRoom(page, ROOM_NAME);
  await openSummary(page, t);
  await expect(getVisibleText(page, t('summary.intro.title'))).toBeVisible();
  await captureLargeText(capture, page, 'summary-intro');
  await pressButton(page, t('summary.generate'));
  await expect(getHeading(page, t('summary.heading'))).toBeVisible();
  await captureLargeText(capture, page, 'summary-result');
  await goBack(page, t);
  await openChecklist(page, t);
  await expect(getChecklistItem(page, ITEM_TEXT)).toBeChecked();
  await captureLargeText(capture, page, 'checklist');
  await goBack(page, t);
  await pressButton(page, t('notes.library.title'));
  await expect(getEntry(page, JOB_TITLE)).toBeVisible();
  await captureLargeText(capture, page, 'notes-list');
});

test('games', async ({ crew: { roomId, viewer, peer, page }, capture, t }) => {
  const game = await startGame({ roomId, players: [viewer, peer] }, 'nine_mens_morris');
  await openRoom(page, ROOM_NAME);
  await captureLargeText(capture, page, 'games-card');
  await openCardBoard(page);
  await captureLargeText(capture, page, 'games-board-nine_mens_morris');
  await postGameAction(game, 0, 'resign');
  await expect(page.getByRole('button', { name: t('games.rematch.action') })).toBeVisible();
  await captureLargeText(capture, page, 'games-result');
  await goBack(page, t);
  await openGamePicker(page, t);
  await captureLargeText(capture, page, 'games-picker');
});
