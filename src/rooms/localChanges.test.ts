import { act } from '@testing-library/react-native';

import {
  createApiError,
  createMessage,
  createProfile,
  createRoom,
} from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import type { TestAppOptions } from '../../dev/testing/startTestApp';
import { useOutbox, useQueuedEdit } from '../outbox/useOutbox';
import { useSendVoice } from '../transfers/useSendVoice';
import { useDraft } from './useDraft';
import { useEditActions, useEditDraft } from './useEditDraft';
import { useMessages } from './useMessages';

const OWN_MESSAGE = createMessage({
  id: 'm1',
  roomId: 'r1',
  seq: 1,
  senderId: 'me',
  text: 'gate 3',
});
const LIKED_MESSAGE = createMessage({
  id: 'm2',
  roomId: 'r1',
  seq: 2,
  reactions: [{ type: 'like', userIds: ['u2', 'u3'] }],
});
const EDIT = { text: 'gate 4', mentions: [] };

jest.useFakeTimers();

async function renderRoom(options: TestAppOptions = {}) {
  const app = await renderHookWithApp(
    () => ({
      ...useOutbox(),
      ...useEditActions('r1'),
      messages: useMessages('r1'),
      queuedEdit: useQueuedEdit('m1'),
      draft: useDraft('r1'),
      edit: useEditDraft('r1')[0],
      sendVoice: useSendVoice('r1').mutate,
    }),
    {
      rooms: [createRoom({ id: 'r1' }), createRoom({ id: 'r2' })],
      messages: { r1: [OWN_MESSAGE, LIKED_MESSAGE] },
      ...options,
    }
  );
  await flushUpdates();
  return {
    ...app,
    editMessage() {
      act(() => app.result.current.startEdit(OWN_MESSAGE));
      act(() => app.result.current.saveEdit(EDIT));
    },
    deleteMessage() {
      const tombstone = { text: undefined, deletedForAll: true };
      act(() =>
        app.backend.emit(app.backend.data.updateMessage('r1', 'm1', tombstone, 'message:delete'))
      );
    },
  };
}

test('a reaction shows at once while offline, and other messages keep their identity', async () => {
  const { result, setOnline } = await renderRoom();
  await setOnline(false);
  const [expectedMessage] = result.current.messages.data ?? [];

  act(() => result.current.setReaction('r1', 'm2', 'like'));

  expect(result.current.messages.data?.[0]).toBe(expectedMessage);
  expect(result.current.messages.data?.[1]?.reactions).toEqual([
    { type: 'like', userIds: ['u2', 'u3', 'me'] },
  ]);
});

test('only the last of several offline reactions is sent', async () => {
  const { result, backend, setOnline } = await renderRoom();
  await setOnline(false);
  act(() => result.current.setReaction('r1', 'm1', 'like'));
  act(() => result.current.setReaction('r1', 'm1', 'thanks'));

  await setOnline(true);
  await flushUpdates();

  expect(backend.getRequests('PUT /messages/{messageId}/reaction').map(({ body }) => body)).toEqual(
    [{ type: 'thanks' }]
  );
  expect(result.current.messages.data?.[0]?.reactions).toEqual([
    { type: 'thanks', userIds: ['me'] },
  ]);
});

test("a blocked user's reaction is left out", async () => {
  const { result } = await renderRoom({ blocked: [createProfile({ id: 'u2' })] });

  expect(result.current.messages.data?.[1]?.reactions).toEqual([{ type: 'like', userIds: ['u3'] }]);
});

test('an edit shows at once while offline', async () => {
  const { result, setOnline, editMessage } = await renderRoom();
  await setOnline(false);

  editMessage();

  expect(result.current.messages.data?.[0]).toMatchObject({
    text: 'gate 4',
    editedAt: expect.any(String),
  });
});

test('a refused edit keeps its text beside the unchanged message', async () => {
  const { result, editMessage } = await renderRoom({
    routes: {
      'PATCH /messages/{messageId}': () => Promise.reject(createApiError('message_important')),
    },
  });

  editMessage();
  await flushUpdates();

  expect(result.current.messages.data?.[0]?.text).toBe('gate 3');
  expect(result.current.queuedEdit).toMatchObject({
    text: 'gate 4',
    errorCode: 'message_important',
  });
});

test('editing a message keeps the ordinary draft', async () => {
  const { result, editMessage } = await renderRoom();
  act(() => result.current.draft[1]({ text: 'unsent' }));

  editMessage();
  await flushUpdates();

  expect(result.current.draft[0].text).toBe('unsent');
});

test('deleting a message ends its edit', async () => {
  const { result, deleteMessage } = await renderRoom();
  act(() => result.current.startEdit(OWN_MESSAGE));

  deleteMessage();
  await flushUpdates();

  expect(result.current.edit).toBeUndefined();
});

test('deleting a message erases its text from a queued forward', async () => {
  const { result, services, deleteMessage } = await renderRoom({
    routes: { 'POST /rooms/{roomId}/messages': () => Promise.reject(new TypeError('lost')) },
  });
  act(() => result.current.forwardMessage(OWN_MESSAGE, ['r2']));

  deleteMessage();
  await flushUpdates();

  expect(services.store.getState().outbox).toMatchObject([{ text: '' }]);
});

test('a forward sends one request for each room', async () => {
  const { result, backend } = await renderRoom();

  act(() => result.current.forwardMessage(OWN_MESSAGE, ['r1', 'r2']));
  await flushUpdates();

  const body = { clientMessageId: expect.any(String), forwardedFromId: 'm1' };
  expect(backend.getRequests('POST /rooms/{roomId}/messages')).toEqual([
    { params: { roomId: 'r1' }, query: {}, body },
    { params: { roomId: 'r2' }, query: {}, body },
  ]);
});

test('a voice message of five minutes is queued offline and sent after the reconnect', async () => {
  const { result, nativeModules, setOnline } = await renderRoom();
  const recording = nativeModules.files.createSource('voice.m4a', 'audio/mp4', 'audio');
  const voice = { durationMs: 300_000, waveform: [10, 80] };
  await setOnline(false);
  act(() => result.current.sendVoice({ recording, voice }));
  await flushUpdates();

  await setOnline(true);
  await flushUpdates();

  expect(result.current.messages.data?.at(-1)).toMatchObject({ kind: 'voice', voice });
});
