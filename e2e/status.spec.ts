import { getChatRow, getVisibleText, openRoom, openTab } from './flows/chat';
import { accounts, expect, test } from './support';

const [lek, somchai] = accounts;

test('a status chosen in Settings shows live on the device of a workmate', async ({
  openApp,
  t,
}) => {
  const page = await openApp({ account: somchai });
  const workmateApp = await openApp({ account: lek });
  await expect(getChatRow(workmateApp, somchai.displayName)).toBeVisible();
  await openTab(page, t('common.tabs.settings'));

  await page.getByRole('radio', { name: t('status.options.on_call') }).click();

  await expect(getChatRow(workmateApp, somchai.displayName)).toHaveAccessibleName(/On a call$/);
  await openRoom(workmateApp, somchai.displayName);
  await expect(getVisibleText(workmateApp, 'On a call')).toBeVisible();
});
