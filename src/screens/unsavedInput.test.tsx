import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMessage, createNotification, createRoom } from '../../dev/testing/fixtures';
import { pressButton, renderChatApp, renderRoom } from '../../dev/testing/renderChatApp';
import { flushUpdates } from '../../dev/testing/renderWithApp';

// On real timers, lists and animations update at an arbitrary point outside `act`.
jest.useFakeTimers();

const DISCARD_TITLE = 'Discard your changes?';

async function fillGroupForm() {
  await pressButton('New chat');
  await pressButton('New group');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Lek' }));
  await pressButton('Next');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Night shift');
}

async function openQueuedMessageSheet() {
  const app = await renderRoom();
  await app.setOnline(false);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Gate 4');
  await pressButton('Send');
  fireEvent(await screen.findByText('Gate 4'), 'longPress');
  return app;
}

async function replyDuringEdit() {
  await renderRoom({
    rooms: [createRoom({ lastReadSeq: 2 })],
    messages: {
      r1: [createMessage({ senderId: 'me', text: 'Gate 2' }), createMessage({ seq: 2 })],
    },
  });
  fireEvent(await screen.findByText('Gate 2'), 'longPress');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Gate 2'), 'Gate 4');
  fireEvent(screen.getByText('Message 2'), 'longPress');
  await pressButton('Reply');
}

test('Back during a pending save asks first', async () => {
  const app = await renderChatApp({ routes: { 'POST /rooms': () => new Promise(() => {}) } });
  await fillGroupForm();
  await pressButton('Create group');
  await waitFor(() => expect(app.backend.getRequests('POST /rooms')).toHaveLength(1));

  await pressButton('Back');

  expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('a successful save leaves the form without asking', async () => {
  const room = createRoom({ name: 'Night shift' });
  await renderChatApp({ rooms: [room], routes: { 'POST /rooms': () => room } });
  await fillGroupForm();

  await pressButton('Create group');

  expect(await screen.findByLabelText('Message')).toBeVisible();
  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
});

test('a notification opens its room above a form, which keeps its input', async () => {
  const app = await renderChatApp({ rooms: [createRoom()] });
  await fillGroupForm();
  const { kind, roomId, messageId, seq } = createNotification();

  await act(() =>
    app.nativeModules.notifications.respond('open', { tag: 'r1', kind, roomId, messageId, seq })
  );
  await screen.findByLabelText('Message');
  await pressButton('Back');

  expect(await screen.findByDisplayValue('Night shift')).toBeVisible();
  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
});

test('Back from the preview of a photo without a caption asks first', async () => {
  const app = await renderRoom();
  app.nativeModules.mediaPicker.selection.push({
    uri: 'file:///slab.jpg',
    name: 'slab.jpg',
    mime: 'image/jpeg',
    bytes: 1000,
    kind: 'image',
  });
  await pressButton('Attach');
  await pressButton('File');
  await screen.findByText(/^Send to/);

  await pressButton('Back');

  expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('a queued message can be copied', async () => {
  const app = await openQueuedMessageSheet();

  await pressButton('Copy');

  await waitFor(() => expect(app.nativeModules.clipboard.text).toBe('Gate 4'));
});

test('a queued message can be deleted', async () => {
  await openQueuedMessageSheet();

  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await flushUpdates();

  await waitFor(() => expect(screen.queryByText('Gate 4')).toBeNull());
});

test('cancelling the question of Reply during an edit keeps the edited text', async () => {
  await replyDuringEdit();

  await pressButton('Cancel');

  expect(await screen.findByDisplayValue('Gate 4')).toBeOnTheScreen();
});

test('confirming the question of Reply during an edit discards the edited text', async () => {
  await replyDuringEdit();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard edit' }));
  await flushUpdates();

  await waitFor(() => expect(screen.queryByDisplayValue('Gate 4')).toBeNull());
});

test('a forward to the room keeps its draft important', async () => {
  const app = await renderRoom();
  await app.setOnline(false);
  await pressButton('Attach');
  await pressButton('Important');
  await screen.findByText('Important message');
  fireEvent(screen.getByText('Message 1'), 'longPress');
  await pressButton('Forward');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Tower B/ }));

  await pressButton(/^Send/);
  await screen.findByLabelText('Waiting to send');

  expect(screen.getByText('Important message')).toBeVisible();
});
