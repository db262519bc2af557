import { act } from '@testing-library/react-native';

import { createMessages, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useCreateRoom, useLeaveRoom, useRenameRoom } from './useRoomMutations';
import { useMarkRead, useRoom, useRooms } from './useRooms';

jest.useFakeTimers();

async function renderRooms() {
  const app = await renderHookWithApp(
    () => ({
      rooms: useRooms().data,
      room: useRoom('r1'),
      markRead: useMarkRead('r1'),
      create: useCreateRoom(),
      rename: useRenameRoom('r1'),
      leave: useLeaveRoom('r1'),
    }),
    {
      rooms: [createRoom({ unreadCount: 3 }), createRoom({ id: 'r2' })],
      messages: { r1: createMessages(3) },
    }
  );
  await flushUpdates();
  return app;
}

test('a new message moves its room to the top', async () => {
  const { result, receiveMessage } = await renderRooms();

  await receiveMessage('r2', { createdAt: '2030-01-01T00:00:00Z' });
  await flushUpdates();

  expect(result.current.rooms?.map(room => room.id)).toEqual(['r2', 'r1']);
});

test('reading offline clears the count at once', async () => {
  const { result, setOnline } = await renderRooms();
  await setOnline(false);

  act(() => result.current.markRead());

  expect(result.current.rooms?.[0]).toMatchObject({ unreadCount: 0, lastReadSeq: 3 });
});

test('a read made offline reaches the server on reconnect', async () => {
  const { backend, result, services, setOnline } = await renderRooms();
  await setOnline(false);
  act(() => result.current.markRead());

  await setOnline(true);
  await flushUpdates();

  expect(backend.data.getRoom('r1').lastReadSeq).toBe(3);
  expect(services.store.getState().outbox).toEqual([]);
  expect(result.current.room.data?.unreadCount).toBe(0);
});

test('a message after a queued read is the only unread one', async () => {
  const { backend, result, receiveMessage } = await renderRooms();
  backend.setRoute('PUT /rooms/{roomId}/read-marker', () => Promise.reject(new Error('no signal')));
  act(() => result.current.markRead());

  await receiveMessage('r1');
  await flushUpdates();

  expect(result.current.room.data?.unreadCount).toBe(1);
});

test('a rename shows without a socket event', async () => {
  const { backend, result } = await renderRooms();
  const details = { name: 'ตึก C', memberCount: 2 };
  backend.setRoute('PATCH /rooms/{roomId}', () => {
    backend.data.addRoomChange('r1', { type: 'room:update', entityId: 'r1', details });
  });

  await act(() => result.current.rename.mutateAsync('ตึก C'));
  await flushUpdates();

  expect(result.current.room.data?.name).toBe('ตึก C');
});

test('a created room is listed without a socket event', async () => {
  const { backend, result } = await renderRooms();
  backend.data.rooms.set('r3', createRoom({ id: 'r3' }));
  backend.setRoute('POST /rooms', () => backend.data.getRoom('r3'));

  await act(() => result.current.create.mutateAsync({ type: 'group', memberIds: ['u2'] }));
  await flushUpdates();

  expect(result.current.rooms?.map(room => room.id)).toContain('r3');
});

test('a room that the user left reports room_not_found without a socket event', async () => {
  const { backend, result } = await renderRooms();
  backend.setRoute('DELETE /rooms/r1/members/me', () => void backend.data.setMembership('r1'));

  await act(() => result.current.leave.mutateAsync());
  await flushUpdates();

  expect(result.current.room.error?.code).toBe('room_not_found');
});
