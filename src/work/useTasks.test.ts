import { act } from '@testing-library/react-native';

import { advanceTime } from '../../dev/testing/async';
import { createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { createHandover, createTask } from '../../dev/testing/workFixtures';
import { confirmMessage } from '../outbox/confirmations';
import { useTaskBadgeCount, useTasks } from './useTasks';

jest.useFakeTimers();

test('a handover moves above newer tasks when it becomes overdue', async () => {
  const dueAt = new Date(Date.now() + 60_000).toISOString();
  const { result } = await renderHookWithApp(useTasks, {
    tasks: [
      createTask({
        id: 'due',
        handover: createHandover({ dueAt }),
        createdAt: '2027-01-01T00:00:00Z',
      }),
      createTask({ id: 'newer', createdAt: '2027-01-02T00:00:00Z' }),
    ],
  });
  await flushUpdates();
  expect(result.current.data?.map(({ id }) => id)).toEqual(['newer', 'due']);

  await act(() => advanceTime(120_000));

  expect(result.current.data?.map(({ id }) => id)).toEqual(['due', 'newer']);
});

test('the badge leaves out a queued confirmation and tasks that wait for others', async () => {
  const important = createTask({ type: 'important' });
  const { services, result, setOnline } = await renderHookWithApp(useTaskBadgeCount, {
    rooms: [createRoom()],
    tasks: [important, createTask({ type: 'approval', group: 'waiting', roomId: 'r2' })],
  });
  await flushUpdates();
  await setOnline(false);
  expect(result.current).toBe(1);

  act(() => confirmMessage(services.store, 'r1', important.message.id));

  expect(result.current).toBe(0);
});
