import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createUser } from '../../dev/testing/fixtures';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { RootNavigator } from '../navigation/RootNavigator';

const verifiedUser = createUser({
  phone: undefined,
  displayName: '',
  createdAt: '2020-01-01T00:00:00Z',
});
const unverifiedUser = { ...verifiedUser, emailVerified: false };
const userWithPhone = { ...verifiedUser, phone: '+66812345678', version: verifiedUser.version + 1 };

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openSmsCodeScreen(confirmPhoneLink: () => unknown) {
  const app = await renderWithApp(<RootNavigator />, {
    user: verifiedUser,
    routes: {
      'POST /auth/phone/start': () => ({ phone: '+66812345678' }),
      'POST /auth/phone/confirm': confirmPhoneLink,
    },
  });
  fireEvent.changeText(screen.getByLabelText('Phone number'), '๐๘๑-๒๓๔-๕๖๗๘');
  pressButton('Send code');
  return { backend: app.backend, codeInput: await screen.findByLabelText('6-digit code') };
}

test.each([
  ['Verify your email', unverifiedUser],
  ['Link your phone', verifiedUser],
  ['Set up your profile', userWithPhone],
])('onboarding opens on "%s"', async (name, user) => {
  await renderWithApp(<RootNavigator />, { user });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('Verify Email says when the link has not been opened yet', async () => {
  await renderWithApp(<RootNavigator />, { user: unverifiedUser });

  pressButton('I’ve verified');

  expect(await screen.findByText(/isn’t verified yet/)).toBeOnTheScreen();
});

test('Resend is disabled for 60 seconds after it sends', async () => {
  await renderWithApp(<RootNavigator />, {
    user: unverifiedUser,
    routes: { 'POST /auth/resend': () => undefined },
  });

  pressButton('Resend email');

  expect(await screen.findByRole('button', { name: 'Resend email (60 s)' })).toBeDisabled();
});

test('Resend counts down the delay that the server asks for', async () => {
  const refusal = createApiError('rate_limited', { retryAfterSeconds: 17 });
  await renderWithApp(<RootNavigator />, {
    user: unverifiedUser,
    routes: { 'POST /auth/resend': () => Promise.reject(refusal) },
  });

  pressButton('Resend email');

  expect(await screen.findByRole('button', { name: 'Resend email (17 s)' })).toBeDisabled();
});

test('a pasted code in Thai digits is confirmed without a tap', async () => {
  const { backend, codeInput } = await openSmsCodeScreen(() => userWithPhone);

  fireEvent.changeText(codeInput, '๑๒๓ ๔๕๖');

  await screen.findByRole('heading', { name: 'Set up your profile' });
  expect(backend.getRequests('POST /auth/phone/confirm')).toMatchObject([
    { body: { code: '123456' } },
  ]);
});

test('typing past a wrong code uses no further attempt', async () => {
  const { backend, codeInput } = await openSmsCodeScreen(() =>
    Promise.reject(createApiError('sms_code_invalid'))
  );
  fireEvent.changeText(codeInput, '123456');
  await screen.findByText(/That code is wrong/);

  fireEvent.changeText(codeInput, '1234567');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(backend.getRequests('POST /auth/phone/confirm')).toHaveLength(1);
});

test('returning with the same number reuses the code already sent', async () => {
  const { backend } = await openSmsCodeScreen(() => userWithPhone);
  pressButton('Change number');

  pressButton('Send code');

  await screen.findByLabelText('6-digit code');
  expect(backend.getRequests('POST /auth/phone/start')).toHaveLength(1);
});
