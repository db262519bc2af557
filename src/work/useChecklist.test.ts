import { act } from '@testing-library/react-native';

import { createDeferred } from '../../dev/testing/async';
import { createApiError, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { createChecklistItem } from '../../dev/testing/workFixtures';
import { useChecklist, useMoveChecklistItem, useTickItem } from './useChecklist';

const TICK_ROUTE = 'PUT /checklist-items/{itemId}/tick';
const items = [1, 2, 3].map(position => createChecklistItem({ position }));

jest.useFakeTimers();

async function renderChecklist() {
  const app = await renderHookWithApp(
    () => ({ ...useChecklist('r1'), tick: useTickItem('r1'), move: useMoveChecklistItem('r1') }),
    { rooms: [createRoom()], checklists: { r1: items } }
  );
  await flushUpdates();

  async function tickFirstItem() {
    await act(() => app.result.current.tick.mutateAsync({ itemId: 'item-1', done: true }));
    await flushUpdates();
  }

  return { ...app, tickFirstItem };
}

test('an offline tick shows at once with the name of the user', async () => {
  const { result, setOnline, tickFirstItem } = await renderChecklist();
  await setOnline(false);

  await tickFirstItem();

  expect(result.current.data?.items[0]).toMatchObject({ done: true, doneBy: 'me', isQueued: true });
});

test('a tick that someone else made first shows their name, without a socket event', async () => {
  const { backend, result, tickFirstItem } = await renderChecklist();
  const checklistItem = createChecklistItem({ done: true, doneBy: 'u2' });
  backend.setRoute(TICK_ROUTE, () => {
    backend.data.addRoomChange('r1', {
      type: 'checklist:toggle',
      entityId: 'item-1',
      checklistItem,
    });
    return checklistItem;
  });

  await tickFirstItem();

  expect(result.current.data?.items[0]).toEqual(checklistItem);
});

test('a tick of a run that ended offline is reported and stays out of the new run', async () => {
  const { backend, result, setOnline, tickFirstItem } = await renderChecklist();
  await setOnline(false);
  await tickFirstItem();
  const checklist = { runId: 'run-2', items };
  backend.data.addRoomChange('r1', { type: 'checklist:update', entityId: 'r1', checklist });
  backend.setRoute(TICK_ROUTE, () => Promise.reject(createApiError('checklist_run_ended')));

  await setOnline(true);
  await flushUpdates();

  expect(result.current.data).toEqual(checklist);
  expect(result.current.refusedTicks).toMatchObject([
    { title: 'Item 1', errorCode: 'checklist_run_ended' },
  ]);
});

test('a move shows before the response and reverts when it is refused', async () => {
  const { backend, result } = await renderChecklist();
  const response = createDeferred();
  backend.setRoute('PUT /checklist-items/{itemId}/position', () =>
    response.promise.then(() => Promise.reject(createApiError('admin_required')))
  );

  act(() => result.current.move.mutate({ itemId: 'item-1', afterItemId: 'item-2' }));
  await flushUpdates();
  expect(result.current.data?.items.map(({ id }) => id)).toEqual(['item-2', 'item-1', 'item-3']);

  response.resolve();
  await flushUpdates();
  expect(result.current.data?.items).toEqual(items);
});
