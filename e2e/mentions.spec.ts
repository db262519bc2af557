import { getChatRow, getComposer, getVisibleText, goBack, openRoom, openTab } from './flows/chat';
import { createCrew, CREW_NAME, listPushes, postMention, typeMention } from './flows/messages';
import { getHeading, pressButton } from './flows/signUp';
import { accounts, expect, getResponseData, test } from './support';

const [lek, somchai, pim] = accounts;

test(
  'a member who muted the group receives a push for a mention',
  { tag: '@acceptance' },
  async ({ openApp, api, server, t }) => {
    const { roomId, sessions } = await createCrew(api, lek, pim);
    const [sender, mutedMember] = sessions;
    const mutedApp = await openApp({ account: pim });
    await openRoom(mutedApp, CREW_NAME);
    await pressButton(mutedApp, t('chat.room.info'));
    await mutedApp.getByRole('switch').first().click();
    await goBack(mutedApp, t);
    await goBack(mutedApp, t);
    await expect(getChatRow(mutedApp, CREW_NAME)).toHaveAccessibleName(/Muted/);
    await sender.sendMessage(roomId, 'Lunch is here');
    const page = await openApp({ account: lek });
    await openRoom(page, CREW_NAME);

    await typeMention(page, t, pim.displayName);
    await getComposer(page, t).pressSequentially('rebar is ready');
    await pressButton(page, t('chat.composer.send'));

    const notification = await mutedApp.device.waitForNotification({ kind: 'mention' });
    expect(notification.body).toContain('@Pim Wattana rebar is ready');
    expect(await listPushes(server, mutedMember, 'mention')).toMatchObject([{ bypassMute: true }]);
    expect(await listPushes(server, mutedMember, 'message')).toEqual([]);
    await expect(getChatRow(mutedApp, CREW_NAME)).toHaveAccessibleName(/You were mentioned/);
  }
);

test(
  'an old mention shows the new name of a renamed user',
  { tag: '@acceptance' },
  async ({ openApp, api }) => {
    const { roomId, sessions } = await createCrew(api, lek, pim);
    const [sender, mentioned] = sessions;
    await postMention(sender, roomId, mentioned, 'rebar is ready');
    const page = await openApp({ account: lek });
    await openRoom(page, CREW_NAME);
    await expect(getVisibleText(page, '@Pim Wattana rebar is ready')).toBeVisible();

    await getResponseData(mentioned.client.PATCH('/me', { body: { displayName: 'หัวหน้าพิม' } }));

    await expect(getVisibleText(page, '@หัวหน้าพิม rebar is ready')).toBeVisible();
  }
);

test('a mention keeps its range when text is typed before it', async ({ openApp, api, t }) => {
  const { roomId, sessions } = await createCrew(api, lek, pim);
  const [sender, mentioned] = sessions;
  const page = await openApp({ account: lek });
  await openRoom(page, CREW_NAME);
  await typeMention(page, t, pim.displayName);

  await getComposer(page, t).press('Home');
  await page.keyboard.insertText(' 👷 ดู ');
  await pressButton(page, t('chat.composer.send'));

  await expect
    .poll(async () => (await sender.listMessages(roomId)).at(-1))
    .toMatchObject({
      text: '👷 ดู @Pim Wattana',
      mentions: [{ userId: mentioned.user.id, start: 6, length: 12 }],
    });
});

test('tapping a mention opens the chat with that person and adds the contact', async ({
  openApp,
  api,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, somchai, lek, pim);
  const [sender, reader, mentioned] = sessions;
  const path = { userId: mentioned.user.id };
  await getResponseData(reader.client.DELETE('/contacts/{userId}', { params: { path } }));
  await postMention(sender, roomId, mentioned, 'has the permit');
  const page = await openApp({ account: lek });
  await openRoom(page, CREW_NAME);

  await page.getByRole('link', { name: '@Pim Wattana' }).click();

  await expect(getHeading(page, pim.displayName)).toBeVisible();
  await goBack(page, t);
  await openTab(page, t('common.tabs.contacts'));
  await expect(page.getByRole('button', { name: pim.displayName, exact: true })).toBeVisible();
});

test('a mention sent while the device has no signal notifies it on reconnect', async ({
  openApp,
  api,
}) => {
  const { roomId, sessions } = await createCrew(api, lek, pim);
  const [sender, mentioned] = sessions;
  const page = await openApp({ account: pim });
  await expect(getChatRow(page, CREW_NAME)).toBeVisible();
  await page.setAirplaneMode(true);
  const message = await postMention(sender, roomId, mentioned, 'come to gate 4');

  await page.setAirplaneMode(false);

  const notification = await page.device.waitForNotification({ kind: 'mention', roomId });
  expect(notification.messageId).toBe(message.id);
});
