import { fireEvent, screen } from '@testing-library/react-native';

import { createRoom } from '../../dev/testing/fixtures';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { RootNavigator } from '../navigation/RootNavigator';

// Sheets and dialogs animate on timers, which must not fire between the steps of a test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeNewName(name: string) {
  await pressButton('Settings');
  await pressButton('Edit name');
  fireEvent.changeText(await screen.findByLabelText('Your name'), name);
}

test('a saved name is shown in Settings', async () => {
  await renderWithApp(<RootNavigator />);
  await typeNewName(' เอกชัย ');

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.getByText('เอกชัย')).toBeOnTheScreen();
});

test('leaving with an unsaved name asks first', async () => {
  await renderWithApp(<RootNavigator />);
  await typeNewName('เอกชัย');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('choosing Thai translates the screen', async () => {
  await renderWithApp(<RootNavigator />);
  await pressButton('Settings');
  await pressButton('Language, English');

  fireEvent.press(await screen.findByRole('radio', { name: 'ไทย' }));

  expect(await screen.findByRole('heading', { name: 'การตั้งค่า' })).toBeOnTheScreen();
});

test('signing out warns about an unsent message', async () => {
  const app = await renderWithApp(<RootNavigator />, {
    rooms: [createRoom({ id: 'r1', name: 'Tower B' })],
  });
  await pressButton(/Tower B/);
  await app.setOnline(false);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Heading down now');
  await pressButton('Send');
  await pressButton('Back');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/1 message hasn’t been sent/)).toBeOnTheScreen();
});
