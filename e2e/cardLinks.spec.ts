import { clearSeededTasks, postApproval, postHandover } from './flows/cards';
import { getVisibleText, openRoom, openTab } from './flows/chat';
import { answerDialog, createCrew, CREW_NAME } from './flows/messages';
import { accounts, expect, test } from './support';

const [supervisor, worker] = accounts;

test('a suspicious link in a handover opens only after a confirmation', async ({
  api,
  openApp,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, supervisor, worker);
  await postHandover(sessions[0], roomId, sessions[1], { details: 'ดูที่example-bad.test/login ด่วน' });
  const page = await openApp({ account: worker });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, t('links.suspicious'))).toBeVisible();

  await page.getByRole('link', { name: 'example-bad.test/login', exact: true }).click();
  await answerDialog(page, t('links.confirmTitle'), t('links.openAnyway'));

  await expect.poll(page.device.getOpenedUrls).toEqual(['https://example-bad.test/login']);
});

test('a link in an approval request opens from Tasks', async ({ api, openApp, t }) => {
  await clearSeededTasks(api, worker);
  const { roomId, sessions } = await createCrew(api, supervisor, worker);
  await postApproval(sessions[0], roomId, [sessions[1]], { description: 'See rebar.test/prices' });
  const page = await openApp({ account: worker });
  await openTab(page, t('common.tabs.tasks'));

  await page.getByRole('link', { name: 'rebar.test/prices', exact: true }).click();

  await expect.poll(page.device.getOpenedUrls).toEqual(['https://rebar.test/prices']);
});
