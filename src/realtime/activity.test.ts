import { act } from '@testing-library/react-native';

import { advanceTime } from '../../dev/testing/async';
import { createMessage, createProfile, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import type { ReadMarker } from '../api/types';
import { useReadCount } from '../rooms/useReadReceipts';
import { useReportTyping, useTypingUserIds } from '../rooms/useTyping';
import { TYPING_EXPIRY_MS, TYPING_INTERVAL_MS } from './activity';

const MARKERS_ROUTE = 'GET /rooms/{roomId}/read-markers';
const MESSAGE = createMessage({
  roomId: 'r1',
  seq: 5,
  senderId: 'me',
  createdAt: '2027-01-09T02:00:00Z',
});

jest.useFakeTimers();

function createMarkerList(...markers: Partial<ReadMarker>[]) {
  const defaults = { userId: 'u2', seq: 5, joinedAt: '2027-01-01T00:00:00Z' };
  return { roomId: 'r1', markers: markers.map(marker => ({ ...defaults, ...marker })), users: [] };
}

async function renderActivity(...markers: Partial<ReadMarker>[]) {
  const useActivity = jest.fn(function useRoomActivity() {
    return {
      readCount: useReadCount(MESSAGE),
      typingIds: useTypingUserIds('r1'),
      reportTyping: useReportTyping('r1'),
    };
  });
  const app = await renderHookWithApp(useActivity, {
    rooms: [createRoom({ id: 'r1' })],
    routes: { [MARKERS_ROUTE]: () => createMarkerList(...markers) },
  });
  await flushUpdates();
  return {
    ...app,
    getRenderCount: () => useActivity.mock.calls.length,
    emitTyping: (...ids: string[]) =>
      act(() =>
        app.backend.emitEvent('typing:update', {
          roomId: 'r1',
          users: ids.map(id => createProfile({ id })),
        })
      ),
  };
}

test('a member who is behind the message or joined after it is not a reader', async () => {
  const { result } = await renderActivity(
    {},
    { userId: 'u3', seq: 4 },
    { userId: 'u4', joinedAt: '2027-01-10T00:00:00Z' }
  );

  expect(result.current.readCount).toBe(1);
});

test('a read:update adds readers and never moves a marker back', async () => {
  const { result, backend } = await renderActivity({});

  act(() => backend.emitEvent('read:update', createMarkerList({ seq: 1 }, { userId: 'u3' })));

  expect(result.current.readCount).toBe(2);
});

test('a read:update that leaves the count unchanged causes no render', async () => {
  const { backend, getRenderCount } = await renderActivity({});
  const expectedCount = getRenderCount();

  act(() => backend.emitEvent('read:update', createMarkerList({ seq: 9 })));
  await flushUpdates();

  expect(getRenderCount()).toBe(expectedCount);
});

test('a member who leaves is no longer a reader', async () => {
  const { result, backend } = await renderActivity({});
  backend.setRoute(MARKERS_ROUTE, () => createMarkerList());

  act(() =>
    backend.emit(backend.data.addRoomChange('r1', { type: 'member:update', entityId: 'u2' }))
  );
  await flushUpdates();

  expect(result.current.readCount).toBe(0);
});

test('a reconnect fetches the markers that moved meanwhile', async () => {
  const { result, backend, setOnline } = await renderActivity();
  await setOnline(false);
  backend.setRoute(MARKERS_ROUTE, () => createMarkerList({}));

  await setOnline(true);
  await flushUpdates();

  expect(result.current.readCount).toBe(1);
});

test('typing expires for each user who is not reported again', async () => {
  const { result, emitTyping } = await renderActivity();
  emitTyping('u2', 'u3');
  await act(() => advanceTime(TYPING_EXPIRY_MS / 2));
  emitTyping('u3', 'me');

  await act(() => advanceTime(TYPING_EXPIRY_MS / 2));

  expect(result.current.typingIds).toEqual(['u3']);
});

test("a user's message ends their typing", async () => {
  const { result, emitTyping, receiveMessage } = await renderActivity();
  emitTyping('u2', 'u3');

  await receiveMessage('r1', { senderId: 'u2' });

  expect(result.current.typingIds).toEqual(['u3']);
});

test('keystrokes are reported once in each interval', async () => {
  const { result, backend } = await renderActivity();

  for (let count = 0; count < 4; count += 1) {
    result.current.reportTyping();
    await act(() => advanceTime(TYPING_INTERVAL_MS / 2));
  }

  expect(backend.getRequests('EMIT typing:start')).toHaveLength(2);
});
