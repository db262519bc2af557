import {
  chooseOption,
  confirmDialog,
  fillHandover,
  getLogEntry,
  JOB_TITLE,
  openCardForm,
  postHandover,
  postStep,
  removeMember,
} from './flows/cards';
import { getQueuedIcons, getVisibleText, openRoom, restartOnceStored } from './flows/chat';
import { createPhotos, getTile, uploadFile, waitForImage } from './flows/media';
import { createCrew, CREW_NAME } from './flows/messages';
import { getTextbox, pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [supervisor, worker, engineer] = accounts;

test('the sender sees why a handover was declined', async ({ api, openApp, t }) => {
  const { roomId, sessions } = await createCrew(api, supervisor, worker);
  await postHandover(sessions[0], roomId, sessions[1]);
  const [page, workerPage] = await Promise.all([
    openApp({ account: supervisor }),
    openApp({ account: worker }),
  ]);
  await Promise.all([openRoom(page, CREW_NAME), openRoom(workerPage, CREW_NAME)]);

  await pressButton(workerPage, t('handovers.actions.decline'));
  await getTextbox(workerPage, t('handovers.decline.note')).fill('On level 9 until 18:00');
  await pressButton(workerPage, t('handovers.actions.decline'));

  await expect(getLogEntry(page, `${worker.displayName} declined`)).toContainText('On level 9');
});

test('a reassignment joins the history of a declined handover', async ({ api, openApp, t }) => {
  const { roomId, sessions } = await createCrew(api, supervisor, worker, engineer);
  const { id } = await postHandover(sessions[0], roomId, sessions[1]);
  await postStep(sessions[1], id, { action: 'decline', note: 'On level 9' });
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);

  await pressButton(page, t('handovers.actions.reassign'));
  await page.getByRole('radio', { name: engineer.displayName }).click();
  await confirmDialog(page, t('handovers.reassignment.confirm'));
  await pressButton(page, t('handovers.showHistory', { stepCount: 3 }));

  await expect(page.getByRole('listitem')).toContainText([
    `You handed it to ${worker.displayName}`,
    `${worker.displayName} declined`,
    `You reassigned it to ${engineer.displayName}`,
  ]);
  await expect
    .poll(
      async () =>
        (await sessions[2].listMessages(roomId)).find(message => message.id === id)?.handover
          ?.assigneeId
    )
    .toBe(sessions[2].user.id);
});

test('a cleared form is empty and has nothing more to clear', async ({ api, openApp, t }) => {
  await createCrew(api, supervisor, worker);
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);
  await openCardForm(page, t, 'handover');
  await getTextbox(page, t('handovers.form.title')).fill(JOB_TITLE);

  await pressButton(page, t('cards.form.clear'));
  await confirmDialog(page, t('cards.form.clear'));

  await expect(getTextbox(page, t('handovers.form.title'))).toBeEmpty();
  await expect(page.getByRole('button', { name: t('cards.form.clear') })).toBeHidden();
});

test('the sender cancels a handover', async ({ api, openApp, t }) => {
  const { roomId, sessions } = await createCrew(api, supervisor, worker);
  await postHandover(sessions[0], roomId, sessions[1]);
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);

  await pressButton(page, t('handovers.actions.cancel'));
  await confirmDialog(page, t('handovers.cancellation.confirm'));

  await expect(getVisibleText(page, t('cards.states.cancelled'))).toBeVisible();
});

test('a photo of a handover opens in the viewer', async ({ api, openApp, server, t }) => {
  const { roomId, sessions } = await createCrew(api, supervisor, worker);
  const page = await openApp({ account: worker });
  const uploads = await Promise.all(
    (await createPhotos(page, 2)).map(photo => uploadFile(server, sessions[0], photo))
  );
  await postHandover(sessions[0], roomId, sessions[1], {
    attachmentIds: uploads.map(({ id }) => id),
  });
  await openRoom(page, CREW_NAME);

  await getTile(page, t, { position: 2, total: 2 }).click();

  await expect(getVisibleText(page, t('media.position', { position: 2, total: 2 }))).toBeVisible();
});

test('a refused handover is edited and sent to someone else with its photo', async ({
  api,
  openApp,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, supervisor, worker, engineer);
  const page = await openApp({ account: supervisor, allowedErrors: [/status of 4\d\d/] });
  await openRoom(page, CREW_NAME);
  await openCardForm(page, t, 'handover');
  await fillHandover(page, t, worker.displayName);
  await page.device.pickFiles(await createPhotos(page, 1), () =>
    pressButton(page, t('media.sources.gallery'))
  );
  await expect(getVisibleText(page, '1/10')).toBeVisible();
  await removeMember(sessions[0], roomId, sessions[1]);
  await pressButton(page, t('handovers.form.submit'));

  await pressButton(page, t('cards.edit'));
  await chooseOption(page, t('handovers.form.assignee'), engineer.displayName);
  await pressButton(page, t('handovers.form.submit'));

  await waitForImage(getTile(page, t));
  await expect(getVisibleText(page, JOB_TITLE)).toHaveCount(1);
  await expect(getVisibleText(page, engineer.displayName)).toBeVisible();
});

test.describe('the form', () => {
  test.beforeEach(({ api }) => createCrew(api, supervisor, worker));

  test('keeps its text and photos across a restart', async ({ openApp, t }) => {
    const page = await openApp({ account: supervisor });
    await openRoom(page, CREW_NAME);
    await openCardForm(page, t, 'handover');
    await fillHandover(page, t, worker.displayName);
    await page.device.pickFiles(await createPhotos(page, 1), () =>
      pressButton(page, t('media.sources.gallery'))
    );

    await restartOnceStored(page, 'staging/draft-');
    await openRoom(page, CREW_NAME);
    await openCardForm(page, t, 'handover');
    await pressButton(page, t('handovers.form.submit'));

    await waitForImage(getTile(page, t));
    await expect(getVisibleText(page, JOB_TITLE)).toBeVisible();
  });

  test('queues its handover offline and is empty afterwards', async ({ openApp, t }) => {
    const page = await openApp({ account: supervisor });
    await openRoom(page, CREW_NAME);
    await openCardForm(page, t, 'handover');
    await fillHandover(page, t, worker.displayName);
    await page.setAirplaneMode(true);

    await pressButton(page, t('handovers.form.submit'));

    await expect(getQueuedIcons(page, t)).toHaveCount(1);
    await openCardForm(page, t, 'handover');
    await expect(getTextbox(page, t('handovers.form.title'))).toHaveValue('');
  });
});
