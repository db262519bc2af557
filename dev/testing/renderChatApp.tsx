import '@shopify/flash-list/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { RootNavigator } from '../../src/navigation/RootNavigator';
import { createMessages, createProfile, createRoom } from './fixtures';
import { renderWithApp } from './renderWithApp';
import type { TestAppOptions } from './startTestApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Renders the signed-in app in the foreground, on the chat list. Lek (`u2`) is a contact. */
export function renderChatApp(options: TestAppOptions = {}) {
  AppState.currentState = 'active';
  return renderWithApp(<RootNavigator />, { contacts: [createProfile()], ...options });
}

/** Opens the group "Tower B" (`r1`), which by default holds three read messages from Lek. */
export async function renderRoom(options: TestAppOptions = {}) {
  const app = await renderChatApp({
    rooms: [createRoom({ lastReadSeq: 3 })],
    messages: { r1: createMessages(3) },
    ...options,
  });
  await pressButton(/^Tower B/);
  await screen.findByLabelText('Message');
  return app;
}
