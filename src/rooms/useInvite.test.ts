import { act } from '@testing-library/react-native';

import { createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useClearInvite, useInvite, useJoinByInvite, useResetInvite } from './useInvite';
import { useRoom } from './useRooms';

jest.useFakeTimers();

test('a reset replaces the shown code', async () => {
  const { result } = await renderHookWithApp(
    () => ({ ...useInvite('r1'), reset: useResetInvite('r1') }),
    {
      routes: {
        'GET /rooms/r1/invite': () => ({ code: 'OLD' }),
        'POST /rooms/r1/invite/reset': () => ({ code: 'NEW' }),
      },
    }
  );
  await flushUpdates();

  await act(() => result.current.reset.mutateAsync());
  await flushUpdates();

  expect(result.current.data?.code).toBe('NEW');
});

test('a cleared code is not shown offline', async () => {
  const { result, setOnline } = await renderHookWithApp(
    () => ({ ...useInvite('r1'), clearInvite: useClearInvite('r1') }),
    { routes: { 'GET /rooms/r1/invite': () => ({ code: 'OLD' }) } }
  );
  await flushUpdates();
  await setOnline(false);

  act(() => result.current.clearInvite());
  await flushUpdates();

  expect(result.current.data).toBeUndefined();
});

test('a joined group is listed without a socket event', async () => {
  const { backend, result } = await renderHookWithApp(() => ({
    ...useRoom('r1'),
    join: useJoinByInvite(),
  }));
  await flushUpdates();
  backend.setRoute('POST /invites/join', () => backend.data.setMembership('r1', createRoom()).room);

  await act(() => result.current.join.mutateAsync('CODE'));
  await flushUpdates();

  expect(result.current.data?.name).toBe('Tower B');
});
