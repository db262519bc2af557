import { getVisibleText, lookUpContact, openTab } from './flows/chat';
import { pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [lek, somchai, pim] = accounts;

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

test('a list can shrink before its rows report a resize', async ({ openApp, t }) => {
  const page = await openApp({ account: lek });
  await openTab(page, t('common.tabs.contacts'));
  await expect(page.getByRole('button', { name: pim.displayName, exact: true })).toBeVisible();

  // A new observer's callback runs after that of the resized row, and before the timer that
  // delivers the row's layout. An exception in that timer fails the test as a page error.
  await page.getByRole('searchbox').evaluate(
    (input, query) =>
      new Promise<void>(resolve => {
        const row = document.querySelector(`[aria-label="${query}"]`) as HTMLElement;
        row.style.height = '100px';
        input.focus();
        const observer = new ResizeObserver(() => {
          observer.disconnect();
          setTimeout(resolve);
          document.execCommand('insertText', false, query);
        });
        observer.observe(row);
      }),
    pim.displayName
  );

  await expect(page.getByRole('button', { name: somchai.displayName, exact: true })).toBeHidden();
});
