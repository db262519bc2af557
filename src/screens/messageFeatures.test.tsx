import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createApiError,
  createMessage,
  createProfile,
  createRoom,
} from '../../dev/testing/fixtures';
import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';
import type { TestAppOptions } from '../../dev/testing/startTestApp';
import type { Message } from '../api/types';
import { createMessagePreview } from '../cache/messagePreview';

const EDIT_ROUTE = 'PATCH /messages/{messageId}';
const refusingRoutes = { [EDIT_ROUTE]: () => Promise.reject(createApiError('body_too_large')) };

// On real timers, FlashList reports its viewable rows at an arbitrary point outside `act`.
jest.useFakeTimers();

function renderOwnMessage(overrides: Partial<Message> = {}, options: TestAppOptions = {}) {
  const message = createMessage({ senderId: 'me', text: 'Gate 2', ...overrides });
  return renderRoom({
    rooms: [createRoom({ lastReadSeq: 1 })],
    messages: { r1: [message] },
    ...options,
  });
}

async function openActions() {
  fireEvent(await screen.findByText('Gate 2'), 'longPress');
}

async function typeEdit(text: string) {
  await openActions();
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Gate 2'), text);
}

test('cancelling an edit restores the draft', async () => {
  await renderOwnMessage();
  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');
  await typeEdit('Gate 4');

  await pressButton('Cancel editing');

  expect(await screen.findByDisplayValue('On my way')).toBeVisible();
});

test('an edit moves the existing mention with its text', async () => {
  const app = await renderOwnMessage({
    text: '@Lek go',
    mentions: [{ userId: 'u2', start: 0, length: 4 }],
  });
  fireEvent(await screen.findByRole('link', { name: '@Lek' }), 'longPress');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('@Lek go'), 'Now @Lek go');

  await pressButton('Save edit');

  await waitFor(() =>
    expect(app.backend.getRequests(EDIT_ROUTE)).toMatchObject([
      { body: { mentions: [{ userId: 'u2', start: 4, length: 4 }] } },
    ])
  );
});

test('a blank edit cannot be saved', async () => {
  await renderOwnMessage();

  await typeEdit('  ');

  expect(await screen.findByRole('button', { name: 'Save edit' })).toBeDisabled();
});

test('an edit saved offline shows its text with the clock', async () => {
  const app = await renderOwnMessage();
  await app.setOnline(false);
  await typeEdit('Gate 4');

  await pressButton('Save edit');

  expect(await screen.findByLabelText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('Gate 4')).toBeOnTheScreen();
});

test('a refused edit keeps its text beside the original, with the cause', async () => {
  await renderOwnMessage({}, { routes: refusingRoutes });
  await typeEdit('Gate 4');

  await pressButton('Save edit');

  expect(await screen.findByText('Edit not saved. This is too large to send.')).toBeOnTheScreen();
  expect(screen.getByText('Gate 4')).toBeOnTheScreen();
  expect(screen.getByText('Gate 2')).toBeOnTheScreen();
});

test('discarding a refused edit removes its text', async () => {
  await renderOwnMessage({}, { routes: refusingRoutes });
  await typeEdit('Gate 4');
  await pressButton('Save edit');

  await pressButton('Discard edit');

  await waitFor(() => expect(screen.queryByText('Gate 4')).toBeNull());
});

test('choosing the present reaction removes it', async () => {
  const app = await renderOwnMessage({ reactions: [{ type: 'like', userIds: ['u2', 'me'] }] });
  await app.setOnline(false);
  await openActions();

  fireEvent.press(await screen.findByRole('radio', { name: 'Like', checked: true }));

  expect(await screen.findByRole('button', { name: 'Like: 1' })).toBeOnTheScreen();
});

test('several typing members are counted', async () => {
  const app = await renderRoom();
  const users = [createProfile(), createProfile({ id: 'u3', displayName: 'Pim' })];

  await act(async () => app.backend.emitEvent('typing:update', { roomId: 'r1', users }));

  expect(await screen.findByText('2 people are typing…')).toBeVisible();
});

test('the pin bar hides the text of a blocked user', async () => {
  const pinnedMessage = createMessagePreview(createMessage());

  await renderRoom({ rooms: [createRoom({ pinnedMessage })], blocked: [createProfile()] });

  expect(await screen.findByRole('button', { name: /^Pinned: .*blocked/i })).toBeVisible();
});
