import { getVisibleText, lookUpContact, openTab } from './flows/chat';
import { pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [lek, , pim] = accounts;

test('a removed contact leaves the list', async ({ openApp, t }) => {
  const page = await openApp({ account: lek });
  await openTab(page, t('common.tabs.contacts'));

  await pressButton(page, pim.displayName);
  await pressButton(page, t('contacts.profile.remove'));
  await pressButton(page, t('contacts.profile.removeConfirm'));

  await expect(getVisibleText(page, t('contacts.profile.removeMessage'))).toBeHidden();
  await expect(page.getByRole('button', { name: pim.displayName, exact: true })).toBeHidden();
});

test('looking up one’s own number is explained', async ({ openApp, t }) => {
  const page = await openApp({ account: lek });

  await lookUpContact(page, t, lek.phone);

  await expect(getVisibleText(page, t('errors.codes.user_is_self'))).toBeVisible();
});
