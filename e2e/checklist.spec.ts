import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getVisibleText, openRoom } from './flows/chat';
import {
  addChecklistItems,
  dragItem,
  getChecklist,
  getChecklistItem,
  getItemOptionsButton,
  openChecklist,
  postChecklistReset,
  postTick,
  runItemAction,
} from './flows/checklist';
import { createPhotos, waitForImage } from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import { getTextbox, pressButton } from './flows/signUp';
import { accounts, expect, type ApiSession } from './support';

const REBAR = 'Check rebar spacing';
const FORMWORK = 'Clean formwork';
const PROPS = 'ตรวจค้ำยันก่อนเทปูน';

async function listItemTexts(session: ApiSession, roomId: string) {
  return (await getChecklist(session, roomId)).items.map(item => item.text);
}

function getProgress(page: Page, t: TFunction, doneCount: number) {
  return getVisibleText(page, t('checklist.progress', { doneCount, total: 3 }));
}

test.beforeEach(async ({ room: { page, owner, roomId }, t }) => {
  await addChecklistItems(owner, roomId, [REBAR, FORMWORK, PROPS]);
  await openChecklist(page, t);
  await expect(getProgress(page, t, 0)).toBeVisible();
});

test.describe('on a member’s device', () => {
  let memberPage: Page;

  test.beforeEach(async ({ openApp, t }) => {
    memberPage = await openApp({ account: accounts[1] });
    await openRoom(memberPage, ROOM_NAME);
    await openChecklist(memberPage, t);
    await getChecklistItem(memberPage, REBAR).click();
  });

  test('a tick reaches the admin live, with the name and time', async ({ room: { page }, t }) => {
    await expect(getChecklistItem(page, REBAR)).toHaveAccessibleName(
      new RegExp(`${accounts[1].displayName} · \\d\\d:\\d\\d$`)
    );
    await expect(getProgress(page, t, 1)).toBeVisible();
  });

  test('there are no admin controls', async ({ t }) => {
    await expect(getProgress(memberPage, t, 1)).toBeVisible();
    await expect(memberPage.getByRole('button', { name: t('checklist.item.add') })).toBeHidden();
    await expect(
      memberPage.getByRole('button', { name: t('checklist.reset.action') })
    ).toBeHidden();
    await getItemOptionsButton(memberPage, t, FORMWORK).click();
    await expect(memberPage.getByRole('dialog').getByRole('button')).toHaveText([
      t('media.sources.takePhoto'),
      t('media.sources.chooseFromGallery'),
    ]);
  });
});

test('an offline tick shows at once and is sent on reconnect', async ({
  room: { page, peer, owner, roomId },
  t,
}) => {
  await page.setAirplaneMode(true);
  await getChecklistItem(page, FORMWORK).click();
  await expect(getChecklistItem(page, FORMWORK)).toBeChecked();
  await expect(getChecklistItem(page, t('checklist.item.queued'))).toBeVisible();
  await expect(getVisibleText(page, t('checklist.offlineWithUnsent', { count: 1 }))).toBeVisible();

  await page.setAirplaneMode(false);
  await expect(getChecklistItem(page, t('checklist.item.queued'))).toBeHidden();
  expect((await getChecklist(peer, roomId)).items[1]?.doneBy).toBe(owner.user.id);
});

test('a tick queued before a reset does not tick the new run', async ({
  room: { page, peer, owner, roomId },
  t,
}) => {
  await page.setAirplaneMode(true);
  await getChecklistItem(page, FORMWORK).click();
  await postTick(peer, roomId, REBAR);
  await postChecklistReset(owner, roomId);
  await page.setAirplaneMode(false);

  const reason = getVisibleText(page, t('errors.codes.checklist_run_ended'));
  await expect(reason).toBeVisible();
  await expect(getProgress(page, t, 0)).toBeVisible();
  await pressButton(page, t('checklist.refusedTick.dismiss'));
  await expect(reason).toBeHidden();
});

test('unticking someone else’s tick asks first', async ({ room: { page, peer, roomId }, t }) => {
  await postTick(peer, roomId, REBAR);
  await expect(getProgress(page, t, 1)).toBeVisible();
  await getChecklistItem(page, REBAR).click();
  await pressButton(page, t('checklist.untick.confirm'));
  await expect(getProgress(page, t, 0)).toBeVisible();
});

