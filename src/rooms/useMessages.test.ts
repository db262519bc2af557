import { act } from '@testing-library/react-native';

import { createDeferred } from '../../dev/testing/async';
import { createApiError, createMessages, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import type { TestAppOptions } from '../../dev/testing/startTestApp';
import { useOutbox } from '../outbox/useOutbox';
import { useMessages } from './useMessages';

const SEND_ROUTE = 'POST /rooms/{roomId}/messages';

jest.useFakeTimers();

async function renderRoom(options: TestAppOptions = {}) {
  /** The number of bubbles with the text `sent` in each render. */
  const bubbleCounts: number[] = [];
  const app = await renderHookWithApp(
    () => {
      const messages = useMessages('r1');
      const bubbles = [...(messages.data ?? []), ...messages.queuedMessages];
      bubbleCounts.push(bubbles.filter(({ text }) => text === 'sent').length);
      return { ...messages, ...useOutbox() };
    },
    { rooms: [createRoom()], ...options }
  );
  await flushUpdates();

  async function sendMessage() {
    bubbleCounts.length = 0;
    act(() => app.result.current.sendMessage('r1', 'sent'));
    await flushUpdates();
  }
  return { ...app, bubbleCounts, sendMessage };
}

test('a bubble shows once throughout when the event precedes the response', async () => {
  const response = createDeferred<unknown>();
  const { backend, result, bubbleCounts, sendMessage } = await renderRoom({
    routes: { [SEND_ROUTE]: () => response.promise },
  });
  await sendMessage();
  const clientMessageId = result.current.queuedMessages[0]?.id;
  const change = backend.data.addMessage('r1', { senderId: 'me', clientMessageId, text: 'sent' });

  backend.emit(change);
  await flushUpdates();
  response.resolve(change.message);
  await flushUpdates();

  expect(new Set(bubbleCounts)).toEqual(new Set([1]));
  expect(result.current.queuedMessages).toEqual([]);
});

test('a bubble shows once throughout when the response precedes the event', async () => {
  const { backend, result, bubbleCounts, sendMessage } = await renderRoom();
  await sendMessage();

  backend.data.roomChanges.forEach(backend.emit);
  await flushUpdates();

  expect(new Set(bubbleCounts)).toEqual(new Set([1]));
  expect(result.current.queuedMessages).toEqual([]);
});

test('a sent bubble stays while earlier changes are still missing', async () => {
  const { backend, result, bubbleCounts, sendMessage } = await renderRoom({
    routes: { 'GET /rooms/{roomId}/changes': () => createDeferred().promise },
  });
  backend.data.addMessage('r1');

  await sendMessage();

  expect(new Set(bubbleCounts)).toEqual(new Set([1]));
  expect(result.current.queuedMessages).toEqual([]);
});

test('older pages load until the first message', async () => {
  const { result } = await renderRoom({ messages: { r1: createMessages(70) } });

  act(() => result.current.loadOlder());
  await flushUpdates();

  expect(result.current).toMatchObject({ data: createMessages(70), hasOlder: false });
});

test('a failed older page reports its cause and keeps the messages', async () => {
  const { result, setOnline } = await renderRoom({ messages: { r1: createMessages(70) } });
  await setOnline(false);

  act(() => result.current.loadOlder());
  await flushUpdates();

  expect(result.current.olderError?.code).toBe('network_unavailable');
  expect(result.current.data).toHaveLength(50);
});

test('a room that failed to load offline loads by itself on reconnect', async () => {
  const { result, setOnline } = await renderRoom({
    isOnline: false,
    messages: { r1: createMessages(1) },
  });
  expect(result.current.error?.code).toBe('network_unavailable');

  await setOnline(true);
  await flushUpdates();

  expect(result.current).toMatchObject({ data: createMessages(1), error: null });
});

test('refetch repeats a failed load', async () => {
  const routeKey = 'GET /rooms/{roomId}/messages';
  const { backend, result } = await renderRoom({
    routes: { [routeKey]: () => Promise.reject(createApiError('internal_error')) },
  });
  expect(result.current.error?.code).toBe('internal_error');
  backend.setRoute(routeKey, backend.defaultRoutes[routeKey]);

  act(() => result.current.refetch());
  await flushUpdates();

  expect(result.current.data).toEqual([]);
});

test('an open room turns to room_not_found when the user is removed', async () => {
  const { backend, result } = await renderRoom({ messages: { r1: createMessages(1) } });

  backend.emit(backend.data.setMembership('r1'));
  await flushUpdates();
  await flushUpdates();

  expect(result.current).toMatchObject({ data: undefined, error: { code: 'room_not_found' } });
});
