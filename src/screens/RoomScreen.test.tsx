import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createApiError, createMessage, createRoom } from '../../dev/testing/fixtures';
import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';

const SEND_ROUTE = 'POST /rooms/{roomId}/messages';
const READ_ROUTE = 'PUT /rooms/{roomId}/read-marker';
const refusingRoutes = { [SEND_ROUTE]: () => Promise.reject(createApiError('body_too_large')) };

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function sendMessage(text: string) {
  typeMessage(text);
  await pressButton('Send');
}

function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

// On real timers, FlashList reports its viewable rows at an arbitrary point outside `act`.
jest.useFakeTimers();

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('sends the trimmed text and clears the composer', async () => {
  const app = await renderRoom();

  await sendMessage('  ปูนมาแล้ว\n');

  await waitFor(() =>
    expect(app.backend.getRequests(SEND_ROUTE)).toMatchObject([{ body: { text: 'ปูนมาแล้ว' } }])
  );
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('blank text cannot be sent', async () => {
  await renderRoom();

  typeMessage(' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('text over the limit is explained and kept', async () => {
  await renderRoom();
  const text = '👷'.repeat(10_002);

  typeMessage(text);

  expect(screen.getByText('Too long by 2. A message holds 10,000 characters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('a message sent offline shows the clock', async () => {
  const app = await renderRoom();
  await app.setOnline(false);

  await sendMessage('On my way');

  expect(await screen.findByLabelText('Waiting to send')).toBeOnTheScreen();
});

test('Retry sends a refused message again', async () => {
  const app = await renderRoom({ routes: refusingRoutes });
  await sendMessage('On my way');
  await screen.findByText('Not sent. This is too large to send.');
  app.backend.setRoute(SEND_ROUTE, ({ body }) =>
    createMessage({ ...body, seq: 4, senderId: 'me' })
  );

  await pressButton('Retry');

  await waitFor(() => expect(app.backend.getRequests(SEND_ROUTE)).toHaveLength(2));
  expect(screen.queryByText(/^Not sent\./)).toBeNull();
});

test('Delete discards a refused message after confirmation', async () => {
  await renderRoom({ routes: refusingRoutes });
  await sendMessage('On my way');

  await pressButton('Delete');
  await screen.findByText('Delete this message?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);

  await waitFor(() => expect(screen.queryByText('On my way')).toBeNull());
});

test('the unread separator stays after the room is marked read', async () => {
  const app = await renderRoom({ rooms: [createRoom({ lastReadSeq: 1, unreadCount: 2 })] });

  await waitFor(() =>
    expect(app.backend.getRequests(READ_ROUTE)).toMatchObject([{ body: { seq: 3 } }])
  );
  expect(screen.getByRole('heading', { name: '2 unread' })).toBeOnTheScreen();
});

test('a message that arrives in the background is marked read only on return', async () => {
  const app = await renderRoom();
  await screen.findByText('Message 3');
  await setAppState('background');

  await app.receiveMessage('r1');
  await screen.findByText('Message 4');
  expect(app.backend.getRequests(READ_ROUTE)).toEqual([]);

  await setAppState('active');
  await waitFor(() => expect(app.backend.getRequests(READ_ROUTE)).toHaveLength(1));
});

test('a message that arrives under Room Info is marked read only on return', async () => {
  const app = await renderRoom();
  await pressButton('Chat info');

  await app.receiveMessage('r1');
  await screen.findByText('Message 4', { includeHiddenElements: true });
  expect(app.backend.getRequests(READ_ROUTE)).toEqual([]);

  await pressButton('Back');
  await waitFor(() => expect(app.backend.getRequests(READ_ROUTE)).toHaveLength(1));
});

test('removal replaces the messages and the composer with a notice', async () => {
  const app = await renderRoom();
  await screen.findByText('Message 3');

  await act(async () => app.backend.emit(app.backend.data.setMembership('r1')));

  expect(await screen.findByText('You’re no longer in this chat')).toBeVisible();
  expect(screen.queryByText('Message 3')).toBeNull();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