test('dragging reorders the items without opening their options', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await dragItem(page, t, REBAR, PROPS);
  await page.mouse.up();
  await expect.poll(() => listItemTexts(peer, roomId)).toEqual([FORMWORK, PROPS, REBAR]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a row dropped exactly on the one above it takes its position', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await dragItem(page, t, PROPS, FORMWORK);
  await page.mouse.up();
  await expect.poll(() => listItemTexts(peer, roomId)).toEqual([REBAR, PROPS, FORMWORK]);
  const getOffset = async (text: string) => (await getChecklistItem(page, text).boundingBox())!.y;
  await expect
    .poll(async () => (await getOffset(PROPS)) - (await getOffset(FORMWORK)))
    .toBeLessThan(0);
});

test('a drag that fails offline is reverted', async ({ room: { page }, t }) => {
  const getRowOffset = async () =>
    (await getChecklistItem(page, REBAR).boundingBox())!.y -
    (await getChecklistItem(page, FORMWORK).boundingBox())!.y;
  await page.setAirplaneMode(true);
  await expect(getVisibleText(page, t('common.offline'))).toBeVisible();
  await dragItem(page, t, REBAR, PROPS);
  await page.mouse.up();
  await expect(page.getByRole('status')).toHaveText(t('errors.codes.network_unavailable'));
  await expect.poll(getRowOffset).toBeLessThan(0);
});

test('a long checklist mounts only the rows near the viewport', async ({
  room: { page, owner, roomId },
  t,
}) => {
  const texts = Array.from({ length: 97 }, (_, index) => `Bolt ${index + 1}`);
  await addChecklistItems(owner, roomId, texts);
  await expect(
    getVisibleText(page, t('checklist.progress', { doneCount: 0, total: 100 }))
  ).toBeVisible();

  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('Move up reorders without dragging', async ({ room: { page, peer, roomId }, t }) => {
  await runItemAction(page, t, PROPS, t('checklist.item.moveUp'));
  await expect.poll(() => listItemTexts(peer, roomId)).toEqual([REBAR, PROPS, FORMWORK]);
});

test('an admin adds several items in a row', async ({ room: { page }, t }) => {
  const field = getTextbox(page, t('checklist.item.label'));
  await pressButton(page, t('checklist.item.add'));
  await field.fill('Slump test');
  await pressButton(page, t('checklist.item.addAnother'));
  await expect(field).toBeEmpty();
  await field.fill('Cover slab');
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('checkbox')).toHaveText([
    REBAR,
    FORMWORK,
    PROPS,
    'Slump test',
    'Cover slab',
  ]);
});

test('a blank item is refused beside its field', async ({ room: { page }, t }) => {
  await pressButton(page, t('checklist.item.add'));
  await getTextbox(page, t('checklist.item.label')).fill('  ');
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('alert')).toHaveText(t('checklist.item.required'));
});

test('an admin edits an item', async ({ room: { page }, t }) => {
  await runItemAction(page, t, FORMWORK, t('checklist.item.edit'));
  await getTextbox(page, t('checklist.item.label')).fill('Oil formwork');
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('checkbox')).toHaveText([REBAR, 'Oil formwork', PROPS]);
});

test('an admin deletes an item', async ({ room: { page }, t }) => {
  await runItemAction(page, t, FORMWORK, t('checklist.delete.action'));
  await pressButton(page, t('common.delete'));
  await expect(page.getByRole('checkbox')).toHaveText([REBAR, PROPS]);
});

test('a reset unticks every item', async ({ room: { page, peer, roomId }, t }) => {
  await postTick(peer, roomId, REBAR);
  await pressButton(page, t('checklist.reset.action'));
  await pressButton(page, t('checklist.reset.confirm'));
  await expect(getProgress(page, t, 0)).toBeVisible();
});

test('a photo ticks its item and opens in the viewer', async ({ room: { page }, t }) => {
  await page.device.pickFiles(await createPhotos(page, 1), () =>
    runItemAction(page, t, FORMWORK, t('media.sources.chooseFromGallery'))
  );
  await expect(getChecklistItem(page, FORMWORK)).toBeChecked();
  await pressButton(page, t('checklist.item.photo', { text: FORMWORK }));
  await waitForImage(page.getByRole('img'));
  await expect(getVisibleText(page, FORMWORK)).toBeVisible();
});
