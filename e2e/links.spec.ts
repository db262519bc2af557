import { getVisibleText, openRoom, sendMessage } from './flows/chat';
import { answerDialog, createCrew, CREW_NAME } from './flows/messages';
import { accounts, expect, test } from './support';

const [lek, , pim] = accounts;

test(
  'a suspicious link typed without a scheme shows a warning and its reason',
  { tag: '@acceptance' },
  async ({ openApp, api, t }) => {
    await createCrew(api, lek, pim);
    const page = await openApp({ account: lek });
    await openRoom(page, CREW_NAME);

    await sendMessage(page, t, 'ดูที่example-bad.test/login ด่วน');

    await expect(
      page.getByRole('link', { name: 'example-bad.test/login', exact: true })
    ).toBeVisible();
    await expect(getVisibleText(page, t('links.suspicious'))).toBeVisible();
    await expect(getVisibleText(page, t('links.reasons.sensitive_path'))).toBeVisible();
  }
);

test('a suspicious link opens its screened URL only after a confirmation', async ({
  openApp,
  api,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, lek, pim);
  await sessions[1].sendMessage(roomId, 'example-bad.test/login');
  const page = await openApp({ account: lek });
  await openRoom(page, CREW_NAME);

  await page.getByRole('link').click();
  await answerDialog(page, t('links.confirmTitle'), t('common.cancel'));
  await page.getByRole('link').click();
  await answerDialog(page, t('links.confirmTitle'), t('links.openAnyway'));

  await expect.poll(page.device.getOpenedUrls).toEqual(['https://example-bad.test/login']);
});

test('an unknown link shows a note and opens at once', async ({ openApp, api, t }) => {
  const { roomId, sessions } = await createCrew(api, lek, pim);
  await sessions[1].sendMessage(roomId, 'rebar-supply.test/prices');
  const page = await openApp({ account: lek });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, t('links.unknown'))).toBeVisible();

  await page.getByRole('link').click();

  await expect.poll(page.device.getOpenedUrls).toEqual(['https://rebar-supply.test/prices']);
});
