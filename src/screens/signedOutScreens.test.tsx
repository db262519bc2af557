import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createUser } from '../../dev/testing/fixtures';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { RootNavigator } from '../navigation/RootNavigator';

type Options = Parameters<typeof renderWithApp>[1];

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function fillForm(buttonName: string, options: Options, password = 'ปูนมาถึงแล้ว') {
  const app = await renderWithApp(<RootNavigator />, { user: null, ...options });
  pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText('Email'), ' lek@example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  return app;
}

function refuseWith(...errorArguments: Parameters<typeof createApiError>) {
  return () => Promise.reject(createApiError(...errorArguments));
}

test('Welcome switches to Thai', async () => {
  await renderWithApp(<RootNavigator />, { user: null });

  fireEvent.press(screen.getByRole('radio', { name: 'ไทย' }));

  expect(await screen.findByRole('button', { name: 'สร้างบัญชี' })).toBeOnTheScreen();
});

test('Sign up refuses a short password without a request', async () => {
  const app = await fillForm('Create account', {}, 'short');

  pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(app.backend.getRequests('POST /auth/signup')).toEqual([]);
});

test('a double tap signs up once, with the trimmed email', async () => {
  const user = createUser({ emailVerified: false, phone: undefined, displayName: '' });
  const app = await fillForm('Create account', {
    routes: { 'POST /auth/signup': () => ({ token: 'token', user }), 'GET /me': () => user },
  });

  pressButton('Create account');
  pressButton('Create account');

  await screen.findByRole('heading', { name: 'Verify your email' });
  expect(app.backend.getRequests('POST /auth/signup')).toMatchObject([
    { body: { email: 'lek@example.com' } },
  ]);
});

test('a taken email offers to sign in with it', async () => {
  await fillForm('Create account', { routes: { 'POST /auth/signup': refuseWith('email_taken') } });
  pressButton('Create account');

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in with this email' }));

  await screen.findByRole('heading', { name: 'Welcome back' });
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(/lek@example.com/);
});

test('a field refused by the server shows its cause', async () => {
  const refusal = refuseWith('validation_failed', { fields: { email: 'email_invalid' } });
  await fillForm('Create account', { routes: { 'POST /auth/signup': refusal } });

  pressButton('Create account');

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
});

test('Sign in keeps its input when there is no connection', async () => {
  await fillForm('Sign in', { isOnline: false });

  pressButton('Sign in');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('ปูนมาถึงแล้ว');
});

test('Sign in can be submitted again after a failure', async () => {
  const app = await fillForm('Sign in', {
    routes: { 'POST /auth/login': refuseWith('internal_error') },
  });
  pressButton('Sign in');
  await screen.findByText(/Something went wrong/);
  app.backend.setRoute('POST /auth/login', () => ({ token: 'token', user: createUser() }));

  pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('the password can be revealed', async () => {
  await fillForm('Sign in', {});

  pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
