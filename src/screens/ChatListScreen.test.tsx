import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createApiError,
  createMessage,
  createMessages,
  createRoom,
} from '../../dev/testing/fixtures';
import { pressButton, renderChatApp } from '../../dev/testing/renderChatApp';
import { draftChanged } from '../state/draftsSlice';

const emptyDirectRoom = createRoom({ type: 'direct', peerId: 'u2' });

test('a row gives the unread count, the mute state and the last message', async () => {
  await renderChatApp({
    rooms: [createRoom({ unreadCount: 2, muted: true })],
    messages: { r1: createMessages(2) },
  });

  expect(
    await screen.findByRole('button', { name: /^Tower B, 2 unread, Muted, Lek: Message 2/ })
  ).toBeVisible();
});

test('a system message is previewed as a sentence', async () => {
  const lastMessage = createMessage({ kind: 'system', system: { code: 'member_left' } });
  await renderChatApp({ rooms: [createRoom({ lastMessage })] });

  expect(await screen.findByText('Lek left the group')).toBeVisible();
});

test('an empty direct room is not listed', async () => {
  await renderChatApp({ rooms: [emptyDirectRoom] });

  expect(await screen.findByText('No chats yet')).toBeVisible();
});

test('an empty direct room is listed once it has a draft', async () => {
  const app = await renderChatApp({ rooms: [emptyDirectRoom] });

  await act(async () =>
    app.services.store.dispatch(draftChanged({ roomId: 'r1', text: 'Gate\n4' }))
  );

  expect(await screen.findByRole('button', { name: /^Lek, Draft: Gate 4/ })).toBeVisible();
});

test('search keeps only the rooms whose name matches', async () => {
  await renderChatApp({ rooms: [createRoom(), createRoom({ id: 'r2', name: 'Safety team' })] });
  await screen.findByText('Tower B');

  fireEvent.changeText(screen.getByLabelText('Search all chats'), 'SAFE');

  expect(screen.getByText('Safety team')).toBeVisible();
  expect(screen.queryByText('Tower B')).toBeNull();
});

test('Retry loads the list after a failure', async () => {
  const app = await renderChatApp({
    routes: { 'GET /rooms': () => Promise.reject(createApiError('internal_error')) },
  });
  await screen.findByText('Something went wrong on our side. Please try again.');
  app.backend.setRoute('GET /rooms', () => ({ rooms: [createRoom()], userSeq: 0 }));

  await pressButton('Retry');

  expect(await screen.findByText('Tower B')).toBeVisible();
});
