import { act } from '@testing-library/react-native';

import { createDeferred } from '../../dev/testing/async';
import { createProfile, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useRooms } from '../rooms/useRooms';
import { useBlockedUsers, useBlockUser, useIsBlocked } from './useBlocks';

const profile = createProfile();

jest.useFakeTimers();

test('blocking marks the user and hides the direct chat, without a socket event', async () => {
  const { backend, result } = await renderHookWithApp(
    () => ({ isBlocked: useIsBlocked('u2'), rooms: useRooms().data, block: useBlockUser() }),
    { rooms: [createRoom({ type: 'direct', peerId: 'u2' })] }
  );
  await flushUpdates();
  backend.setRoute('PUT /blocks/u2', () => {
    backend.data.setMembership('r1');
    return backend.data.addUserChange({ type: 'block:update', entityId: 'u2', profile }).profile;
  });

  await act(() => result.current.block.mutateAsync('u2'));
  await flushUpdates();

  expect(result.current).toMatchObject({ isBlocked: true, rooms: [] });
});

test('a block list that predates a block does not undo it', async () => {
  const response = createDeferred<object>();
  const { backend, result } = await renderHookWithApp(useBlockedUsers, {
    routes: { 'GET /blocks': () => response.promise },
  });
  await flushUpdates();

  backend.emit(backend.data.addUserChange({ type: 'block:update', entityId: 'u2', profile }));
  response.resolve({ blocked: [], userSeq: 0 });
  await flushUpdates();

  expect(result.current.data).toEqual([profile]);
});
