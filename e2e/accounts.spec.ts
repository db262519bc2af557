import {
  createAccount,
  fillCredentials,
  followVerificationLink,
  getHeading,
  getTextbox,
  linkPhone,
  newAccount,
  openMailLink,
  pressButton,
  requestSmsCode,
  signUp,
  submitNewPassword,
  verifyEmail,
} from './flows/signUp';
import { accounts, expect, test } from './support';

const [existingAccount] = accounts;

test('a new user signs up and sees their name in Settings', async ({ openApp, server, t }) => {
  const page = await openApp();

  await signUp(page, t, server, newAccount);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(newAccount.displayName)).toBeVisible();
  await expect(page.getByText('091 234 5678')).toBeVisible();
});

test(
  'a phone cannot be linked until the email is verified',
  { tag: '@acceptance' },
  async ({ openApp, server, t }) => {
    const page = await openApp();
    await createAccount(page, t, newAccount);
    await pressButton(page, t('auth.verifyEmail.skip'));

    await requestSmsCode(page, t, newAccount.phone);

    await expect(page.getByText(t('errors.codes.email_not_verified'))).toBeVisible();
    await expect(page.getByRole('button', { name: 'Resend email' })).toBeVisible();
    expect((await server.getInbox()).sms).toEqual([]);

    await followVerificationLink(page, (await server.waitForMail(newAccount.email)).link);
    await linkPhone(page, t, server, newAccount.phone);
  }
);

test('Resend mails a working link after 60 seconds', async ({ openApp, server, t }) => {
  const page = await openApp();
  await page.clock.install();
  await createAccount(page, t, newAccount);
  await expect(page.getByRole('button', { name: 'Resend email' })).toBeDisabled();
  await Promise.all([server.advanceClock(60), page.clock.fastForward(60_000)]);

  await pressButton(page, 'Resend email');

  await followVerificationLink(page, (await server.waitForMail(newAccount.email, 2)).link);
  await pressButton(page, t('auth.verifyEmail.verified'));
  await expect(getHeading(page, t('auth.linkPhone.title'))).toBeVisible();
});

test(
  'a number linked to another account is refused',
  { tag: '@acceptance' },
  async ({ openApp, server, t }) => {
    const page = await openApp();
    await createAccount(page, t, newAccount);
    await verifyEmail(page, t, server, newAccount.email);

    await requestSmsCode(page, t, existingAccount.phone);

    await expect(page.getByText(t('errors.codes.phone_taken'))).toBeVisible();
    await expect(getTextbox(page, 'Phone number')).toHaveValue(existingAccount.phone);
    await expect(page.getByRole('button', { name: 'Recover my account' })).toBeVisible();
  }
);

test('onboarding resumes at the unfinished step after a restart', async ({
  openApp,
  server,
  t,
}) => {
  const page = await openApp();

  await createAccount(page, t, newAccount);
  await page.reload();
  await expect(getHeading(page, 'Verify your email')).toBeVisible();

  await verifyEmail(page, t, server, newAccount.email);
  await page.reload();
  await expect(getHeading(page, 'Link your phone')).toBeVisible();

  await linkPhone(page, t, server, newAccount.phone);
  await page.reload();
  await expect(getHeading(page, 'Set up your profile')).toBeVisible();
});

test('a forgotten password is reset through the mailed page', async ({ openApp, server, t }) => {
  const { email } = existingAccount;
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await getTextbox(page, 'Email').fill(email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send reset link');

  const resetPage = await openMailLink(page, (await server.waitForMail(email)).link);
  await submitNewPassword(resetPage, newAccount.password);
  await resetPage.close();

  await pressButton(page, 'Go to sign in');
  await fillCredentials(page, t, { email, password: newAccount.password });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
});

test('the chosen theme survives a restart', async ({ openApp }) => {
  const page = await openApp({ account: existingAccount });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('button', { name: 'Theme, Dark' })).toBeVisible();

  await page.reload();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Theme, Dark' })).toBeVisible();
});

test('signing out returns to Welcome, also after a restart', async ({ openApp }) => {
  const page = await openApp({ account: existingAccount });
  await page.getByRole('tab', { name: 'Settings' }).click();

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});
